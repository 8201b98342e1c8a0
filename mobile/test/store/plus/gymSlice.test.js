import { createAppStore, startStore } from '@/store/createAppStore';
import { launchStore, restartStore } from '../../support/launchStore';
import { enterForeground, expectLockedUntil, expectUnlocked } from '../../support/lockHelpers';

// The end of the lock in the "gym-lock" scenario.
const LOCK_END = '2027-01-09T02:00:00.000Z';
const TWO_HOURS_FROM_NOW = '2027-01-09T02:30:00.000Z';

test('a background launch applies the lock before its handler resolves', async () => {
  const { services, stopStore } = await launchStore({ scenario: 'gym-mode' });
  stopStore();
  startStore(createAppStore(services), services);

  await services.workouts.finishWorkout();

  expectLockedUntil(services, TWO_HOURS_FROM_NOW);
});

test('a background launch with unreadable storage keeps the lock', async () => {
  const launch = await launchStore({ scenario: 'gym-lock' });
  launch.services.storage.entries.set('doughkeep/manifest', '{');
  const { services } = await restartStore(launch);

  await services.workouts.finishWorkout();

  expectLockedUntil(services, LOCK_END);
});

test('a workout that was unreadable locks on the next foreground for the remaining time', async () => {
  const { services } = await launchStore({ scenario: 'gym-mode' });
  services.workouts.setReadable(false);
  await services.workouts.finishWorkout();
  services.workouts.setReadable(true);
  services.clock.advanceClock({ minutes: 90 });

  await enterForeground(services);

  expectLockedUntil(services, TWO_HOURS_FROM_NOW);
});

test('a workout that syncs after lock_hours starts no lock', async () => {
  const { services } = await launchStore({ scenario: 'gym-mode' });

  await services.workouts.finishWorkout('2027-01-08T17:00:00-05:00');

  expectUnlocked(services);
});

test('a workout dated tomorrow does not hide one that has just ended', async () => {
  const { services } = await launchStore({ scenario: 'gym-mode' });
  await services.workouts.finishWorkout('2027-01-09T18:00:00-05:00');

  await services.workouts.finishWorkout();

  expectLockedUntil(services, TWO_HOURS_FROM_NOW);
});

test('the same workout does not lock again after admitOrder and a restart', async () => {
  const launch = await launchStore({ scenario: 'gym-mode' });
  await launch.services.workouts.finishWorkout();
  launch.store.getState().admitOrder(25_00);

  const { services } = await restartStore(launch);

  expectUnlocked(services);
});

test('a new workout locks again after admitOrder', async () => {
  const { store, services } = await launchStore({ scenario: 'gym-lock' });
  store.getState().admitOrder(25_00);
  services.clock.advanceClock({ hours: 1 });

  await services.workouts.finishWorkout();

  expectLockedUntil(services, '2027-01-09T03:30:00.000Z');
});

test.each([
  ['switching gym mode off', ({ store }) => store.getState().disableGymMode()],
  ['lowering lock_hours', ({ store }) => store.getState().setLockHours(1)],
  ['a lapse', ({ services }) => services.billing.lapseSubscription()],
])('%s leaves a gym lock in force', async (_title, changeState) => {
  const launch = await launchStore({ scenario: 'gym-lock' });

  changeState(launch);
  await enterForeground(launch.services);

  expectLockedUntil(launch.services, LOCK_END);
});

test('a workout starts no lock after a lapse that sent no event', async () => {
  const { services } = await launchStore({ scenario: 'gym-mode' });
  jest
    .spyOn(services.billing, 'getEntitlement')
    .mockResolvedValue({ active: false, plan: null, expires_at: null });

  await services.workouts.finishWorkout();

  expectUnlocked(services);
});

test('switching gym mode off disables background delivery', async () => {
  const { store, services } = await launchStore({ scenario: 'gym-mode' });

  store.getState().disableGymMode();

  expect(services.workouts.isBackgroundDeliveryEnabled()).toBe(false);
});

test.each(['unavailable', 'update_required'])(
  'gym mode stays off while the health store is %s',
  async (availability) => {
    const { store, services } = await launchStore({ scenario: 'lock-selection' });
    services.workouts.setAvailability(availability);

    await store.getState().enableGymMode();

    expect(store.getState().gymMode.enabled).toBe(false);
  },
);
