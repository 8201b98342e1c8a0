import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useState } from 'react';
import { useServices } from '@/context/ServicesContext';
import { useAppStore } from '@/context/StoreContext';
import { useTheme } from '@/context/ThemeContext';
import { AUTH_SCREENS } from './auth/screens';
import { SessionExpiryRedirect } from './auth/SessionExpiryRedirect';
import { BACKUP_SCREENS } from './backup/screens';
import { BLOCK_SCREENS } from './block/screens';
import { BUDGET_SCREENS } from './budget/screens';
import { GYM_SCREENS } from './gym/screens';
import { IMPORT_SCREENS } from './import/screens';
import { navigationRef } from './navigationRef';
import { ONBOARDING_SCREENS } from './onboarding/screens';
import { PAYWALL_SCREENS } from './paywall/screens';
import { REVEAL_SCREENS } from './reveal/screens';
import { SETTINGS_SCREENS } from './settings/screens';
import { SPENDING_SCREENS } from './spending/screens';
import { COOK_SCREENS } from './tabs/cook/screens';
import { GOAL_SCREENS } from './tabs/goals/screens';
import { HOME_SCREENS } from './tabs/home/screens';
import { TabNavigator } from './tabs/TabNavigator';

const Stack = createNativeStackNavigator();

const SCREENS = [
  { name: 'Tabs', component: TabNavigator },
  ...ONBOARDING_SCREENS,
  ...IMPORT_SCREENS,
  ...REVEAL_SCREENS,
  ...SPENDING_SCREENS,
  ...HOME_SCREENS,
  ...GOAL_SCREENS,
  ...COOK_SCREENS,
  ...PAYWALL_SCREENS,
  ...BLOCK_SCREENS,
  ...BUDGET_SCREENS,
  ...GYM_SCREENS,
  ...AUTH_SCREENS,
  ...BACKUP_SCREENS,
  ...SETTINGS_SCREENS,
];

function createNavigationTheme({ isDark, colors }) {
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  const { background, border } = colors;
  return { ...baseTheme, colors: { ...baseTheme.colors, background, border, card: background } };
}

export function RootNavigator() {
  const theme = useTheme();
  const { workouts } = useServices();
  const hasFinishedOnboarding = useAppStore((state) => state.profile.has_finished_onboarding);
  const [isReady, setIsReady] = useState(false);

  // Health Connect opens the app to show the privacy policy behind its permission request.
  useEffect(() => {
    if (isReady) return workouts.subscribeToPrivacyRequests(() => navigationRef.navigate('Privacy'));
  }, [isReady, workouts]);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={createNavigationTheme(theme)}
      onReady={() => setIsReady(true)}
    >
      <Stack.Navigator
        initialRouteName={hasFinishedOnboarding ? 'Tabs' : 'Welcome'}
        screenOptions={{ headerShown: false }}
      >
        {SCREENS.map((screen) => (
          <Stack.Screen key={screen.name} {...screen} />
        ))}
      </Stack.Navigator>
      {isReady && <SessionExpiryRedirect />}
    </NavigationContainer>
  );
}
