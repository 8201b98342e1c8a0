import { flushPromises, launchStore, restartStore } from '../../support/launchStore';

const NO_TODAY = { date: '2027-01-08', ordered: false };

const ACTIONS = {
  'a "No"': (state) => state.answerCheckIn(NO_TODAY),
  'a "Yes"': (state) => state.answerCheckIn({ date: '2027-01-08', ordered: true }),
  'an amendment': (state) => state.logOrder('2027-01-07'),
  'a lowered target': (state) => state.updateGoal(state.goals[0].id, { target: 400_00 }),
  'a reorder': (state) => state.moveGoal(state.goals[2].id, 1),
  'a replaced goal'(state) {
    state.deleteGoal(state.goals[0].id);
    state.addGoal({ name: 'Camera', target: 600_00 });
  },
  'a currency conversion': (state) => state.changeCurrency('JPY', { shouldConvert: true }),
  'an enabled reminder': (state) => state.enableReminder(),
};

function getHabitFields(store) {
  const { checkIns, goals, orders, profile, hasDeclinedReminder } = store.getState();
  return { checkIns, goals, orders, profile, hasDeclinedReminder };
}

test.each(Object.entries(ACTIONS))('%s survives a restart', async (_, runAction) => {
  const app = await launchStore({ scenario: 'subscriber' });
  const fieldsBefore = getHabitFields(app.store);

  await runAction(app.store.getState());
  const { store } = await restartStore(app);

  expect(getHabitFields(store)).not.toEqual(fieldsBefore);
  expect(getHabitFields(store)).toEqual(getHabitFields(app.store));
});

test('an undo survives a restart', async () => {
  const app = await launchStore({ scenario: 'streak' });
  const fieldsBefore = getHabitFields(app.store);
  app.store.getState().logOrder('2027-01-07');
  await flushPromises();

  app.store.getState().undoLoggedOrder();
  const { store } = await restartStore(app);

  expect(getHabitFields(store)).toEqual(fieldsBefore);
});

test.each([1, 2, 3])(
  'an amendment interrupted after %i writes leaves the previous state',
  async (writeCount) => {
    const app = await launchStore({ scenario: 'streak' });
    const fieldsBefore = getHabitFields(app.store);

    app.services.storage.failAfterWrites(writeCount);
    app.store.getState().logOrder('2027-01-07');
    const { store } = await restartStore(app);

    expect(getHabitFields(store)).toEqual(fieldsBefore);
  },
);

test('a "No" writes check-ins and no order data', async () => {
  const { store, services } = await launchStore({ scenario: 'streak' });
  const previousWriteCount = services.storage.writtenKeys.length;

  store.getState().answerCheckIn(NO_TODAY);
  await flushPromises();

  const writtenKeys = services.storage.writtenKeys.slice(previousWriteCount);
  expect(writtenKeys).toContainEqual(expect.stringContaining('/checkIns/'));
  expect(writtenKeys).not.toContainEqual(expect.stringContaining('/orders/'));
});

test('deleting a goal deletes only its photo', async () => {
  const { store, services } = await launchStore({ scenario: 'subscriber' });

  store.getState().deleteGoal(store.getState().goals[0].id);
  await flushPromises();

  expect(await services.photos.listPhotoNames()).toEqual(['photo-2.jpg']);
});
