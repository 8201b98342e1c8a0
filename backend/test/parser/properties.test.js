import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { dateSchema, timeSchema } from '@doughkeep/core/dates';
import { amountSchema, CURRENCY_CODES, currencySchema } from '@doughkeep/core/money';
import * as fc from 'fast-check';
import { z } from 'zod';
import { parseScreenshot } from '../../readers/parser/index.js';
import { parseScreenText, US_CONTEXT } from './parseScreenText.js';

const PROPERTY_OPTIONS = { seed: 20270108, numRuns: 400 };

const orderSchema = z.object({
  restaurant: z.string().min(1).nullable(),
  date: dateSchema.nullable(),
  time: timeSchema.nullable(),
  currency: currencySchema,
  total: amountSchema.nullable(),
  food_amount: amountSchema.nullable(),
  fees: amountSchema.nullable(),
  tips: amountSchema.nullable(),
});

const TOKENS =
  `Orders|*Taco Loco|*Blue Door|Total|Subtotal|Delivery fee|Tip|Discount|Refunded|Delivered|Cancelled|Free|from|2 items|$12.50|-$40.00|£O.99|QAR 5.00|1.355,90 €|450|99999999999999|Dec 9|Feb 29|March 2026|31/12/26|Today|7:42 PM|·`.split(
    '|',
  );
const token = fc.oneof(
  { arbitrary: fc.constantFrom(...TOKENS), weight: 6 },
  { arbitrary: fc.string({ unit: 'binary' }), weight: 1 },
);

function joinArbitrary(arbitrary, separator, maxLength) {
  return fc.array(arbitrary, { maxLength, size: 'max' }).map((parts) => parts.join(separator));
}

function assertValidResult({ orders, failureCode }) {
  z.array(orderSchema).parse(orders);
  assert.equal(failureCode === null, orders.length > 0);
}

describe('parseScreenshot properties', () => {
  test('arbitrary lines give valid orders or a failure code', () => {
    const screen = joinArbitrary(joinArbitrary(token, '    ', 3), '\n', 14);
    const property = fc.property(screen, fc.constantFrom(...CURRENCY_CODES), (screenText, currency) => {
      assertValidResult(parseScreenText(screenText, { currency }));
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('overlapping and empty text boxes give valid orders or a failure code', () => {
    const fraction = fc.nat(10).map((value) => value / 10);
    const textBox = fc
      .record({
        text: joinArbitrary(token, ' ', 3),
        left: fc.nat(900),
        top: fc.nat(500),
        size: fc.nat(60),
        strokeWidth: fc.nat(6),
        contrast: fraction,
        confidence: fraction,
        isCutOff: fc.boolean(),
      })
      .map(({ size, ...box }) => ({ ...box, right: box.left + size * 5, bottom: box.top + size }));
    const property = fc.property(fc.array(textBox, { maxLength: 25, size: 'max' }), (textBoxes) => {
      assertValidResult(parseScreenshot({ width: 1080, height: 2340, textBoxes }, US_CONTEXT));
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('a long run of one token terminates', () => {
    for (const text of ['1', '1,', '1.000', 'l', '$', 'a ', '(', '·', 'total ']) {
      assertValidResult(parseScreenText(text.repeat(20_000)));
    }
  });
});
