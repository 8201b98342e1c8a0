import { loadScenario } from '@/dev/scenarios';
import { createAppStore, startStore } from '@/store/createAppStore';
import { createFakeServices } from './createFakeServices';

/** Lets every promise that waits for no timer settle. */
export function flushPromises() {
  return jest.advanceTimersByTimeAsync(0);
}

/** Starts the store without any screen, as a background launch does, optionally seeded with a dev scenario. */
export async function launchStore({ services = createFakeServices(), scenario } = {}) {
  const store = createAppStore(services);
  const stopStore = startStore(store, services);
  await flushPromises();
  if (scenario) await loadScenario(scenario, { store, services });
  await flushPromises();
  return { store, services, stopStore };
}

/** Ends a launch and starts another on the same fake device. */
export async function restartStore({ services, stopStore }) {
  await flushPromises();
  stopStore();
  return launchStore({ services });
}
