import { captureScreen } from '../support/captureScreen.js';
import { callAction, callFake } from '../support/controlPhone.js';
import { enterText, navigateTo, pressControl } from '../support/openApp.js';

const ACTIVE_BLOCK = { scenario: 'block', route: 'Block' };

async function revokePermission(page) {
  await callFake(page, 'appBlocker', 'setPermissionStatus', 'denied');
  await callAction(page, 'syncLock');
}

/** Opens `route` with the iOS text and app choice, which the preview otherwise lacks. */
async function openAsIphone(page, route) {
  await page.evaluate(() => {
    globalThis.doughkeep.services.appBlocker.selectionStyle = 'systemPicker';
  });
  await navigateTo(page, route);
}

captureScreen('block-setup', { scenario: 'subscriber', route: 'Block' });

captureScreen('block-setup-large-amounts', { scenario: 'large-savings', route: 'Block' });

captureScreen('block-plus-required', { scenario: 'lapsed-subscriber', route: 'Block' });

captureScreen('block-permission-android', { scenario: 'subscriber', route: 'LockPermission' });

captureScreen('block-permission-ios', {
  scenario: 'subscriber',
  prepare: (page) => openAsIphone(page, 'LockPermission'),
});

captureScreen('block-permission-denied', {
  scenario: 'subscriber',
  route: 'LockPermission',
  async prepare(page) {
    await callFake(page, 'appBlocker', 'setPermissionRequestResult', 'denied');
    await pressControl(page, 'I agree');
  },
});

captureScreen('block-apps-android', { scenario: 'lock-selection', route: 'LockSelection' });

captureScreen('block-apps-ios', {
  scenario: 'subscriber',
  prepare: (page) => openAsIphone(page, 'LockSelection'),
});

captureScreen('block-apps-ios-chosen', {
  scenario: 'lock-selection',
  async prepare(page) {
    await callAction(page, 'saveLockSelection', {
      picked_apps: { token: 'com.dd.doordash', app_count: 3, category_count: 1, website_count: 0 },
      package_names: [],
      domains: ['doordash.com'],
    });
    await openAsIphone(page, 'LockSelection');
  },
});

captureScreen('block-apps-loading', {
  scenario: 'lock-selection',
  async prepare(page) {
    await page.evaluate(() => {
      globalThis.doughkeep.services.appBlocker.listInstalledApps = () => new Promise(() => {});
    });
    await navigateTo(page, 'LockSelection');
  },
});

captureScreen('block-apps-failed', {
  scenario: 'lock-selection',
  async prepare(page) {
    await page.evaluate(() => {
      globalThis.doughkeep.services.appBlocker.listInstalledApps = () => Promise.reject(new Error('failed'));
    });
    await navigateTo(page, 'LockSelection');
  },
});

captureScreen('block-apps-locked', { scenario: 'block', route: 'LockSelection' });

captureScreen('block-apps-no-match', {
  scenario: 'lock-selection',
  route: 'LockSelection',
  prepare: (page) => enterText(page, 'Search your apps', 'Noodles'),
});

for (const [name, address] of [
  ['block-websites', 'https://order.the-neighborhood-wood-fired-pizza-company.example.com/menu'],
  ['block-website-invalid', 'pizza place'],
]) {
  captureScreen(name, {
    scenario: 'lock-selection',
    route: 'LockSelection',
    params: { tab: 'websites' },
    async prepare(page) {
      await pressControl(page, 'Add a website');
      await enterText(page, 'Website address', address);
      await pressControl(page, 'Add to the list');
    },
  });
}

captureScreen('block-confirm', {
  scenario: 'lock-selection',
  route: 'Block',
  prepare: (page) => pressControl(page, 'Block for 30 days'),
});

captureScreen('block-active', ACTIVE_BLOCK);

captureScreen('block-extend', { ...ACTIVE_BLOCK, prepare: (page) => pressControl(page, 'Make it longer') });

captureScreen('block-lapsed', {
  ...ACTIVE_BLOCK,
  prepare: (page) => callFake(page, 'billing', 'lapseSubscription'),
});

captureScreen('block-permission-lost', { ...ACTIVE_BLOCK, prepare: revokePermission });

captureScreen('block-restored', { scenario: 'restored-block', route: 'Block' });

captureScreen('block-admit-order', { ...ACTIVE_BLOCK, prepare: (page) => pressControl(page, 'I ordered') });

captureScreen('block-ended-early', {
  ...ACTIVE_BLOCK,
  prepare: (page) => callAction(page, 'admitOrder', 3000),
});

captureScreen('block-completed', { scenario: 'completed-block', route: 'Block' });

captureScreen('block-home-active', { scenario: 'block' });

captureScreen('block-home-permission-lost', { scenario: 'block', prepare: revokePermission });

captureScreen('block-first-day', {
  scenario: 'lock-selection',
  route: 'Block',
  prepare: (page) => callAction(page, 'startBlock', 365),
});

captureScreen('block-needs-apps', {
  scenario: 'restored-block',
  route: 'Block',
  prepare: (page) => callAction(page, 'requestBlockerPermission'),
});
