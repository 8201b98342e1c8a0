import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { BLOCK_END, expectLockedUntil } from '../../support/lockHelpers';
import { applyChange, enterText, pressControl, renderApp, setSwitch } from '../../support/renderApp';

const AGREE_LABEL = Platform.select({ ios: 'Continue', android: 'I agree' });

/** Android preselects DoorDash, and iOS needs the system picker. */
async function saveDeliveryApps() {
  if (Platform.OS === 'ios') {
    await pressControl('Choose apps');
    await setSwitch('DoorDash', true);
    await pressControl('Done');
  }
  await pressControl('Save list');
}

test('block setup leads through the permission and the apps to an active block', async () => {
  const { services } = await renderApp({ scenario: 'subscriber', route: 'Block' });

  await pressControl(/90 days/, 'radio');
  await pressControl('Choose what to block');
  await pressControl(AGREE_LABEL);
  await saveDeliveryApps();
  await pressControl('Block for 90 days');
  expect(screen.getByText('It outlasts your subscription')).toBeOnTheScreen();
  await pressControl('Start my block');

  expect(screen.getByText('Opens again April 8')).toBeOnTheScreen();
  expectLockedUntil(services, '2027-04-08T23:30:00.000Z');
});

test('a block cannot be confirmed after the permission is denied', async () => {
  const { services } = await renderApp({ scenario: 'subscriber', route: 'Block' });
  services.appBlocker.setPermissionRequestResult('denied');

  await pressControl('Choose what to block');
  await pressControl(AGREE_LABEL);
  expect(screen.getByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
  await pressControl('Back');

  expect(screen.queryByText('Block for 30 days')).not.toBeOnTheScreen();
});

test('Home shows a block as not working after the permission is revoked', async () => {
  const { services } = await renderApp({ scenario: 'block' });

  services.appBlocker.setPermissionStatus('denied');
  await applyChange(services.lifecycle.enterForeground);

  expect(screen.getByText('Blocking is switched off')).toBeOnTheScreen();
  expect(screen.queryByText('Delivery apps blocked')).not.toBeOnTheScreen();
});

test('a restored block asks for the apps and keeps ends_at', async () => {
  const { services } = await renderApp({ scenario: 'restored-block', route: 'Block' });

  await pressControl('Turn blocking on');
  await pressControl(AGREE_LABEL);
  await saveDeliveryApps();

  expectLockedUntil(services, BLOCK_END);
});

test('a typed website is blocked after saving', async () => {
  const { services } = await renderApp({
    scenario: 'block',
    route: 'LockSelection',
    params: { tab: 'websites' },
  });

  await pressControl('Add a website');
  await enterText('Website address', 'https://www.Pizza.example/menu');
  await pressControl('Add to the list');
  await pressControl('Save list');

  expect(services.appBlocker.isWebsiteBlocked('order.pizza.example')).toBe(true);
});

test('a website cannot be unchecked during a block', async () => {
  await renderApp({ scenario: 'block', route: 'LockSelection', params: { tab: 'websites' } });

  await pressControl('DoorDash', 'checkbox');

  expect(screen.getByRole('checkbox', { name: 'DoorDash' })).toBeChecked();
});

test('"I ordered" records a corrected total after a lapse', async () => {
  const { store, services } = await renderApp({ scenario: 'block' });
  await applyChange(services.billing.lapseSubscription);

  await pressControl(/Delivery apps blocked/);
  await pressControl('I ordered');
  await enterText('Order total', '42.50');
  await pressControl('Yes, I ordered');

  expect(store.getState().orders.at(-1)).toMatchObject({ total: 42_50, source: 'checkin' });
});

test('a completed block is celebrated once', async () => {
  await renderApp({ scenario: 'completed-block' });

  await pressControl(/You finished your 30-day block/);
  expect(screen.getByText('30 days, done')).toBeOnTheScreen();
  await pressControl('Back to Home');

  expect(screen.queryByText('You finished your 30-day block')).not.toBeOnTheScreen();
});

test('leaving an edited selection asks first', async () => {
  await renderApp({ scenario: 'lock-selection', route: 'LockSelection', params: { tab: 'websites' } });

  await pressControl('DoorDash', 'checkbox');
  await pressControl('Back');

  expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
});
