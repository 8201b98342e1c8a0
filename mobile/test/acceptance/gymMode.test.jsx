import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../support/createFakeServices';
import { expectLockedUntil, expectUnlocked } from '../support/lockHelpers';
import { applyChange, renderApp, setSwitch } from '../support/renderApp';

test('with gym mode at 2 hours, a workout that ends at 18:00 locks delivery until 20:00', async () => {
  const services = createFakeServices({ now: '2027-01-08T17:00:00Z', timeZone: 'Europe/London' });
  await renderApp({ services, scenario: 'lock-selection', route: 'GymMode' });
  await setSwitch('Lock after workouts', true);

  await applyChange(() => services.clock.setNow('2027-01-08T18:00:00Z'));
  await applyChange(() => services.workouts.finishWorkout());
  expect(screen.getByText('Locked until 8:00 pm')).toBeOnTheScreen();

  await applyChange(() => services.clock.setNow('2027-01-08T19:59:00Z'));
  expectLockedUntil(services, '2027-01-08T20:00:00.000Z');

  await applyChange(() => services.clock.setNow('2027-01-08T20:00:00Z'));
  expectUnlocked(services);
  expect(screen.queryByText('Locked until 8:00 pm')).not.toBeOnTheScreen();
});
