import { expect, test } from '@playwright/test';
import { MOCK_BACKEND_URL } from '../support/captureScreen.js';
import { openApp } from '../support/openApp.js';

test('the focused field stays visible when the page shrinks by the height of a keyboard', async ({
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp(page, { route: 'Guess', backendUrl: MOCK_BACKEND_URL });
  const field = page.getByRole('textbox', { name: 'Your guess' });
  await field.focus();

  await page.setViewportSize({ width: 320, height: 320 });

  await expect(field).toBeInViewport({ ratio: 1 });
});
