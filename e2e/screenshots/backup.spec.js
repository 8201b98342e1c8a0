import { createErrorResponse, goOffline, mockRoute, signInToMockBackend } from '../support/accountSteps.js';
import { captureScreen } from '../support/captureScreen.js';
import { callAction } from '../support/controlPhone.js';
import { navigateTo, pressControl } from '../support/openApp.js';

/** Signs in, runs `arrange(page)`, opens `route` and runs `prepare(page)`. */
function captureSignedIn(name, { route, arrange, prepare }) {
  captureScreen(name, {
    scenario: 'streak',
    async prepare(page) {
      await signInToMockBackend(page);
      await arrange?.(page);
      await navigateTo(page, route);
      await prepare?.(page);
    },
  });
}

function mockDownload(page, data) {
  return mockRoute(page, 'GET /backup', {
    json: { revision: 2, updated_at: '2027-01-08T02:14:00.000Z', data },
  });
}

/** Uploads a backup, which GET /backup then returns, and changes the device's data with a check-in. */
async function uploadBackup(page, response = { json: { revision: 1 } }) {
  await mockRoute(page, 'PUT /backup', response);
  const [request] = await Promise.all([page.waitForRequest('**/backup'), callAction(page, 'backUpData')]);
  await mockDownload(page, request.postDataJSON().data);
  await callAction(page, 'answerCheckIn', { date: '2027-01-08', ordered: false });
}

function causeConflict(page) {
  return uploadBackup(page, createErrorResponse(409, 'backup_conflict'));
}

async function failSecondUpload(page) {
  await uploadBackup(page);
  await uploadBackup(page, createErrorResponse(413, 'payload_too_large'));
}

function scrollToAccount(page) {
  return page.getByRole('heading', { name: 'Account' }).evaluate((heading) => heading.scrollIntoView());
}

captureScreen('backup-signed-out', { scenario: 'streak', route: 'Backup' });

captureSignedIn('backup-saved', { route: 'Backup', arrange: uploadBackup });

captureSignedIn('backup-offline', { route: 'Backup', arrange: goOffline });

captureSignedIn('backup-too-large', { route: 'Backup', arrange: failSecondUpload });

captureSignedIn('backup-delete', {
  route: 'Backup',
  arrange: uploadBackup,
  prepare: (page) => pressControl(page, 'Delete backup'),
});

captureSignedIn('backup-settings-failed', {
  route: 'Settings',
  arrange: failSecondUpload,
  prepare: scrollToAccount,
});

captureSignedIn('backup-settings-conflict', {
  route: 'Settings',
  arrange: causeConflict,
  prepare: scrollToAccount,
});

captureSignedIn('backup-settings-sign-out', {
  route: 'Settings',
  prepare: (page) => pressControl(page, /^Sign out/),
});

captureSignedIn('backup-conflict', {
  route: 'BackupConflict',
  arrange: causeConflict,
  prepare: (page) => pressControl(page, /^This phone/, 'radio'),
});

captureScreen('restore-signed-out', { route: 'Restore' });

captureSignedIn('restore-loading', {
  route: 'Restore',
  arrange: (page) => mockRoute(page, 'GET /backup', null),
});

captureSignedIn('restore-offline', { route: 'Restore', arrange: goOffline });

captureSignedIn('restore-error', { route: 'Restore' });

captureSignedIn('restore-no-backup', {
  route: 'Restore',
  arrange: (page) => mockRoute(page, 'GET /backup', createErrorResponse(404, 'backup_not_found')),
});

captureSignedIn('restore-too-new', {
  route: 'Restore',
  arrange: (page) => mockDownload(page, { version: 999 }),
});

captureSignedIn('restore-corrupt', { route: 'Restore', arrange: (page) => mockDownload(page, {}) });

captureSignedIn('restore-new-phone', {
  route: 'Restore',
  async arrange(page) {
    await uploadBackup(page);
    await page.evaluate(() => globalThis.doughkeep.store.setState({ orders: [], checkIns: [], goals: [] }));
  },
});

captureSignedIn('restore-over-data', { route: 'Restore', arrange: uploadBackup });

captureSignedIn('restore-confirm', {
  route: 'Restore',
  arrange: uploadBackup,
  prepare: (page) => pressControl(page, 'Restore this backup'),
});
