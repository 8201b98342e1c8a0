import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Poppins_700Bold } from '@expo-google-fonts/poppins/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { ToastHost } from '@/components/ToastHost';
import { ServicesContext } from '@/context/ServicesContext';
import { StoreContext } from '@/context/StoreContext';
import { ThemeProvider } from '@/context/ThemeContext';
import { ErrorBoundary } from './errors/ErrorBoundary';
import { SaveFailureBanner } from './errors/SaveFailureBanner';
import { StorageErrorScreen } from './errors/StorageErrorScreen';
import { RootNavigator } from './RootNavigator';

const FONT_FILES = {
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  Poppins_700Bold,
  ...Ionicons.font,
};

export function App({ services, store }) {
  const [hasLoadedFonts, fontError] = useFonts(FONT_FILES);
  const storageStatus = useStore(store, (state) => state.storageStatus);
  const isLoading = storageStatus === 'loading' || !(hasLoadedFonts || fontError);

  useEffect(() => {
    if (!isLoading) hideSplashScreen();
  }, [isLoading]);

  if (isLoading) return null;

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ServicesContext value={services}>
          <StoreContext value={store}>
            <ThemeProvider>
              <ErrorBoundary>
                {storageStatus === 'ready' ? <RootNavigator /> : <StorageErrorScreen />}
              </ErrorBoundary>
              <SaveFailureBanner />
              <ToastHost />
            </ThemeProvider>
          </StoreContext>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
