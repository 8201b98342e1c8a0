import { captureScreen } from '../support/captureScreen.js';
import { callAction, callFake } from '../support/controlPhone.js';
import { pressControl } from '../support/openApp.js';

const SWITCHED_OFF = { scenario: 'lock-selection', route: 'GymMode' };

captureScreen('gym-off', SWITCHED_OFF);

captureScreen('gym-no-workouts', { scenario: 'gym-mode', route: 'GymMode' });

captureScreen('gym-last-workout', {
  scenario: 'gym-mode',
  route: 'GymMode',
  prepare: (page) => callFake(page, 'workouts', 'finishWorkout', '2027-01-07T23:10:00.000Z'),
});

captureScreen('gym-locked', { scenario: 'gym-lock', route: 'GymMode' });

captureScreen('gym-lapsed', {
  scenario: 'gym-lock',
  route: 'GymMode',
  prepare: (page) => callFake(page, 'billing', 'lapseSubscription'),
});

captureScreen('gym-denied', {
  ...SWITCHED_OFF,
  async prepare(page) {
    await callFake(page, 'workouts', 'setPermissionRequestResult', 'denied');
    await pressControl(page, 'Lock after workouts', 'switch');
  },
});

for (const [name, availability] of [
  ['gym-unavailable', 'unavailable'],
  ['gym-update-required', 'update_required'],
]) {
  captureScreen(name, {
    ...SWITCHED_OFF,
    async prepare(page) {
      await callFake(page, 'workouts', 'setAvailability', availability);
      await callAction(page, 'syncWorkouts');
    },
  });
}

captureScreen('gym-home-locked', { scenario: 'gym-lock' });
