import { addDaysToDate, getWeekStart, toInstant } from '@doughkeep/core/dates';
import {
  buildBlock,
  buildSuggestedSelection,
  enableGymMode,
  INITIAL_GYM_MODE,
  recordWorkout,
} from '@doughkeep/core/locks';
import { buildOrder } from '@doughkeep/core/orders';
import { subDays } from 'date-fns/subDays';
import { subMinutes } from 'date-fns/subMinutes';
import { FakeAppPicker } from '../fakes/FakeAppPicker';
import { toPickedApps } from '../fakes/installedApps';
import { seedSubscriber } from './habitScenarios';

const PICKED_APPS = toPickedApps(['com.dd.doordash', 'com.grubhub.android', 'com.ubercab.eats']);

// `dayOffset` counts from the Monday of the current week.
const BUDGET_ORDERS = [
  { dayOffset: -24, restaurant: 'Saffron Lane', cuisine: 'Indian', total: 72_40 },
  { dayOffset: -19, restaurant: 'Golden Wok', cuisine: 'Chinese', total: 58_15 },
  { dayOffset: -16, restaurant: 'Slice Society', cuisine: 'Pizza', total: 54_30 },
  { dayOffset: -9, restaurant: 'Saffron Lane', cuisine: 'Indian', total: 66_10 },
  { dayOffset: -3, restaurant: 'Golden Wok', cuisine: 'Chinese', total: 38_20 },
  { dayOffset: 0, restaurant: 'Slice Society', cuisine: 'Pizza', total: 27_80 },
];

/** A subscriber who has granted the blocking permission and chosen the apps. */
async function seedLockSelection(context) {
  const { store, services } = context;
  await seedSubscriber(context);
  await store.getState().requestBlockerPermission();
  // A real iPhone accepts only tokens from its own picker.
  const pickedApps = services.appBlocker.AppPicker === FakeAppPicker ? PICKED_APPS : null;
  const selection = buildSuggestedSelection(services.appBlocker.selectionStyle);
  store.getState().saveLockSelection({ ...selection, picked_apps: pickedApps });
}

function seedBlockRecord({ store }, elapsedDayCount) {
  store.setState(({ now }) => ({ block: buildBlock(30, subDays(now, elapsedDayCount)) }));
  return store.getState().syncLock();
}

async function seedBlock(context, elapsedDayCount = 23) {
  await seedLockSelection(context);
  await seedBlockRecord(context, elapsedDayCount);
}

/** An active block on a phone that has no permission and no selection, as after a restore. */
async function seedRestoredBlock(context) {
  await seedSubscriber(context);
  await seedBlockRecord(context, 23);
}

/** Gym mode, switched on yesterday at 2 hours. */
async function seedGymMode(context) {
  await seedLockSelection(context);
  await context.services.workouts.requestPermission();
  context.store.setState(({ now }) => ({ gymMode: enableGymMode(INITIAL_GYM_MODE, subDays(now, 1)) }));
}

/** Gym mode, locked by a workout that ended 30 minutes ago. */
async function seedGymLock(context) {
  await seedGymMode(context);
  context.store.setState(({ gymMode, now }) => ({
    gymMode: recordWorkout(gymMode, toInstant(subMinutes(now, 30)), now),
  }));
}

/** Two weeks at a budget of $100, then three at $80, of which $27.80 is spent in the current week. */
async function seedBudget(context) {
  const { store, services } = context;
  await seedSubscriber(context);
  const weekStart = getWeekStart(store.getState().today);
  const firstDate = addDaysToDate(weekStart, -28);
  const budgetOrders = BUDGET_ORDERS.map(({ dayOffset, ...fields }) =>
    buildOrder({
      ...fields,
      id: services.ids.createId(),
      date: addDaysToDate(weekStart, dayOffset),
      source: 'manual',
    }),
  );

  store.setState(({ orders }) => ({
    orders: [...orders.filter((order) => order.date < firstDate), ...budgetOrders],
    budgetChanges: [
      { week_start: firstDate, weekly_budget: 100_00 },
      { week_start: addDaysToDate(weekStart, -14), weekly_budget: 80_00 },
    ],
  }));
}

export const PLUS_SCENARIOS = {
  'lock-selection': seedLockSelection,
  block: seedBlock,
  'completed-block': (context) => seedBlock(context, 30),
  'restored-block': seedRestoredBlock,
  'gym-mode': seedGymMode,
  'gym-lock': seedGymLock,
  budget: seedBudget,
};
