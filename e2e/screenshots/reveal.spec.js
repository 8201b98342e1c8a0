import { expect } from '@playwright/test';
import { captureScreen } from '../support/captureScreen.js';
import { callAction } from '../support/controlPhone.js';
import { enterText, pressControl } from '../support/openApp.js';

const NEXT_BUTTON_PATTERN = /^(Where did it go|What could it have bought|Show my habits|Meet my character)/;
const CUISINES = ['Pizza', 'Thai', 'Korean', 'Mexican', 'Indian', 'Burgers', 'Italian', 'Seafood'];

/** For each character that needs orders, an order field and the values that it cycles through. */
const ORDER_CHARACTERS = {
  pup: ['restaurant', ['Golden Wok', 'Golden Wok', 'Taco Verde']],
  peacock: ['fees', [7_50]],
  panda: ['cuisine', ['Thai', 'Thai', 'Pizza']],
  sloth: ['date', ['2026-08-01', '2026-12-04', '2026-12-06', '2026-12-07']],
  octopus: ['cuisine', CUISINES],
};

const ESTIMATE_CHARACTERS = {
  bee: { orders_per_week: 5, avg_order: 20_00, years: 2 },
  bear: { orders_per_week: 2, avg_order: 60_00, years: 1 },
  turtle: { orders_per_week: 2, avg_order: 20_00, years: 8 },
  hedgehog: { orders_per_week: 0.5, avg_order: 20_00, years: 2 },
  otter: { orders_per_week: 3, avg_order: 30_00, years: 2 },
};

/** Captures the Reveal at `pageNumber`, counted from 1, and then runs the optional `prepare`. */
function captureRevealPage(name, { scenario, pageNumber, prepare }) {
  captureScreen(name, {
    scenario,
    route: 'Reveal',
    async prepare(page) {
      for (let nextPageNumber = 2; nextPageNumber <= pageNumber; nextPageNumber += 1) {
        await page.getByRole('button', { name: NEXT_BUTTON_PATTERN }).click();
        await expect(page.getByRole('img', { name: `Page ${nextPageNumber} of` })).toBeVisible();
      }
      await prepare?.(page);
    },
  });
}

async function enterEstimate(page, [ordersPerWeek, averageOrder, years]) {
  await enterText(page, 'Orders a week', ordersPerWeek);
  await enterText(page, 'Average order', averageOrder);
  await enterText(page, 'Years ordering', years);
}

captureScreen('reveal-estimate-empty', { route: 'Estimate' });

captureScreen('reveal-estimate-filled', {
  route: 'Estimate',
  prepare: (page) => enterEstimate(page, ['3', '30', '2']),
});

captureScreen('reveal-estimate-errors', {
  route: 'Estimate',
  async prepare(page) {
    await enterEstimate(page, ['300', '5000', 'two']);
    await pressControl(page, 'Reveal my total');
  },
});

captureScreen('reveal-estimate-daily-spend', { scenario: 'short-history', route: 'Estimate' });

captureScreen('reveal-estimate-beside-orders', {
  scenario: 'large-spending',
  route: 'Estimate',
  prepare: (page) => enterEstimate(page, ['7', '450.000', '2,5']),
});

captureScreen('reveal-estimate-discard', {
  route: 'Estimate',
  async prepare(page) {
    await enterText(page, 'Orders a week', '3');
    await pressControl(page, 'Back');
  },
});

captureScreen('reveal-empty', { scenario: 'onboarded', route: 'Reveal' });
captureScreen('reveal-whole-history', { scenario: 'short-history', route: 'WholeHistory' });

captureRevealPage('reveal-total-orders', { scenario: 'history', pageNumber: 1 });
captureRevealPage('reveal-total-estimate', { scenario: 'estimate', pageNumber: 1 });
captureRevealPage('reveal-total-high-guess', { scenario: 'totals-only', pageNumber: 1 });
captureRevealPage('reveal-total-large', { scenario: 'large-spending', pageNumber: 1 });
captureRevealPage('reveal-total-logged-without-guess', {
  scenario: 'estimate-and-order',
  pageNumber: 1,
  prepare: (page) => callAction(page, 'updateProfile', { guess_amount: null }),
});

captureRevealPage('reveal-fees-known', { scenario: 'itemized-history', pageNumber: 2 });
captureRevealPage('reveal-fees-partly-known', { scenario: 'large-spending', pageNumber: 2 });
captureRevealPage('reveal-fees-unknown', { scenario: 'estimate', pageNumber: 2 });

captureRevealPage('reveal-equivalents-typical', { scenario: 'history', pageNumber: 3 });
captureRevealPage('reveal-equivalents-small', { scenario: 'totals-only', pageNumber: 3 });
captureRevealPage('reveal-equivalents-large', { scenario: 'large-spending', pageNumber: 3 });

captureRevealPage('reveal-insights-typical', { scenario: 'history', pageNumber: 4 });
captureRevealPage('reveal-insights-large', { scenario: 'large-spending', pageNumber: 4 });

captureRevealPage('reveal-character-owl', { scenario: 'history', pageNumber: 5 });
captureRevealPage('reveal-character-with-total', {
  scenario: 'large-spending',
  pageNumber: 5,
  prepare: (page) => pressControl(page, 'Show my total on the card', 'switch'),
});

for (const [animal, fieldValues] of Object.entries(ORDER_CHARACTERS)) {
  captureRevealPage(`reveal-character-${animal}`, {
    scenario: 'itemized-history',
    pageNumber: 5,
    prepare: (page) =>
      page.evaluate(([field, values]) => {
        const changeOrder = (order, index) => ({
          ...order,
          time: '21:40',
          [field]: values[index % values.length],
        });
        globalThis.doughkeep.store.setState(({ orders }) => ({ orders: orders.map(changeOrder) }));
      }, fieldValues),
  });
}

for (const [animal, estimate] of Object.entries(ESTIMATE_CHARACTERS)) {
  captureRevealPage(`reveal-character-${animal}`, {
    scenario: 'estimate',
    pageNumber: 4,
    prepare: (page) => callAction(page, 'saveEstimate', estimate),
  });
}
