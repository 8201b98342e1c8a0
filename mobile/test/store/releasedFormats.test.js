// The fixtures are data as a released version saved it. When a test fails, add a migration; never edit them.
import { parseBackupData } from '@/store/account/backupFormat';
import backupVersion1 from '../fixtures/backupVersion1.json';
import storageVersion1 from '../fixtures/storageVersion1.json';
import { createFakeServices } from '../support/createFakeServices';
import { launchStore } from '../support/launchStore';

const EXPECTED_FIELDS = {
  profile: { currency: 'USD', usual_daily_spend: 2000 },
  estimate: { orders_per_week: 3, avg_order: 3000, years: 2 },
  orders: [{ total: 2971 }, { total: 2787 }],
  checkIns: [{ date: '2027-01-06' }, { date: '2027-01-07' }],
  goals: [{ name: 'Flight to Tokyo', saved: 4000 }],
  block: { ends_at: '2027-02-08T00:30:00.000Z' },
};

test('hydrateState loads device storage of version 1', async () => {
  const services = createFakeServices();
  await services.storage.multiSet(
    Object.entries(storageVersion1).map(([key, value]) => [key, JSON.stringify(value)]),
  );

  const { store } = await launchStore({ services });

  expect(store.getState()).toMatchObject({ storageStatus: 'ready', ...EXPECTED_FIELDS });
});

test('parseBackupData reads a backup of version 1', () => {
  expect(parseBackupData(backupVersion1).fields).toMatchObject(EXPECTED_FIELDS);
});
