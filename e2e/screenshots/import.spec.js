import { createFile, createUberLine, UBER_LINES } from '../../core/test/orderFiles/fixtures.js';
import { captureScreen, MOCK_BACKEND_URL } from '../support/captureScreen.js';
import {
  chooseOrderFiles,
  chooseScreenshots,
  LIST_SCREENSHOT,
  RECEIPT_SCREENSHOT,
} from '../support/importFiles.js';
import { pressControl } from '../support/openApp.js';

const NOT_ORDERS_RESPONSE = { json: { orders: [], failures: [{ image_index: 0, code: 'not_orders' }] } };
const BUSY_RESPONSE = {
  status: 503,
  headers: { 'Retry-After': '120' },
  json: { error: { code: 'reader_busy' } },
};
const OUTAGE_RESPONSE = { status: 503, json: { error: { code: 'reader_unavailable' } } };
const NO_RESPONSE = null;

function createOrdersResponse(...dates) {
  const order = {
    restaurant: 'Thai Basil',
    cuisine: 'Thai',
    total: 55_34,
    is_year_inferred: true,
    warnings: [],
  };
  const unknownFields = { time: null, food_amount: null, fees: null, tips: null };
  return { json: { orders: dates.map((date) => ({ ...order, ...unknownFields, date })), failures: [] } };
}

const RECENT_ORDERS_RESPONSE = createOrdersResponse('2027-01-03', '2026-12-21', '2026-11-26');
const OLDER_ORDERS_RESPONSE = createOrdersResponse('2026-10-30', '2026-09-25');

/** Picks one screenshot per response, waits for `expectedText`, and presses `controlNames` in turn. */
function captureImport(
  name,
  { responses, providerName = null, isOnline = true, expectedText, controlNames = [] },
) {
  captureScreen(name, {
    scenario: 'onboarded',
    route: 'Import',
    async setUp(page) {
      const remainingResponses = [...responses];
      await page.route(`${MOCK_BACKEND_URL}/reader`, (route) =>
        route.fulfill({ json: { provider_name: providerName } }),
      );
      await page.route(`${MOCK_BACKEND_URL}/extract`, async (route) => {
        const response = remainingResponses.shift();
        if (response) await route.fulfill(response);
      });
    },
    async prepare(page) {
      await page.evaluate((value) => globalThis.doughkeep.services.network.setOnline(value), isOnline);
      await chooseScreenshots(
        page,
        responses.map((_, index) => (index % 3 === 2 ? RECEIPT_SCREENSHOT : LIST_SCREENSHOT)),
      );
      await page.getByText(expectedText).last().waitFor();
      for (const controlName of controlNames) await pressControl(page, controlName);
    },
  });
}

captureScreen('import-guide', { scenario: 'onboarded', route: 'Import' });

captureScreen('import-resume', { scenario: 'import-review', route: 'Import' });

captureScreen('import-ai-off', { route: 'Import' });

captureScreen('import-ai-consent', {
  route: 'Import',
  prepare: (page) => pressControl(page, 'Turn on AI reading'),
});

captureImport('import-reading', {
  responses: [
    RECENT_ORDERS_RESPONSE,
    OLDER_ORDERS_RESPONSE,
    NOT_ORDERS_RESPONSE,
    ...Array(4).fill(NO_RESPONSE),
  ],
  expectedText: '3 of 7 done',
});

captureImport('import-offline', {
  responses: Array(3).fill(NO_RESPONSE),
  isOnline: false,
  expectedText: '0 of 3 done',
});

captureImport('import-busy', {
  responses: [RECENT_ORDERS_RESPONSE, BUSY_RESPONSE],
  expectedText: 'dinner rush',
});

captureImport('import-provider', {
  responses: [NO_RESPONSE],
  providerName: 'Example Vision',
  expectedText: 'Allow and read',
});

captureImport('import-failed', { responses: [NOT_ORDERS_RESPONSE], expectedText: 'No orders in sight' });

captureImport('import-partly-failed', {
  responses: [RECENT_ORDERS_RESPONSE, OUTAGE_RESPONSE, NOT_ORDERS_RESPONSE],
  expectedText: 'No orders in sight',
});

const READ_IMPORT = {
  responses: [RECENT_ORDERS_RESPONSE, OLDER_ORDERS_RESPONSE],
  expectedText: 'We assumed',
};

captureImport('import-review-with-failure', {
  responses: [RECENT_ORDERS_RESPONSE, NOT_ORDERS_RESPONSE],
  expectedText: 'No orders in sight',
  controlNames: ['Continue'],
});

captureImport('import-assumed-years', { ...READ_IMPORT, controlNames: [/We assumed/] });

captureImport('import-order-with-screenshot', { ...READ_IMPORT, controlNames: [/Jan 3/] });

captureImport('import-source-screenshot', { ...READ_IMPORT, controlNames: [/Jan 3/, 'See the screenshot'] });

captureScreen('import-file-uber-eats', { route: 'FileImport' });

captureScreen('import-file-doordash', {
  route: 'FileImport',
  prepare: (page) => pressControl(page, 'DoorDash', 'tab'),
});

captureScreen('import-file-refused', {
  route: 'FileImport',
  prepare: (page) =>
    chooseOrderFiles(page, [createFile(['Date,Payee'], 'bank_statement_december_2026_final_copy.csv')]),
});

captureScreen('import-file-bad-lines', {
  route: 'FileImport',
  prepare(page) {
    const lines = [
      ...UBER_LINES,
      createUberLine({ restaurant: 'Jade Wok', total: 'about 20' }),
      'Total,1046',
    ];
    return chooseOrderFiles(page, [createFile(lines, 'user_orders-0.csv')]);
  },
});
