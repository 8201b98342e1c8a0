import { expect, test } from '@playwright/test';
import { MOCK_BACKEND_URL } from '../support/captureScreen.js';
import { openApp, pressControl } from '../support/openApp.js';

test('a free user goes from Home through the paywall to an active block', async ({ page }) => {
  await openApp(page, { scenario: 'streak', backendUrl: MOCK_BACKEND_URL });

  await pressControl(page, 'Block apps');
  await pressControl(page, 'Start my free trial');
  await pressControl(page, 'Choose what to block');
  await pressControl(page, 'I agree');
  await pressControl(page, 'Save list');
  await pressControl(page, 'Block for 30 days');
  await pressControl(page, 'Start my block');

  await expect(page.getByText('Opens again February 7')).toBeVisible();
});

test('the preview keeps the subscription and the blocking permission after a reload', async ({ page }) => {
  await openApp(page, { scenario: 'block', backendUrl: MOCK_BACKEND_URL });

  await openApp(page, { route: 'Block', backendUrl: MOCK_BACKEND_URL });

  await expect(page.getByRole('button', { name: 'Make it longer' })).toBeVisible();
});
