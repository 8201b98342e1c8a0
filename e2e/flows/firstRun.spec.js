import { expect } from '@playwright/test';
import { test } from '../support/backendFixture.js';
import { chooseScreenshots, LIST_SCREENSHOT, RECEIPT_SCREENSHOT } from '../support/importFiles.js';
import { enterText, openApp, pressControl } from '../support/openApp.js';

test('a first run reads screenshots on the backend and reveals their total', async ({ page, backend }) => {
  await openApp(page, { backendUrl: backend.url });

  await pressControl(page, 'Skip');
  await enterText(page, 'Your guess', '200');
  await pressControl(page, 'Continue');
  await pressControl(page, /Import screenshots/);
  await pressControl(page, 'Allow AI');
  await chooseScreenshots(page, [LIST_SCREENSHOT, RECEIPT_SCREENSHOT]);
  await pressControl(page, 'Confirm 7 orders');

  await expect(page.getByRole('heading', { name: /You’ve spent \$407\.95/ })).toBeVisible();
  await expect(page.getByText(/Your guess was 51% off/)).toBeVisible();
});

test('a screenshot queued offline is read after a restart', async ({ page, backend }) => {
  await openApp(page, { backendUrl: backend.url, scenario: 'onboarded', route: 'Import' });
  await page.evaluate(() => globalThis.doughkeep.services.network.setOnline(false));
  await chooseScreenshots(page, [RECEIPT_SCREENSHOT]);
  await page.waitForFunction(() => globalThis.doughkeep.store.getState().imageRequests[0]?.photo_name);
  await page.evaluate(() => globalThis.doughkeep.store.getState().saveState());

  await openApp(page, { backendUrl: backend.url });
  await pressControl(page, /Your orders are ready to check/);

  await expect(page.getByRole('button', { name: /Chipotle Mexican Grill/ })).toContainText('$57.04');
});
