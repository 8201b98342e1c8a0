import { use, useState } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from '@/app/App';
import { ThemeProvider } from '@/context/ThemeContext';
import { DevMenu } from './menu/DevMenu';
import { loadScenario } from './scenarios';

/** The app, with the dev menu on top of it. `launch` is a promise of the services and the store. */
export function DevApp({ launch }) {
  const { services, store, isMenuEnabled } = use(launch);
  const [isSeeding, setIsSeeding] = useState(false);

  // Unmounting App discards the navigation state of the previous scenario.
  async function handleSelectScenario(name) {
    setIsSeeding(true);
    await loadScenario(name, { store, services });
    setIsSeeding(false);
  }

  if (isSeeding) return null;

  return (
    <SafeAreaProvider>
      <App services={services} store={store} />
      {isMenuEnabled && (
        <ThemeProvider>
          <DevMenu services={services} store={store} onSelectScenario={handleSelectScenario} />
        </ThemeProvider>
      )}
    </SafeAreaProvider>
  );
}
