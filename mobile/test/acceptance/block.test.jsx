import { screen } from '@testing-library/react-native';
import { BLOCK_END, expectLockedUntil, expectUnlocked } from '../support/lockHelpers';
import { pressControl, renderApp } from '../support/renderApp';

test('confirming "I ordered" ends a 30-day block early, opens the apps and resets the streak', async () => {
  const { store, services } = await renderApp({ scenario: 'block' });
  await pressControl(/Delivery apps blocked/);
  await pressControl('I ordered');
  expectLockedUntil(services, BLOCK_END);

  await pressControl('Yes, I ordered');
  await pressControl('Back to Home');

  expect(store.getState().block).toMatchObject({ length_days: 30, is_ended_early: true });
  expectUnlocked(services);
  expect(screen.getByText('0 clean days')).toBeOnTheScreen();
});
