import { strToU8, zipSync } from 'fflate';
import { parseOrderFiles } from '../../orderFiles/index.js';

const DEFAULT_OPTIONS = { currency: 'USD', locale: 'en-US', timeZone: 'America/New_York' };

export const UBER_HEADER =
  'Restaurant_Name,Request_Time_Local,Final_Delivery_Time_Local,Order_Status,Item_Name,Item_Price,Order_Price,Currency';

export const UBER_LINES = [
  UBER_HEADER,
  'Lantern Pizza,2026-03-14T23:41:05.000Z,2026-03-15T00:10:40.000Z,completed,"Margherita, 12""",14.0,27.8,USD',
  'Lantern Pizza,2026-03-14T23:41:05.000Z,2026-03-15T00:10:40.000Z,completed,Garlic knots,5.5,27.8,USD',
  'Chez Zoé,2026-02-03T12:05:59.000Z,,completed,Salmon sushi platter,950.0,1019.05,USD',
];

export const UBER_DETAILS_LINES = [
  'Territory,Restaurant ID,Order ID,Order Time,Order Status,Item Name,Item Price,Order Price,Currency',
  '7,r-1,o-1,2021-01-01 02:30:00 +0000 UTC,completed,"Noodles\nextra hot",9.5,21.4,USD',
  '7,r-1,o-1,2021-01-01 02:30:00 +0000 UTC,completed,Rice,3,21.4,USD',
  '7,r-2,o-2,2021-07-01 02:30:00 +0000 UTC,completed,Burrito,8,12,USD',
];

export const UBER_NAMES_LINES = [
  'City,Restaurant ID,Restaurant Name,Order Time',
  'Boston,r-1,Jade Wok,2021-01-01 02:01:00',
  'Boston,r-2,Taco Norte,2021-07-01 02:02:00',
];

export const DOORDASH_LINES = [
  'ITEM,STORE_NAME,UNIT_PRICE,QUANTITY,SUBTOTAL,CREATED_AT,DELIVERY_TIME,DELIVERY_ADDRESS',
  'Double,Harbor Burgers,7.25,2,14.5,2026-06-20 01:15:09.120000000,2026-06-20 01:50:00.500000000,"4 Elm St, Boston"',
  'Fries,Harbor Burgers,3.1,1,3.1,2026-06-20 01:15:44.870000000,2026-06-20 01:50:00.500000000,"4 Elm St, Boston"',
  'Single,Harbor Burgers,6,1,6,2026-05-02 16:00:00.000000000,2026-05-02 16:31:12.000000000,"4 Elm St, Boston"',
];

/** Builds a row under UBER_HEADER. */
export function createUberLine({
  restaurant = 'Lantern Pizza',
  orderedAt = '2026-03-14T23:41:05.000Z',
  status = 'completed',
  total = '27.80',
  currency = 'USD',
} = {}) {
  return `"${restaurant}","${orderedAt}",,${status},Margherita,14,"${total}",${currency}`;
}

export function createFile(lines, name = 'orders.csv') {
  return { name, bytes: strToU8(lines.join('\n')) };
}

export function createArchive(linesByPath, zipOptions = {}) {
  const entries = Object.entries(linesByPath).map(([path, lines]) => [path, createFile(lines).bytes]);
  return {
    name: 'export.zip',
    bytes: zipSync(Object.fromEntries(entries), { mtime: '2026-06-21', ...zipOptions }),
  };
}

export function parseFiles(files, options = {}) {
  return parseOrderFiles(files, { ...DEFAULT_OPTIONS, ...options });
}

export function parseLines(lines, options) {
  return parseFiles([createFile(lines)], options);
}

/** Parses an Uber Eats file with a row for each object of createUberLine fields. */
export function parseUberRows(rows, options) {
  return parseLines([UBER_HEADER, ...rows.map(createUberLine)], options);
}

/** Returns the values of `fields` for each record. */
export function selectFields(records, ...fields) {
  return records.map((record) => fields.map((field) => record[field]));
}
