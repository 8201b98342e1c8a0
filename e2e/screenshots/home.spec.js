import { captureScreen } from '../support/captureScreen.js';
import { callAction, callFake } from '../support/controlPhone.js';
import { pressControl } from '../support/openApp.js';

function denyNotifications(page) {
  return callFake(page, 'reminders', 'setPermissionRequestResult', 'denied');
}

captureScreen('home-streak', { scenario: 'streak' });

captureScreen('home-relapse', { scenario: 'relapse' });

captureScreen('home-first-day', { scenario: 'history' });

captureScreen('home-clean-day', { scenario: 'streak', prepare: (page) => pressControl(page, 'No') });

captureScreen('home-order-logged', { scenario: 'streak', prepare: (page) => pressControl(page, 'Yes') });

captureScreen('home-ordered-today', {
  scenario: 'streak',
  async prepare(page) {
    await pressControl(page, 'Yes');
    await pressControl(page, 'Done');
  },
});

captureScreen('home-after-midnight', { scenario: 'missed-yesterday', now: '2027-01-09T00:40:00-05:00' });

captureScreen('home-large-amounts', { scenario: 'large-savings', now: '2027-09-22T14:00:00-04:00' });

captureScreen('home-estimate-required', {
  scenario: 'onboarded',
  prepare: (page) => callAction(page, 'updateProfile', { usual_daily_spend: null }),
});

captureScreen('home-milestone', { scenario: 'six-day-streak', prepare: (page) => pressControl(page, 'No') });

captureScreen('home-reminder-offer', { scenario: 'history', prepare: (page) => pressControl(page, 'No') });

captureScreen('home-reminder-denied', {
  scenario: 'history',
  async prepare(page) {
    await denyNotifications(page);
    await pressControl(page, 'No');
    await pressControl(page, 'Remind me');
  },
});

captureScreen('settings-reminder', {
  scenario: 'streak',
  route: 'Settings',
  prepare: (page) => pressControl(page, 'Daily reminder', 'switch'),
});

captureScreen('settings-reminder-denied', {
  scenario: 'streak',
  route: 'Settings',
  async prepare(page) {
    await denyNotifications(page);
    await pressControl(page, 'Daily reminder', 'switch');
  },
});
