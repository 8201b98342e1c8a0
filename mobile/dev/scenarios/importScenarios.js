import { addDaysToDate } from '@doughkeep/core/dates';
import { buildOrder } from '@doughkeep/core/orders';
import { createDraftOrders } from '@doughkeep/core/review';
import { seedOnboardedUser, seedOrderHistory } from './baseScenarios';
import { createExtractedOrder } from './createExtractedOrder';
import { createOrderHistory } from './createOrderHistory';

/** Adds `rows` to the import in progress, as one screenshot or file. */
function addDocument({ store, services: { ids } }, rows) {
  const { draftOrders, profile } = store.getState();
  const extractedOrders = rows.map((row) => createExtractedOrder({ ...row, id: null }));
  const options = { documentId: ids.createId(), currency: profile.currency, createId: ids.createId };
  store.setState({ draftOrders: [...draftOrders, ...createDraftOrders(extractedOrders, options)] });
}

function createHistory({ store }, orderCount, dayCount) {
  return createOrderHistory({ orderCount, dayCount, endDate: addDaysToDate(store.getState().today, -11) });
}

function seedReview(context) {
  seedOnboardedUser(context);
  const history = createHistory(context, 37, 150);
  addDocument(context, history.slice(0, 2));
  addDocument(context, history.slice(1));
  addDocument(context, [{ restaurant: 'Sushi Corner', date: null, total: 41_10 }]);
}

function seedEveryFlag(context) {
  seedOnboardedUser(context);
  const checkInOrder = buildOrder({ id: 'check-in', source: 'checkin', date: '2026-12-05', total: 30_00 });
  const savedRow = { restaurant: 'Taco Verde', date: '2026-12-03', total: 24_15 };
  context.store.setState({
    orders: [checkInOrder, buildOrder({ id: 'saved', source: 'screenshot', ...savedRow })],
  });
  addDocument(context, [
    {},
    { restaurant: 'Al Safa Shawarma', date: '2026-12-19', currency: 'AED', total: 45_00 },
    { restaurant: 'Koshary Corner', date: '2026-12-17', currency: 'EGP' },
    { restaurant: 'Maki House', date: '2026-12-14', total: null },
    { restaurant: 'Pho 88', date: '2026-12-11', total: 77_30, warnings: ['sum_mismatch'] },
    { restaurant: null, date: '2026-12-08', total: 18_93 },
    { restaurant: 'Patty Shack Burgers', date: checkInOrder.date, total: 27_80 },
    { ...savedRow, fees: 4_49, tips: 3_00 },
    { restaurant: 'Dumpling Den', date: '2026-12-01', status: 'cancelled' },
  ]);
}

function seedLongValues(context) {
  seedOnboardedUser(context);
  context.store.getState().updateProfile({ currency: 'IDR' });
  const row = { restaurant: 'Warung Nasi Goreng Kambing Kebon Sirih Cabang Menteng', total: 125_000_000_00 };
  addDocument(context, [{ ...row, fees: 1_250_000_00, tips: 500_000_00 }]);
  addDocument(context, [row, { ...row, date: '2026-12-01', warnings: ['low_confidence'] }]);
}

export const IMPORT_SCENARIOS = {
  'import-review': seedReview,
  'import-every-flag': seedEveryFlag,
  'import-long-values': seedLongValues,
  'import-two-thousand-orders'(context) {
    seedOnboardedUser(context);
    addDocument(
      context,
      createHistory(context, 2000, 2500).map((order) => ({ ...order, source: 'file' })),
    );
  },
  'import-nothing-new'(context) {
    seedOrderHistory(context);
    addDocument(context, context.store.getState().orders.slice(0, 8));
  },
  'import-over-limit'(context) {
    seedOrderHistory(context, { orderCount: 9_999, dayCount: 3650 });
    addDocument(context, createHistory(context, 4, 8));
  },
};
