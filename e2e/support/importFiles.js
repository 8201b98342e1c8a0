import { join } from 'node:path';
import { pressControl } from './openApp.js';

const SCREENSHOT_DIRECTORY = join(import.meta.dirname, '../../backend/test/fixtures/screenshots');

/** Six completed orders for $350.91, and two cancelled ones. */
export const LIST_SCREENSHOT = join(SCREENSHOT_DIRECTORY, 'us_rows_light.jpg');

/** One order for $57.04. */
export const RECEIPT_SCREENSHOT = join(SCREENSHOT_DIRECTORY, 'us_receipt_light.jpg');

async function chooseFiles(page, buttonName, files) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressControl(page, buttonName);
  await (await fileChooser).setFiles(files);
}

export function chooseScreenshots(page, paths) {
  return chooseFiles(page, 'Choose up to 30 screenshots', paths);
}

/** `files` is `[{name, bytes}]`. */
export function chooseOrderFiles(page, files) {
  const payloads = files.map(({ name, bytes }) => ({
    name,
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(bytes),
  }));
  return chooseFiles(page, 'Choose a file', payloads);
}
