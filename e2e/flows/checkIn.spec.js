import { expect, test } from '@playwright/test';
import { MOCK_BACKEND_URL } from '../support/captureScreen.js';
import { openApp, pressControl } from '../support/openApp.js';

test('a double click on "No" after midnight answers yesterday and leaves today open', async ({ page }) => {
  await openApp(page, {
    scenario: 'missed-yesterday',
    now: '2027-01-09T00:40:00-05:00',
    backendUrl: MOCK_BACKEND_URL,
  });

  await page.getByRole('button', { name: 'No, for yesterday' }).dblclick();

  await expect(page.getByRole('heading', { name: 'Did you order today?' })).toBeVisible();
  await expect(page.getByText('21 clean days')).toBeVisible();
});

test('a double click on "Yes" leaves the order undoable', async ({ page }) => {
  await openApp(page, { scenario: 'streak', backendUrl: MOCK_BACKEND_URL });

  await page.getByRole('button', { name: 'Yes', exact: true }).dblclick();
  await pressControl(page, 'Undo, I didn’t order');

  await expect(page.getByText('23 clean days')).toBeVisible();
});
