import { screen } from '@testing-library/react-native';
import {
  createSecondDevice,
  failNextRequest,
  findBackendUser,
  launchSignedInStore,
} from '../../support/accountHelpers';
import { getCurrentRouteName, pressControl, renderApp } from '../../support/renderApp';
import { completeSignIn, renderSignedInApp } from '../../support/signInSteps';

/** Creates a device whose user has a backup with 23 check-ins from another device. */
async function createDeviceWithRemoteBackup() {
  const firstDevice = await launchSignedInStore();
  await firstDevice.store.getState().backUpData();
  return createSecondDevice(firstDevice);
}

async function renderDeviceWithFourCheckIns(route) {
  return renderSignedInApp({
    services: await createDeviceWithRemoteBackup(),
    scenario: 'four-day-streak',
    route,
  });
}

test('Settings shows the time of the last backup', async () => {
  await renderSignedInApp({ route: 'Settings' });

  await pressControl('Back up now');

  expect(screen.getByText('Last backup today at 7:30 pm')).toBeOnTheScreen();
});

test('Settings shows a failed backup', async () => {
  const { services } = await renderSignedInApp({ route: 'Settings' });
  failNextRequest(services.accountApi.uploadBackup, 'payload_too_large');

  await pressControl('Back up now');

  expect(screen.getByRole('alert')).toHaveTextContent(/over the 10 MB backup limit/);
});

test('a restore during onboarding leads through sign-in to Home', async () => {
  await renderApp({ services: await createDeviceWithRemoteBackup(), route: 'ChoosePath' });

  await pressControl('Restore a backup');
  await pressControl('Sign in');
  await completeSignIn();
  await pressControl('Restore this backup');

  expect(getCurrentRouteName()).toBe('Home');
  expect(screen.getByText('23 clean days')).toBeOnTheScreen();
});

test('a restore over existing data waits for a confirmation', async () => {
  const { store } = await renderDeviceWithFourCheckIns('Restore');
  await pressControl('Restore this backup');
  expect(store.getState().checkIns).toHaveLength(4);

  await pressControl('Replace and restore');

  expect(store.getState().checkIns).toHaveLength(23);
});

test.each([
  { option: /This phone/, label: 'Keep this phone', expectedCount: 4 },
  { option: /Your backup/, label: 'Keep the backup', expectedCount: 23 },
])(
  '$label resolves a conflict to $expectedCount check-ins on both sides',
  async ({ option, label, expectedCount }) => {
    const app = await renderDeviceWithFourCheckIns('Backup');
    await pressControl('Back up now');

    await pressControl(option, 'radio');
    await pressControl(label);

    expect(app.store.getState().checkIns).toHaveLength(expectedCount);
    expect(findBackendUser(app).backup.data.fields.checkIns).toHaveLength(expectedCount);
  },
);

test('"Delete backup" deletes the backup after a confirmation', async () => {
  const app = await renderDeviceWithFourCheckIns('Backup');

  await pressControl('Delete backup');
  await pressControl('Delete backup');

  expect(findBackendUser(app).backup).toBeNull();
});
