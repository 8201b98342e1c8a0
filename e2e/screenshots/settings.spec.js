import { captureScreen } from '../support/captureScreen.js';
import { enterText, pressControl } from '../support/openApp.js';

const SETTINGS = { scenario: 'history', route: 'Settings' };

captureScreen('settings', SETTINGS);

captureScreen('settings-currency-no-match', {
  ...SETTINGS,
  async prepare(page) {
    await pressControl(page, /^Currency/);
    await enterText(page, 'Search currencies', 'doubloon');
  },
});

captureScreen('settings-currency-conversion', {
  ...SETTINGS,
  async prepare(page) {
    await pressControl(page, /^Currency/);
    await pressControl(page, 'Euro', 'radio');
  },
});

captureScreen('settings-delete', { ...SETTINGS, prepare: (page) => pressControl(page, 'Delete everything') });

captureScreen('settings-privacy', { route: 'Privacy' });

captureScreen('settings-terms', { route: 'Terms' });

captureScreen('settings-credits', { route: 'Credits' });

captureScreen('settings-delete-locked', {
  scenario: 'block',
  route: 'Settings',
  prepare: (page) => pressControl(page, 'Delete everything'),
});
