import { calculateStreak } from '@doughkeep/core/checkIns';
import { selectPlusBackup } from '@/store/plus/backup';
import { selectBlockerStatus } from '@/store/plus/selectors';
import { flushPromises, launchStore } from '../../support/launchStore';
import { BLOCK_END, enterForeground, expectLockedUntil, expectUnlocked } from '../../support/lockHelpers';

describe('startBlock', () => {
  test('gives the phone a message with the end date', async () => {
    const { store, services } = await launchStore({ scenario: 'lock-selection' });

    await store.getState().startBlock(365);

    expect(services.appBlocker.getLock().message.body).toContain('January 8, 2028 at 7:30 pm');
  });

  test('keeps the first of two overlapping calls', async () => {
    const { store, services } = await launchStore({ scenario: 'lock-selection' });

    await Promise.all([store.getState().startBlock(365), store.getState().startBlock(30)]);

    expectLockedUntil(services, '2028-01-09T00:30:00.000Z');
  });

  test('is refused after a lapse', async () => {
    const { store, services } = await launchStore({ scenario: 'lock-selection' });
    services.billing.lapseSubscription();

    expect(await store.getState().startBlock(30)).toBe(false);
    expectUnlocked(services);
  });

  test('leaves no block when the phone refuses the lock', async () => {
    const { store, services } = await launchStore({ scenario: 'lock-selection' });
    services.appBlocker.setPermissionStatus('denied');

    await store.getState().startBlock(30);

    expect(store.getState().block).toBeNull();
    expect(services.appBlocker.getLock()).toBeNull();
  });
});

describe('admitOrder', () => {
  test('changes the block, the orders and the check-ins in one update', async () => {
    const { store } = await launchStore({ scenario: 'block' });
    const updates = [];
    store.subscribe(({ block, orders, checkIns }) =>
      updates.push([block.is_ended_early, orders.length, checkIns.at(-1).ordered]),
    );

    store.getState().admitOrder(25_00);

    expect(updates).toEqual([[true, 215, true]]);
  });

  test('records one order when it is called twice', async () => {
    const { store } = await launchStore({ scenario: 'block' });

    store.getState().admitOrder(25_00);
    store.getState().admitOrder(25_00);

    expect(store.getState().orders).toHaveLength(215);
  });

  test('amends a "No" of the same date', async () => {
    const { store } = await launchStore({ scenario: 'block' });
    store.getState().answerCheckIn({ date: '2027-01-08', ordered: false });

    store.getState().admitOrder(25_00);

    expect(store.getState().checkIns.at(-1)).toEqual({
      date: '2027-01-08',
      ordered: true,
      credited_amount: 0,
    });
  });

  test('resets the streak under a clock that is set back', async () => {
    const { store, services } = await launchStore({ scenario: 'block' });
    services.clock.advanceClock({ days: -60 });

    store.getState().admitOrder(25_00);

    expect(calculateStreak(store.getState().checkIns, '2027-01-08').clean_days).toBe(0);
  });

  test('ends a block and a gym lock together', async () => {
    const { store, services } = await launchStore({ scenario: 'gym-lock' });
    await store.getState().startBlock(30);

    store.getState().admitOrder(25_00);
    await flushPromises();

    expectUnlocked(services);
  });
});

describe('enforcement', () => {
  test('a website added during a block is blocked at once', async () => {
    const { store, services } = await launchStore({ scenario: 'block' });
    const { lockSelection, saveLockSelection } = store.getState();

    saveLockSelection({ ...lockSelection, domains: [...lockSelection.domains, 'pizza.example'] });
    await flushPromises();

    expect(services.appBlocker.isWebsiteBlocked('pizza.example')).toBe(true);
  });

  test('the lock is released at ends_at', async () => {
    const { services } = await launchStore({ scenario: 'block' });

    services.clock.setNow(BLOCK_END);
    await flushPromises();

    expect(services.appBlocker.getLock()).toBeNull();
  });

  test('a refused lock needs the permission even while its status reads granted', async () => {
    const { store, services } = await launchStore({ scenario: 'block' });
    jest.spyOn(services.appBlocker, 'applyLock').mockResolvedValue(false);

    await enterForeground(services);

    expect(selectBlockerStatus(store.getState())).toBe('needs_permission');
  });

  test('saveLockSelection refuses 51 domains', async () => {
    const { store } = await launchStore({ scenario: 'lock-selection' });
    const { lockSelection, saveLockSelection } = store.getState();
    const domains = Array.from({ length: 51 }, (_, domainIndex) => `pizza${domainIndex}.example`);

    expect(saveLockSelection({ ...lockSelection, domains })).toBe('too_many_domains');
  });
});

test('selectPlusBackup holds no selection, entitlement or workout time', async () => {
  const { store } = await launchStore({ scenario: 'gym-lock' });

  expect(selectPlusBackup(store.getState())).toEqual({
    block: null,
    budgetChanges: [],
    gymMode: { lock_hours: 2 },
  });
});
