import { addDaysToDate, toInstant } from '@doughkeep/core/dates';
import { buildGoal } from '@doughkeep/core/goals';
import { addDays } from 'date-fns/addDays';
import { seedOnboardedUser, seedOrderHistory } from './baseScenarios';
import GOAL_PHOTOS from './goalPhotos/goalPhotos.json';

/** Replaces the check-ins with `dayCount` clean days, the last of them `lastDayOffset` days from today. */
function seedCleanDays({ store }, { dayCount, lastDayOffset = -1 }) {
  const { today, profile } = store.getState();
  const checkIns = Array.from({ length: dayCount }, (_, dayIndex) => ({
    date: addDaysToDate(today, lastDayOffset - dayCount + 1 + dayIndex),
    ordered: false,
    credited_amount: profile.usual_daily_spend,
  }));
  store.setState({ checkIns, hasDeclinedReminder: true });
}

async function seedGoal({ store, services }, { photo, ...fields }) {
  const photoFileName = photo ? await services.photos.savePhotoFromBase64(photo) : null;
  store.getState().addGoal({ ...fields, photo_file_name: photoFileName });
}

async function seedSubscription({ store, services }) {
  services.billing.startSubscription('yearly');
  await store.getState().refreshEntitlement();
}

/** An order history, then by default 23 clean days up to yesterday: $460 toward an $800 flight. */
export async function seedStreak(context, { dayCount = 23, lastDayOffset } = {}) {
  seedOrderHistory(context);
  seedCleanDays(context, { dayCount, lastDayOffset });
  await seedGoal(context, { name: 'Flight to Tokyo', target: 800_00, photo: GOAL_PHOTOS.tokyo });
}

/** A streak of 22 days that an order ended yesterday. */
async function seedRelapse(context) {
  await seedStreak(context, { dayCount: 22, lastDayOffset: -2 });
  const { answerCheckIn, confirmLoggedOrder, today } = context.store.getState();
  answerCheckIn({ date: addDaysToDate(today, -1), ordered: true });
  confirmLoggedOrder();
}

/** The default streak with a yearly subscription and three goals. */
export async function seedSubscriber(context) {
  await seedStreak(context);
  await seedSubscription(context);
  await seedGoal(context, { name: 'Headphones', target: 280_00, photo: GOAL_PHOTOS.headphones });
  await seedGoal(context, { name: 'Road bike', target: 950_00 });
}

async function seedLapsedSubscriber(context) {
  await seedSubscriber(context);
  context.services.billing.lapseSubscription();
  await context.store.getState().refreshEntitlement();
}

/** One completed goal, and another that the next "No" completes. */
async function seedCompletedGoal(context) {
  const { store, services } = context;
  seedOrderHistory(context);
  seedCleanDays(context, { dayCount: 23 });
  const completedGoal = buildGoal({
    id: services.ids.createId(),
    name: 'Headphones',
    target: 280_00,
    saved: 280_00,
    photo_file_name: await services.photos.savePhotoFromBase64(GOAL_PHOTOS.headphones),
    completed_at: toInstant(addDays(services.clock.getNow(), -10)),
    is_completion_seen: true,
  });
  store.setState({ goals: [completedGoal] });
  await seedGoal(context, { name: 'Mount Fuji day trip', target: 200_00, photo: GOAL_PHOTOS.tokyo });
}

/** Long goal names and amounts in rupiah, for layout checks. */
async function seedLargeAmounts(context) {
  seedOnboardedUser(context);
  context.store.getState().updateProfile({ currency: 'IDR', usual_daily_spend: 312_500_00 });
  seedCleanDays(context, { dayCount: 400 });
  await seedSubscription(context);
  await seedGoal(context, {
    name: 'Three weeks on a beach in Raja Ampat with the whole family',
    target: 185_000_000_00,
  });
  await seedGoal(context, {
    name: 'Deposit for the apartment with the enormous balcony',
    target: 1_250_000_000_00,
  });
}

export const HABIT_SCENARIOS = {
  streak: seedStreak,
  'four-day-streak': (context) => seedStreak(context, { dayCount: 4 }),
  'six-day-streak': (context) => seedStreak(context, { dayCount: 6 }),
  'missed-yesterday': (context) => seedStreak(context, { dayCount: 20, lastDayOffset: -2 }),
  relapse: seedRelapse,
  subscriber: seedSubscriber,
  'lapsed-subscriber': seedLapsedSubscriber,
  'completed-goal': seedCompletedGoal,
  'large-savings': seedLargeAmounts,
};
