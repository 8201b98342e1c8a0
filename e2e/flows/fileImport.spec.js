import { expect, test } from '@playwright/test';
import {
  createArchive,
  createFile,
  DOORDASH_LINES,
  UBER_DETAILS_LINES,
  UBER_NAMES_LINES,
} from '../../core/test/orderFiles/fixtures.js';
import { chooseOrderFiles } from '../support/importFiles.js';
import { navigateTo, openApp, pressControl } from '../support/openApp.js';

const BACKEND_URL = '/unused-backend';

const EXPORT_FILES = [
  createArchive({
    'Uber Data/Eats/eats_order_details.csv': UBER_DETAILS_LINES,
    'Uber Data/Eats/eats_restaurant_names.csv': UBER_NAMES_LINES,
  }),
  createFile(DOORDASH_LINES, 'consumer_order_details.csv'),
];

async function importExportFiles(page) {
  await openApp(page, { backendUrl: BACKEND_URL, route: 'Import' });
  await pressControl(page, /Import a history file/);
  await chooseOrderFiles(page, EXPORT_FILES);
  await pressControl(page, 'Confirm 4 orders');
}

test('a ZIP and a CSV export are totalled without AI consent or a backend request', async ({ page }) => {
  const requestUrls = [];
  page.on('request', (request) => requestUrls.push(request.url()));

  await importExportFiles(page);

  await expect(page.getByRole('heading', { name: /You’ve spent \$57 4 orders/ })).toBeVisible();
  expect(requestUrls.filter((url) => url.includes(BACKEND_URL))).toEqual([]);
});

test('importing the same exports again finds only duplicates', async ({ page }) => {
  await importExportFiles(page);

  await navigateTo(page, 'FileImport');
  await chooseOrderFiles(page, EXPORT_FILES);

  await expect(page.getByText('4 duplicates left out')).toBeVisible();
});
