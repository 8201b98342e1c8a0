import { expect } from '@playwright/test';
import { test } from '../support/backendFixture.js';
import { enterText, navigateTo, openApp, pressControl } from '../support/openApp.js';

async function signIn(page, backend, email) {
  await pressControl(page, /^Sign in/);
  await enterText(page, 'Email', email);
  await pressControl(page, 'Send my code');
  await page.getByText('Check your inbox').waitFor();
  await enterText(page, 'Sign-in code', await backend.readLatestCode(email));
}

/** Resolves the user's data, with each goal photo's content in place of its file name. */
function readUserData(page) {
  return page.evaluate(() => {
    const { store, services } = globalThis.doughkeep;
    const { profile, orders, estimate, checkIns, goals, block } = store.getState();
    const goalsWithPhotos = goals.map(({ photo_file_name: photoName, ...goal }) => ({
      ...goal,
      photoDataUri: services.photos.getPhotoUri(photoName),
    }));
    return { profile, orders, estimate, checkIns, goals: goalsWithPhotos, block };
  });
}

async function clearDeviceStorage(page) {
  const { origin } = new URL(page.url());
  await page.goto('about:blank');
  const session = await page.context().newCDPSession(page);
  await session.send('Storage.clearDataForOrigin', { origin, storageTypes: 'local_storage,indexeddb' });
}

test('a check-in changes the ranking that another member sees', async ({ page, browser, backend }) => {
  const groupTab = {
    scenario: 'streak',
    route: 'Tabs',
    params: { screen: 'Group' },
    backendUrl: backend.url,
  };
  await openApp(page, groupTab);
  await signIn(page, backend, 'ana@example.com');
  await pressControl(page, 'Start a group');
  await enterText(page, 'Group name', 'Roommates');
  await enterText(page, 'Your name', 'Ana');
  await pressControl(page, 'Create group');
  const inviteCode = await page.getByText(/^[A-Z\d]{6}$/).textContent();

  const friendPage = await browser.newPage();
  await openApp(friendPage, groupTab);
  await signIn(friendPage, backend, 'ben@example.com');
  await pressControl(friendPage, 'Join with a code');
  await enterText(friendPage, 'Invite code', inviteCode);
  await enterText(friendPage, 'Your name', 'Ben');
  await pressControl(friendPage, 'Join group');
  await expect(friendPage.getByText('Tied with Ana')).toBeVisible();

  await pressControl(friendPage, 'Home', 'tab');
  await Promise.all([friendPage.waitForResponse('**/me'), pressControl(friendPage, /^No\b/)]);
  await friendPage.close();
  await pressControl(page, 'Home', 'tab');
  await pressControl(page, 'Group', 'tab');

  await expect(page.getByLabel('Number 1, Ben, $480')).toBeVisible();
  await expect(page.getByLabel('Number 2, You, $460')).toBeVisible();
});

test('a restore on a wiped device yields the data that was backed up', async ({ page, backend }) => {
  await openApp(page, { scenario: 'block', route: 'Backup', backendUrl: backend.url });
  await signIn(page, backend, 'cleo@example.com');
  await pressControl(page, 'Back up now');
  await page.getByText('You have a backup').waitFor();
  const originalData = await readUserData(page);

  await clearDeviceStorage(page);
  await openApp(page, { backendUrl: backend.url });
  await navigateTo(page, 'ChoosePath');
  await pressControl(page, 'Restore a backup');
  await signIn(page, backend, 'cleo@example.com');
  await pressControl(page, 'Restore this backup');

  await expect(page.getByText('23 clean days')).toBeVisible();
  const expectedData = { ...originalData, profile: { ...originalData.profile, ai_allowed: false } };
  expect(await readUserData(page)).toEqual(expectedData);
});
