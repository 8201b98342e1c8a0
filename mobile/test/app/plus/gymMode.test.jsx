import { screen } from '@testing-library/react-native';
import { expectUnlocked } from '../../support/lockHelpers';
import { pressControl, renderApp, setSwitch } from '../../support/renderApp';

test('switching gym mode on resumes after the permission and the selection', async () => {
  const { store } = await renderApp({ scenario: 'subscriber', route: 'GymMode' });

  await setSwitch('Lock after workouts', true);
  await pressControl(/^(Continue|I agree)$/);
  await pressControl(/^Save/);

  expect(store.getState().gymMode.enabled).toBe(true);
  expect(screen.getByText('No recent workouts found')).toBeOnTheScreen();
});

test('a denied workout permission keeps gym mode off', async () => {
  const { store, services } = await renderApp({ scenario: 'lock-selection', route: 'GymMode' });
  services.workouts.setPermissionRequestResult('denied');

  await setSwitch('Lock after workouts', true);

  expect(store.getState().gymMode.enabled).toBe(false);
  expect(screen.getByText('We can’t see your workouts')).toBeOnTheScreen();
});

test('"I ordered" ends a gym lock', async () => {
  const { services } = await renderApp({ scenario: 'gym-lock', route: 'GymMode' });

  await pressControl('I ordered');
  await pressControl('Yes, I ordered');

  expectUnlocked(services);
});
