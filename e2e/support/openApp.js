import { expect } from '@playwright/test';

/**
 * Opens the browser preview with a dev `scenario`, optionally at a `route`.
 * The page then exposes `doughkeep.store`, `doughkeep.services` and `doughkeep.navigationRef`.
 */
export async function openApp(
  page,
  { scenario, route, params, backendUrl, now = '2027-01-08T19:30:00-05:00' },
) {
  const query = new URLSearchParams({ now, backend: backendUrl, menu: 'off', ...(scenario && { scenario }) });
  page.on('pageerror', (error) => expect.soft(error.stack).toBeNull());
  await page.goto(`/?${query}`);
  await page.waitForFunction(() => globalThis.doughkeep?.navigationRef.isReady());
  if (route) await navigateTo(page, route, params);
}

export function navigateTo(page, route, params) {
  return page.evaluate((target) => globalThis.doughkeep.navigationRef.navigate(...target), [route, params]);
}

/** Presses the control with this accessible `name`: the one in the topmost sheet when several match. */
export function pressControl(page, name, role = 'button') {
  return page.getByRole(role, { name, exact: true }).last().click();
}

export function enterText(page, label, text) {
  return page.getByRole('textbox', { name: label, exact: true }).fill(text);
}
