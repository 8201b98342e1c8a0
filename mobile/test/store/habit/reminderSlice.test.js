import { flushPromises, launchStore, restartStore } from '../../support/launchStore';

const NO_TODAY = { date: '2027-01-08', ordered: false };
const YES_TODAY = { date: '2027-01-08', ordered: true };

async function launchWithReminder({ permission = 'granted' } = {}) {
  const app = await launchStore({ scenario: 'onboarded' });
  app.services.reminders.setPermissionRequestResult(permission);
  await app.store.getState().enableReminder();
  await flushPromises();
  return app;
}

async function getSchedule(services) {
  await flushPromises();
  return services.reminders.getScheduledReminders();
}

test('enableReminder schedules today at 21:00 local time', async () => {
  const { services } = await launchWithReminder();

  expect((await getSchedule(services))[0]).toEqual({
    date: '2027-01-08',
    triggerAt: '2027-01-09T02:00:00.000Z',
  });
});

test('disableReminder empties the schedule', async () => {
  const { store, services } = await launchWithReminder();

  store.getState().disableReminder();

  expect(await getSchedule(services)).toEqual([]);
});

test('a check-in cancels the reminder of its date', async () => {
  const { store, services } = await launchWithReminder();

  store.getState().answerCheckIn(NO_TODAY);

  expect((await getSchedule(services))[0].date).toBe('2027-01-09');
});

test('an undone "Yes" restores the reminder of its date', async () => {
  const { store, services } = await launchWithReminder();
  store.getState().answerCheckIn(YES_TODAY);
  await flushPromises();

  store.getState().undoLoggedOrder();

  expect((await getSchedule(services))[0].date).toBe('2027-01-08');
});

test('a check-in dismisses the delivered reminder of its date', async () => {
  const { store, services } = await launchWithReminder();
  services.clock.advanceClock({ hours: 2 });
  expect(services.reminders.getDeliveredReminders()).toHaveLength(1);

  store.getState().answerCheckIn(NO_TODAY);
  await flushPromises();

  expect(services.reminders.getDeliveredReminders()).toEqual([]);
});

test('a time zone change keeps the reminder at 21:00 local time', async () => {
  const { services } = await launchWithReminder();

  services.clock.setTimeZone('America/Los_Angeles');

  expect((await getSchedule(services))[0].triggerAt).toBe('2027-01-09T05:00:00.000Z');
});

test('a launch refills the schedule to 30 dates', async () => {
  const { services, stopStore } = await launchWithReminder();
  stopStore();
  services.clock.advanceClock({ days: 20 });

  await launchStore({ services });

  expect(await getSchedule(services)).toHaveLength(30);
});

test('a denied reminder starts on the foreground after the system grants the permission', async () => {
  const { services } = await launchWithReminder({ permission: 'denied' });
  expect(await getSchedule(services)).toEqual([]);

  services.reminders.setPermissionStatus('granted');
  services.lifecycle.enterForeground();

  expect(await getSchedule(services)).toHaveLength(30);
});

test('a reminder answer is saved before its handler resolves', async () => {
  const app = await launchWithReminder();

  await app.services.reminders.answerReminder(NO_TODAY);
  app.services.storage.failAfterWrites(0);
  const { store } = await restartStore(app);

  expect(store.getState().checkIns).toEqual([{ date: '2027-01-08', ordered: false, credited_amount: 20_00 }]);
});

test('a reminder answer that arrives before hydration extends the stored streak', async () => {
  const { services, stopStore } = await launchStore({ scenario: 'four-day-streak' });
  stopStore();

  const [{ store }] = await Promise.all([
    launchStore({ services }),
    services.reminders.answerReminder(NO_TODAY),
  ]);

  expect(store.getState().checkIns).toHaveLength(5);
});

test('a "Yes" that reaches the handler twice records one order', async () => {
  const { store, services } = await launchWithReminder();

  await Promise.all([
    services.reminders.answerReminder(YES_TODAY),
    services.reminders.answerReminder(YES_TODAY),
  ]);

  expect(store.getState().orders).toHaveLength(1);
});

test('the answer to a reminder dated before yesterday is ignored', async () => {
  const { store, services } = await launchWithReminder();
  services.clock.advanceClock({ days: 2 });

  await services.reminders.answerReminder(YES_TODAY);

  expect(store.getState()).toMatchObject({ checkIns: [], orders: [] });
});
