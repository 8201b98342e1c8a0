import { CURRENCIES, formatNumber, isSupportedCurrency, toMajorUnits } from '@doughkeep/core/money';
import { getRowFlag } from '@doughkeep/core/review';
import { useAppStore } from '@/context/StoreContext';

const DOUBT_ACTIONS = { acceptLabel: 'Looks right', editLabel: 'Fix it' };

const DOUBT_MESSAGES = {
  cut_off: 'Part of it was cut off.',
  sum_mismatch: 'The receipt’s lines don’t add up to this total.',
  ambiguous_date: 'We’re not sure about the date.',
  ambiguous_total: 'We’re not sure about the total.',
  possibly_merged: 'The file has no time for it, so it may be several orders in one.',
  ambiguous_fees: 'Its fees may include tax.',
  possibly_not_food: 'This may not be a food order.',
};

function describeForeignOrder(
  { total, foreign_amount: { currency, total: paidTotal } },
  profileCurrency,
  locale,
) {
  if (total === null || !isSupportedCurrency(currency) || paidTotal === null) {
    return {
      message: `Paid in ${currency ?? 'another currency'}. Not counted yet.`,
      editLabel: `Enter it in ${profileCurrency}`,
    };
  }
  const paidText = formatNumber(toMajorUnits(paidTotal, currency), locale, CURRENCIES[currency].exponent);
  return {
    message: `Converted from ${currency}\u00a0${paidText}. Not counted yet.`,
    acceptLabel: 'Count it',
    editLabel: 'Change',
  };
}

/**
 * Words the flag of a review row.
 *
 * @returns {{message: string|null, acceptLabel?: string, editLabel?: string}} A label is absent when its action
 *   does not apply.
 */
export function useFlagText(row) {
  const profileCurrency = useAppStore((state) => state.profile.currency);
  const locale = useAppStore((state) => state.locale);
  const flag = getRowFlag(row);
  switch (flag) {
    case null:
      return { message: null };
    case 'duplicate':
      return {
        message: row.addsDetails ? 'Merged into the same order' : 'Looks like a duplicate',
        acceptLabel: 'Count it',
      };
    case 'already_saved':
      return {
        message: row.addsDetails ? 'Adds details to a saved order' : 'Already in your orders',
        acceptLabel: 'Count it',
      };
    case 'cancelled':
      return { message: 'Canceled or refunded', acceptLabel: 'Count it' };
    case 'foreign_currency':
      return describeForeignOrder(row.order, profileCurrency, locale);
    case 'missing_total':
      return { message: 'No total shown. Not counted yet.', editLabel: 'Add the total' };
    case 'missing_date':
      return {
        message: 'We couldn’t see a date. It still counts.',
        editLabel: 'Add the date',
        acceptLabel: 'Leave blank',
      };
    case 'missing_restaurant':
      return {
        message: 'We couldn’t see the restaurant. It still counts.',
        editLabel: 'Add the name',
        acceptLabel: 'Leave blank',
      };
    case 'replaces_check_in':
      return { message: null, acceptLabel: 'Keep both', editLabel: 'Change' };
    default:
      return { message: DOUBT_MESSAGES[flag] ?? 'This one was hard to read.', ...DOUBT_ACTIONS };
  }
}
