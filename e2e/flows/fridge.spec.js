import { expect } from '@playwright/test';
import { test } from '../support/backendFixture.js';
import { openApp, pressControl } from '../support/openApp.js';

test('a photo of labelled food yields meal ideas through the real reader', async ({ page, backend }) => {
  await openApp(page, { scenario: 'kitchen-empty', route: 'FridgeCamera', backendUrl: backend.url });

  await pressControl(page, 'Continue');
  await pressControl(page, 'Take photo');
  await pressControl(page, 'Use photo');

  await expect(page.getByRole('button', { name: /Cheese omelette/ })).toContainText('You have everything');
  await expect(page.getByRole('button', { name: /^Remove / })).toHaveCount(5);
});
