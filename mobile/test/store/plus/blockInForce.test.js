import { buildBlock, EMPTY_SELECTION } from '@doughkeep/core/locks';
import { mergePlusBackup, selectPlusBackup } from '@/store/plus/backup';
import { flushPromises, launchStore, restartStore } from '../../support/launchStore';
import { BLOCK_END, enterForeground, expectLockedUntil, expectUnlocked } from '../../support/lockHelpers';

const PIZZA_SELECTION = { ...EMPTY_SELECTION, domains: ['pizza.example'] };

let launch;
let store;
let services;

beforeEach(async () => {
  launch = await launchStore({ scenario: 'block' });
  ({ store, services } = launch);
});

async function expectBlockInForce() {
  await enterForeground(services);
  expectLockedUntil(services, BLOCK_END);
}

function restoreBlock(block) {
  store.setState((state) => mergePlusBackup(state, { ...selectPlusBackup(state), block }));
}

test('a lapse leaves the block in force', async () => {
  services.billing.lapseSubscription();

  await expectBlockInForce();
});

describe('moving the clock past ends_at and back', () => {
  beforeEach(async () => {
    services.clock.advanceClock({ days: 60 });
    await flushPromises();
    store.getState().markBlockOutcomeSeen();
  });

  test('leaves the block in force', async () => {
    expectUnlocked(services);

    services.clock.advanceClock({ days: -60 });

    await expectBlockInForce();
  });

  test('restores the apps and websites that were removed in between, also after a restart', async () => {
    store.getState().saveLockSelection(PIZZA_SELECTION);
    await restartStore(launch);

    services.clock.advanceClock({ days: -60 });

    await expectBlockInForce();
  });

  test('restores the block after its replacement was ended early', async () => {
    await store.getState().startBlock(30);
    store.getState().admitOrder(25_00);

    services.clock.advanceClock({ days: -60 });

    await expectBlockInForce();
  });

  test('restores the selection after a second block expired in between', async () => {
    store.getState().saveLockSelection(PIZZA_SELECTION);
    await store.getState().startBlock(30);
    services.clock.advanceClock({ days: 60 });
    store.getState().saveLockSelection(PIZZA_SELECTION);

    services.clock.advanceClock({ days: -120 });
    await flushPromises();

    expectLockedUntil(services, '2027-04-08T23:30:00.000Z');
  });

  test('keeps a website that was added in between', async () => {
    store.getState().saveLockSelection(PIZZA_SELECTION);

    services.clock.advanceClock({ days: -60 });
    await flushPromises();

    expect(services.appBlocker.isWebsiteBlocked('pizza.example')).toBe(true);
  });
});

test('unreadable storage leaves the block in force', async () => {
  services.storage.entries.set('doughkeep/manifest', '{');

  const restartedLaunch = await restartStore(launch);

  expect(restartedLaunch.store.getState().storageStatus).toBe('unreadable');
  await expectBlockInForce();
});

test('a restart reapplies a block that the phone has dropped', async () => {
  await services.appBlocker.releaseLock();

  await restartStore(launch);

  expectLockedUntil(services, BLOCK_END);
});

test.each(['startBlock', 'extendBlock'])('%s(30) leaves a 90-day block in force', async (actionName) => {
  store.getState().extendBlock(90);

  store.getState()[actionName](30);
  await flushPromises();

  expectLockedUntil(services, '2027-03-16T23:30:00.000Z');
});

test('a selection edit that drops the apps leaves the block in force', async () => {
  const { lockSelection, saveLockSelection } = store.getState();

  expect(saveLockSelection({ ...EMPTY_SELECTION, domains: lockSelection.domains })).toBe('weaker');

  await expectBlockInForce();
});

test('a selection edit that drops a website leaves the block in force', async () => {
  const { lockSelection, saveLockSelection } = store.getState();

  expect(saveLockSelection({ ...lockSelection, domains: ['pizza.example'] })).toBe('weaker');

  await expectBlockInForce();
});

test('a "Yes" check-in leaves the block in force', async () => {
  store.getState().answerCheckIn({ date: '2027-01-08', ordered: true });

  await expectBlockInForce();
});

test('starting budget mode leaves the block in force', async () => {
  store.getState().setWeeklyBudget(50_00);

  await expectBlockInForce();
});

test('switching gym mode off leaves the block in force', async () => {
  await store.getState().enableGymMode();

  store.getState().disableGymMode();

  await expectBlockInForce();
});

test('an expiring gym lock leaves the block in force', async () => {
  await store.getState().enableGymMode();
  await services.workouts.finishWorkout();
  expect(store.getState().gymMode.lock_until).toBe('2027-01-09T02:30:00.000Z');

  services.clock.advanceClock({ hours: 3 });

  await expectBlockInForce();
});

test('restoring a backup without a block leaves the block in force', async () => {
  restoreBlock(null);

  await expectBlockInForce();
});

test('restoring a block that ends sooner leaves the block in force', async () => {
  restoreBlock(buildBlock(30, new Date('2026-12-10T12:00:00Z')));

  await expectBlockInForce();
});
