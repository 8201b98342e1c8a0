import { expect, test } from '@playwright/test';
import axe from 'axe-core';
import { join } from 'node:path';
import { openApp } from './openApp.js';

const OUTPUT_DIRECTORY = join(import.meta.dirname, '../../screenshots');
const LAYOUT_DELAY_MS = 250;
const LARGE_PHONE = { width: 390, height: 844, insets: { top: 47, bottom: 34 } };
const SMALL_PHONE = { width: 320, height: 568, insets: { top: 20, bottom: 0 } };
const VARIANTS = [
  { ...LARGE_PHONE, colorScheme: 'light' },
  { ...LARGE_PHONE, colorScheme: 'dark' },
  { ...SMALL_PHONE, colorScheme: 'dark' },
  { ...SMALL_PHONE, colorScheme: 'light' },
];

/** The preview's backend address during screenshots. Answer its requests with `page.route`. */
export const MOCK_BACKEND_URL = '/mock-backend';

async function findSeriousViolations(page) {
  // A phone scrolls by touch and by screen reader gesture, so scroll views need no keyboard focus.
  const options = {
    resultTypes: ['violations'],
    rules: { 'scrollable-region-focusable': { enabled: false } },
  };
  const { violations } = await page.evaluate((runOptions) => globalThis.axe.run(runOptions), options);
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.failureSummary} ${node.html}`));
}

function measureOverflowHeight(page) {
  return page.evaluate(() => {
    const scrollViews = [...document.querySelectorAll('div')].filter(
      (element) => getComputedStyle(element).overflowY === 'auto' && !element.closest('[aria-hidden=true]'),
    );
    return Math.max(0, ...scrollViews.map((view) => view.scrollHeight - view.clientHeight));
  });
}

async function captureVariant(page, fileName, { colorScheme, width, height, insets }) {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
  await page.emulateMedia({ colorScheme });
  await page.setViewportSize({ width, height });
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  await page.screenshot({ path: join(OUTPUT_DIRECTORY, `${fileName}.png`) });
}

/**
 * Declares a test that opens the app, runs `prepare(page)`, and saves the screen in each of VARIANTS
 * and at its full scroll height. `setUp(page)` runs before the app opens. The test fails on an uncaught
 * error or a serious axe finding. The remaining options go to openApp.
 */
export function captureScreen(name, { setUp, prepare, ...launchOptions }) {
  test(name, async ({ page }) => {
    await page.route(`${MOCK_BACKEND_URL}/**`, (route) => route.abort());
    await setUp?.(page);
    await openApp(page, { backendUrl: MOCK_BACKEND_URL, ...launchOptions });
    await prepare?.(page);
    await page.evaluate(axe.source);
    await page.waitForTimeout(LAYOUT_DELAY_MS);

    const [defaultVariant] = VARIANTS;
    const overflowHeight = Math.min(await measureOverflowHeight(page), defaultVariant.height);
    for (const variant of VARIANTS) {
      await captureVariant(page, `${name}.${variant.width}-${variant.colorScheme}`, variant);
      if (variant.width === defaultVariant.width) expect.soft(await findSeriousViolations(page)).toEqual([]);
    }
    if (overflowHeight > 0) {
      await captureVariant(page, `${name}.tall`, {
        ...defaultVariant,
        height: defaultVariant.height + overflowHeight,
      });
    }
  });
}
