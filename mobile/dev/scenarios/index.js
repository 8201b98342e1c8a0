import { createInitialState } from '@/store/slices';
import { ACCOUNT_SCENARIOS } from './accountScenarios';
import { BASE_SCENARIOS } from './baseScenarios';
import { COOK_SCENARIOS } from './cookScenarios';
import { HABIT_SCENARIOS } from './habitScenarios';
import { IMPORT_SCENARIOS } from './importScenarios';
import { PLUS_SCENARIOS } from './plusScenarios';
import { SPENDING_SCENARIOS } from './spendingScenarios';

/** Seed functions by name. Each takes `{store, services}` and builds on the state of a first launch. */
export const SCENARIOS = {
  ...BASE_SCENARIOS,
  ...IMPORT_SCENARIOS,
  ...SPENDING_SCENARIOS,
  ...HABIT_SCENARIOS,
  ...PLUS_SCENARIOS,
  ...COOK_SCENARIOS,
  ...ACCOUNT_SCENARIOS,
};

/** Replaces the app's data with the scenario called `name`. */
export async function loadScenario(name, { store, services }) {
  if (!Object.hasOwn(SCENARIOS, name)) {
    throw new Error(`scenario must be one of ${Object.keys(SCENARIOS).join(', ')}, received ${name}`);
  }
  await store.getState().hydrateState();
  services.billing.lapseSubscription();
  store.setState(createInitialState(services));
  await SCENARIOS[name]({ store, services });
  await store.getState().saveState();
}
