import { inferCuisine } from '@doughkeep/core/cuisines';
import { resolveDates } from '@doughkeep/core/dateText';
import { convertAmount, isSupportedCurrency } from '@doughkeep/core/money';

/**
 * An order as it was read, before its date is resolved. A value that the image does not show is null.
 *
 * @typedef {object} Draft
 * @property {string|null} restaurant
 * @property {string[]} itemNames
 * @property {object|null} printedDate A result of findDate.
 * @property {string|null} time
 * @property {string|null} currency
 * @property {number|null} total
 * @property {number|null} foodAmount
 * @property {number|null} fees
 * @property {number|null} tips
 * @property {boolean} isCancelled
 * @property {string[]} warnings
 */

// In US cents. A total outside this range has more likely lost or gained a separator.
const MIN_PLAUSIBLE_TOTAL = 30;
const MAX_PLAUSIBLE_TOTAL = 50_000;

function isImplausibleTotal(total, currency) {
  const usdTotal = convertAmount(total, currency, 'USD');
  return usdTotal < MIN_PLAUSIBLE_TOTAL || usdTotal > MAX_PLAUSIBLE_TOTAL;
}

/** Amounts in a currency without an exchange rate are unknown, so that they never count at face value. */
function buildAmounts(draft, profileCurrency) {
  const currency = draft.currency ?? profileCurrency;
  const isSupported = isSupportedCurrency(currency);
  const keepAmount = (amount) => (isSupported && amount >= 0 ? amount : null);
  return {
    currency: isSupported ? currency : profileCurrency,
    total: keepAmount(draft.total),
    food_amount: keepAmount(draft.foodAmount),
    fees: keepAmount(draft.fees),
    tips: keepAmount(draft.tips),
  };
}

function buildOrder(draft, { date, isYearInferred, isAmbiguous }, profileCurrency) {
  const amounts = buildAmounts(draft, profileCurrency);
  const restaurant = draft.restaurant || null;
  const conditions = {
    missing_restaurant: restaurant === null,
    missing_date: date === null,
    missing_total: amounts.total === null,
    ambiguous_date: isAmbiguous,
    ambiguous_total:
      amounts.total !== null && !draft.isCancelled && isImplausibleTotal(amounts.total, amounts.currency),
    foreign_currency: draft.currency !== null && draft.currency !== profileCurrency,
  };
  const warnings = Object.keys(conditions).filter((code) => conditions[code]);
  return {
    restaurant,
    cuisine: inferCuisine(restaurant, draft.itemNames),
    date,
    time: draft.time,
    is_year_inferred: isYearInferred,
    ...amounts,
    status: draft.isCancelled ? 'cancelled' : 'completed',
    warnings: [...new Set([...draft.warnings, ...warnings])],
  };
}

/**
 * Turns the drafts of one image, from top to bottom, into extracted orders.
 *
 * @param {Draft[]} drafts
 * @param {{currency: string, locale: string, referenceDate: string}} context
 */
export function buildOrders(drafts, context) {
  // One misread date would shift the year of every date below it, so doubtful drafts do not affect others.
  const isTrusted = ({ restaurant, warnings }) => restaurant && warnings.length === 0;
  const allDates = resolveDates(
    drafts.map(({ printedDate }) => printedDate),
    context,
  );
  const trustedDates = resolveDates(
    drafts.map((draft) => (isTrusted(draft) ? draft.printedDate : null)),
    context,
  );
  return drafts.map((draft, index) =>
    buildOrder(draft, (isTrusted(draft) ? trustedDates : allDates)[index], context.currency),
  );
}
