import { expect, test } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { MOCK_BACKEND_URL } from '../support/captureScreen.js';
import { openApp, pressControl } from '../support/openApp.js';

const PNG_WIDTH_OFFSET = 16;

test.beforeEach(({ page }) =>
  openApp(page, { scenario: 'estimate', route: 'Reveal', backendUrl: MOCK_BACKEND_URL }),
);

test('a horizontal scroll turns the page of the Reveal', async ({ page }) => {
  await page.getByText('Your guess was 73% off').hover();

  await page.mouse.wheel(390, 0);

  await expect(page.getByRole('img', { name: 'Page 2 of 4' })).toBeVisible();
});

test('a double click on the footer button turns one page', async ({ page }) => {
  await page.getByRole('button', { name: 'Where did it go?' }).dblclick();

  await expect(page.getByRole('button', { name: 'Add a receipt' })).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('img', { name: 'Page 2 of 4' })).toBeVisible();
});

test('Share produces a PNG as wide as the character card', async ({ page }, testInfo) => {
  await pressControl(page, 'Where did it go?');
  await pressControl(page, 'What could it have bought?');
  await pressControl(page, 'Meet my character');
  await expect(page.getByTestId('character-card')).toBeInViewport({ ratio: 1 });

  const downloadPromise = page.waitForEvent('download');
  await pressControl(page, 'Share');
  const imagePath = testInfo.outputPath('character.png');
  await (await downloadPromise).saveAs(imagePath);

  expect((await readFile(imagePath)).readUInt32BE(PNG_WIDTH_OFFSET)).toBe(350);
});
