import { registerRootComponent } from 'expo';
import { Suspense } from 'react';
import { navigationRef } from '@/app/navigationRef';
import { createAppStore, startStore } from '@/store/createAppStore';
import { createDevServices } from './createDevServices';
import { DevApp } from './DevApp';
import { readLaunchOptions } from './readLaunchOptions';
import { restoreFakes } from './restoreFakes';
import { loadScenario } from './scenarios';

async function launchApp() {
  const { backendUrl, isMenuEnabled, now, scenarioName } = readLaunchOptions();
  const services = await createDevServices({ backendUrl });
  if (now) services.clock.setNow(now);

  const store = createAppStore(services);
  // Subscribing before startStore runs this before the effects that query the fakes.
  store.subscribe(
    (state) => state.storageStatus === 'ready',
    () => restoreFakes(store.getState(), services),
  );
  startStore(store, services);
  if (scenarioName) await loadScenario(scenarioName, { store, services });

  // For the debugger console and the Chromium tests.
  globalThis.doughkeep = { services, store, navigationRef };
  return { services, store, isMenuEnabled };
}

const launch = launchApp();

registerRootComponent(() => (
  <Suspense>
    <DevApp launch={launch} />
  </Suspense>
));
