import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { amountSchema, currencySchema } from '../../money/index.js';
import { orderSchema } from '../../orders/index.js';
import {
  createArchive,
  DOORDASH_LINES,
  parseFiles,
  parseLines,
  parseUberRows,
  UBER_DETAILS_LINES,
  UBER_LINES,
} from './fixtures.js';

const PARAMETERS = { seed: 1, numRuns: 500 };

const parsedOrderSchema = orderSchema
  .omit({ id: true, import_id: true, unedited_fields: true })
  .extend({ total: amountSchema.nullable(), currency: currencySchema });

const arbitraryText = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.string({ unit: fc.constantFrom(...'0123456789.,:;/-+eTZ" \n') }),
);

/** Asserts that the result holds something, and that no order has NaN or an invalid date. */
function assertValidResult({ orders, failures }) {
  assert.notEqual(orders.length + failures.length, 0);
  for (const order of orders) assert.ifError(parsedOrderSchema.safeParse(order).error);
}

test('arbitrary bytes, with or without a ZIP signature, give exactly one failure', () => {
  const prefixes = fc.constantFrom([], [0x50, 0x4b, 3, 4], [0x50, 0x4b, 5, 6]);
  const property = fc.property(prefixes, fc.uint8Array({ size: 'medium' }), (prefix, bytes) => {
    const { orders, failures } = parseFiles([{ name: 'file', bytes: Uint8Array.of(...prefix, ...bytes) }]);
    assert.deepEqual([orders.length, failures.length], [0, 1]);
  });
  fc.assert(property, PARAMETERS);
});

test('arbitrary text in any cells gives a valid result', () => {
  const fields = ['restaurant', 'orderedAt', 'status', 'total', 'currency'];
  const row = fc.record(Object.fromEntries(fields.map((field) => [field, arbitraryText])), {
    requiredKeys: [],
  });
  const property = fc.property(fc.array(row, { minLength: 1 }), (rows) =>
    assertValidResult(parseUberRows(rows)),
  );
  fc.assert(property, PARAMETERS);
});

test('arbitrary text spliced into an export gives a valid result', () => {
  const texts = [UBER_LINES, UBER_DETAILS_LINES, DOORDASH_LINES].map((lines) => lines.join('\n'));
  const property = fc.property(
    fc.constantFrom(...texts),
    fc.nat(420),
    arbitraryText,
    (text, index, insertedText) => {
      assertValidResult(parseLines([text.slice(0, index) + insertedText + text.slice(index + 1)]));
    },
  );
  fc.assert(property, PARAMETERS);
});

test('an archive with one changed byte gives the original orders or a failure', () => {
  const archive = createArchive({ 'orders.csv': DOORDASH_LINES });
  const expectedOrders = parseFiles([archive]).orders;
  const property = fc.property(fc.nat(archive.bytes.length - 1), fc.nat(255), (index, byte) => {
    const { orders, failures } = parseFiles([{ ...archive, bytes: archive.bytes.with(index, byte) }]);
    assert.deepEqual(orders, failures.length === 0 ? expectedOrders : []);
  });
  fc.assert(property, PARAMETERS);
});
