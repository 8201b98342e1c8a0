import { screen } from '@testing-library/react-native';
import { applyChange, getCurrentRouteName, pressControl, renderApp, restartApp } from '../support/renderApp';

function openSettings(scenario = 'streak') {
  return renderApp({ scenario, route: 'Settings' });
}

async function deleteEverything(confirmLabel = 'Delete everything') {
  await pressControl('Delete everything');
  await pressControl(confirmLabel);
}

test('"Delete everything" returns the app to onboarding', async () => {
  await openSettings();

  await deleteEverything();

  expect(getCurrentRouteName()).toBe('Welcome');
});

test('"Delete everything" sets the widget to 0', async () => {
  const { services } = await openSettings();

  await deleteEverything();

  expect(services.widget.getContent()).toMatchObject({ cleanDays: '0', moneyKept: '$0' });
});

test('no order, check-in or goal returns after a restart', async () => {
  const app = await openSettings();

  await deleteEverything();
  const { store } = await restartApp(app);

  expect(store.getState()).toMatchObject({ orders: [], checkIns: [], goals: [] });
});

test('"Delete everything" deletes the stored photos', async () => {
  const { services } = await openSettings();
  await services.photos.savePhoto('file:///unreferenced.jpg');

  await deleteEverything();

  expect(await services.photos.listPhotoNames()).toEqual([]);
});

test('"Delete everything" deletes the cached picker, camera and share files', async () => {
  const { services } = await openSettings();

  await deleteEverything();

  expect(services.cache.deleteCachedFiles).toHaveBeenCalledTimes(1);
});

test('"Delete everything" cancels the scheduled reminders', async () => {
  const { services, store } = await openSettings();
  services.reminders.setPermissionStatus('granted');
  await applyChange(() => store.getState().updateProfile({ reminder_time: '21:00' }));
  expect(services.reminders.getScheduledReminders()).toHaveLength(30);

  await deleteEverything();

  expect(services.reminders.getScheduledReminders()).toEqual([]);
});

test('"Delete everything" keeps the subscription', async () => {
  const { store } = await openSettings('subscriber');

  await deleteEverything();

  expect(store.getState().entitlement.active).toBe(true);
});

test('during a block, deletion releases the lock through the "I ordered" confirmation', async () => {
  const { services } = await openSettings('block');

  await deleteEverything('I ordered, delete everything');

  expect(services.appBlocker.getLock()).toBeNull();
});

test('a deletion that cannot be saved stays in Settings and shows the failure', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const { services } = await openSettings();
  services.storage.failAfterWrites(0);

  await deleteEverything();
  consoleError.mockRestore();

  expect(getCurrentRouteName()).toBe('Settings');
  expect(screen.getByText('Your last change isn’t saved')).toBeOnTheScreen();
});
