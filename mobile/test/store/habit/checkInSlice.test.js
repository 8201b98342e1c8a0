import { selectStreak } from '@/store/habit/selectors';
import { selectPersistedFields } from '@/store/persistence/createPersistence';
import { launchStore } from '../../support/launchStore';

const TODAY = '2027-01-08';
const NO_TODAY = { date: TODAY, ordered: false };
const YES_TODAY = { date: TODAY, ordered: true };

function listCheckInOrders(store) {
  return store.getState().orders.filter(({ source }) => source === 'checkin');
}

test('a repeated "No" credits the date once', async () => {
  const { store } = await launchStore({ scenario: 'streak' });

  store.getState().answerCheckIn(NO_TODAY);
  store.getState().answerCheckIn(NO_TODAY);

  expect(selectStreak(store.getState())).toMatchObject({ clean_days: 24, money_kept: 480_00 });
});

test('a repeated "Yes" records one order at the average order value', async () => {
  const { store } = await launchStore({ scenario: 'onboarded' });
  store.setState({ estimate: { orders_per_week: 3, avg_order: 30_00, years: 2 } });

  store.getState().answerCheckIn(YES_TODAY);
  store.getState().answerCheckIn(YES_TODAY);

  expect(listCheckInOrders(store)).toMatchObject([{ date: TODAY, time: null, total: 30_00 }]);
});

test.each([NO_TODAY, YES_TODAY])(
  'answerCheckIn refuses ordered=$ordered without usual_daily_spend',
  async (answer) => {
    const { store } = await launchStore();

    store.getState().answerCheckIn(answer);

    expect(store.getState().checkIns).toEqual([]);
  },
);

test('a new usual_daily_spend leaves earlier credits unchanged', async () => {
  const { store } = await launchStore({ scenario: 'four-day-streak' });

  store.getState().updateProfile({ usual_daily_spend: 5_00 });
  store.getState().answerCheckIn(NO_TODAY);

  expect(selectStreak(store.getState()).money_kept).toBe(85_00);
});

test('logOrder ignores a second call before the first order is confirmed', async () => {
  const { store } = await launchStore({ scenario: 'streak' });
  store.getState().answerCheckIn(NO_TODAY);

  store.getState().logOrder(TODAY);
  store.getState().logOrder(TODAY);

  expect(listCheckInOrders(store)).toHaveLength(1);
});

test('logOrder records a further order after the first is confirmed', async () => {
  const { store } = await launchStore({ scenario: 'streak' });
  store.getState().answerCheckIn(YES_TODAY);
  store.getState().confirmLoggedOrder();

  store.getState().logOrder(TODAY);

  expect(listCheckInOrders(store)).toHaveLength(2);
});

test('undoLoggedOrder restores the state before a "Yes"', async () => {
  const { store } = await launchStore({ scenario: 'streak' });
  const fieldsBefore = selectPersistedFields(store.getState());

  store.getState().answerCheckIn(YES_TODAY);
  store.getState().undoLoggedOrder();

  expect(selectPersistedFields(store.getState())).toEqual(fieldsBefore);
});

test('undoLoggedOrder restores an amended "No" and the goal that it completed', async () => {
  const { store, services } = await launchStore({ scenario: 'completed-goal' });
  store.getState().answerCheckIn(NO_TODAY);
  const fieldsBefore = selectPersistedFields(store.getState());
  services.clock.advanceClock({ hours: 2 });

  store.getState().logOrder(TODAY);
  store.getState().undoLoggedOrder();

  expect(selectPersistedFields(store.getState())).toEqual(fieldsBefore);
});

test.each([
  ['a goal edit', (state) => state.updateGoal(state.goals[0].id, { target: 900_00 })],
  ['a currency change', (state) => state.changeCurrency('JPY', { shouldConvert: true })],
  ['an import replaces the order', (state) => state.updateOrder(state.orders.at(-1).id, { source: 'file' })],
])('undoLoggedOrder changes nothing after %s', async (_, changeState) => {
  const { store } = await launchStore({ scenario: 'streak' });
  store.getState().answerCheckIn(YES_TODAY);
  changeState(store.getState());
  const fieldsBefore = selectPersistedFields(store.getState());

  store.getState().undoLoggedOrder();

  expect(selectPersistedFields(store.getState())).toEqual(fieldsBefore);
});

test('a currency conversion keeps the goal balance equal to the money kept', async () => {
  const { store } = await launchStore({ scenario: 'streak' });

  store.getState().changeCurrency('EUR', { shouldConvert: true });

  expect([selectStreak(store.getState()).money_kept, store.getState().goals[0].saved]).toEqual([
    404_80, 404_80,
  ]);
});
