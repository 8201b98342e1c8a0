import { z } from 'zod';
import { CURRENCY_CODES } from './currencies.js';
import { parseAmount } from './parseAmount.js';

export const currencySchema = z.enum(CURRENCY_CODES);

/** A stored amount in minor units. */
export const amountSchema = z.int().nonnegative();

/** A form field whose text becomes minor units of `currency`, or null when it is left empty. */
export function createOptionalAmountField(currency) {
  return z.string().transform((text, context) => {
    if (text.trim() === '') return null;
    const amount = parseAmount(text, currency);
    if (amount !== null && amount >= 0) return amount;
    context.addIssue({ code: 'custom', message: 'That doesn’t look like an amount.' });
    return z.NEVER;
  });
}

/** A form field whose text becomes a positive amount in minor units of `currency`. */
export function createAmountField(currency) {
  return createOptionalAmountField(currency).pipe(
    z.number('Enter an amount.').positive('Enter an amount above zero.'),
  );
}
