import { MAX_ORDER_FILE_BYTES } from '@doughkeep/core/orderFiles';

const MAX_FILE_MEGABYTES = Math.round(MAX_ORDER_FILE_BYTES / 2 ** 20);

const DESCRIBERS = {
  file_too_large: () =>
    `It’s over ${MAX_FILE_MEGABYTES} MB. If it’s a ZIP, open it and choose only the orders file.`,
  not_loaded: () => 'We couldn’t open it. Save it to this phone and choose it again.',
  empty_file: () => 'It’s empty. Try downloading it again.',
  unknown_format: () => 'It doesn’t look like a history from Uber Eats, DoorDash or Doughkeep.',
  spreadsheet_file: () => 'It’s a spreadsheet. Save it as CSV, or choose the original download.',
  corrupt_archive: () => 'It’s damaged. Try downloading it again.',
  encrypted_archive: () => 'It has a password. Open it first, then choose the orders file inside.',
  no_orders: () => 'There are no orders in it.',
  missing_column: ({ column }) => `Its “${column}” column is missing. Choose the original download.`,
  missing_order_details: () =>
    'It only has restaurant names. Choose it together with eats_order_details.csv.',
  invalid_row: ({ value }) => `“${value}” isn’t a whole order, so we skipped it.`,
  invalid_amount: ({ value }) => `“${value}” isn’t an amount. You can fill it in on the next screen.`,
  invalid_date: ({ value }) => `“${value}” isn’t a date or time. You can fill it in on the next screen.`,
  unsupported_currency: ({ value }) =>
    `We have no exchange rate for ${value}. You can enter the amount on the next screen.`,
  unknown_status: ({ value }) => `It’s marked “${value}”, so it’s left out unless you count it.`,
};

/** Explains a failure of parseOrderFiles as `{title, subtitle}`. */
export function describeFileFailure(failure) {
  const fileName = failure.file_name.split('/').at(-1);
  return {
    title: failure.line_number === null ? fileName : `Line ${failure.line_number} of ${fileName}`,
    subtitle: DESCRIBERS[failure.code](failure),
  };
}
