import { sumAmounts, toMinorUnits } from '@doughkeep/core/money';
import { isPricedInWholeUnits } from '../text/findPrices.js';
import { findReadingWarnings } from '../text/findReadingWarnings.js';
import { hasTerm } from '../vocabulary/index.js';
import { readEntries } from './readEntries.js';
import { splitBill } from './splitBill.js';

// In minor units. Each line of a bill is rounded by itself.
const SUM_TOLERANCE = 1;
// A line with more prices is a row of a tax table, whose last column includes tax.
const MAX_LINE_PRICE_COUNT = 3;

function sumLines(foodAmount, charges) {
  return (
    foodAmount +
    sumAmounts(charges.map(({ kind, amount }) => (kind === 'discount' ? -Math.abs(amount) : amount)))
  );
}

function getAmountBeforeTax({ prices, amount }) {
  return prices.length > MAX_LINE_PRICE_COUNT ? prices[0].amount : amount;
}

function sumKind(charges, kind) {
  const entries = charges.filter((charge) => charge.kind === kind && charge.amount >= 0);
  return entries.length > 0 ? sumAmounts(entries.map(getAmountBeforeTax)) : null;
}

/** A total may be rounded to whole units without a line for the rounding. */
function getTolerance({ amount, prices }) {
  const currency = prices.at(-1)?.currency;
  if (!isPricedInWholeUnits(currency)) return SUM_TOLERANCE;
  const unit = toMinorUnits(1, currency);
  return amount % unit === 0 ? Math.max(SUM_TOLERANCE, unit - 1) : SUM_TOLERANCE;
}

/** A tax line may be included in the prices above it, so the sum may match with or without it. */
function matchesSum({ total, charges }, foodAmount) {
  const sum = sumLines(foodAmount, charges);
  const sums = [sum, sum - (sumKind(charges, 'tax') ?? 0)];
  return sums.some((amount) => Math.abs(amount - total.amount) <= getTolerance(total));
}

/** Tests for an unknown charge, or for one that starts with tax and goes on to fees. */
function isAmbiguousFee({ kind, amount, labelPhrase: { label } }) {
  if (amount <= 0) return false;
  const parts = label.split(/&|\+|,| and /i);
  return (
    kind === null || (kind === 'fee' && parts.some((part) => hasTerm(part, 'tax') && !hasTerm(part, 'fee')))
  );
}

/** Tests for a refund, or for a tip or a credit below the total, which may change what was charged. */
function hasLateAdjustment(entries, { total, charges }) {
  const laterEntries = entries.slice(entries.indexOf(charges.at(-1) ?? total) + 1);
  return laterEntries.some(
    ({ kind, amount, labelPhrase }) =>
      amount !== 0 &&
      Math.abs(amount) !== total.amount &&
      (kind === 'refund' || (['tip', 'discount', 'total'].includes(kind) && labelPhrase.freeWordCount === 0)),
  );
}

function findTotalWarnings(entries, selection, foodAmount) {
  const { total, charges } = selection;
  const warnings = hasLateAdjustment(entries, selection) ? ['ambiguous_total'] : [];
  // A matching sum confirms every digit, however poorly it was recognized.
  if (foodAmount !== null && matchesSum(selection, foodAmount)) return warnings;
  if (foodAmount !== null) warnings.push('sum_mismatch');
  else if (charges.length > 0) warnings.push('cut_off');
  return [...warnings, ...findReadingWarnings([total.valuePhrase])];
}

/** Prefers a total that matches the sum, and among those a labeled one. */
function selectTotal(totals, foodAmount) {
  const isLabeled = ({ total }) => total.kind === 'total';
  const matchingTotals = totals.filter(
    (candidate) => foodAmount !== null && matchesSum(candidate, foodAmount),
  );
  return (
    matchingTotals.findLast(isLabeled) ??
    matchingTotals[0] ??
    totals.findLast(isLabeled) ??
    totals.find(({ total }) => total.kind === 'paymentMethod' || total.amount >= foodAmount)
  );
}

/** The second amount is that of a group order, which prints a sum for each person besides the items. */
function listFoodAmounts({ subtotal, items, charges }, entries) {
  if (subtotal) return [subtotal.amount, sumKind(entries, 'subtotal')];
  // Without a subtotal or a charge, the visible items may be only some of the order.
  if (items.length === 0 || charges.length === 0) return [];
  const itemSum = sumAmounts(items.map(({ amount }) => amount));
  return [itemSum, Math.round(itemSum / 2)];
}

function findFoodAmount(bill, entries) {
  const amounts = listFoodAmounts(bill, entries);
  const matchesTotal = (amount) => bill.totals.some((candidate) => matchesSum(candidate, amount));
  return amounts.find(matchesTotal) ?? amounts[0] ?? null;
}

/**
 * Reads the amounts of one order, and checks its total against the sum of its lines. When the total is
 * off screen, that sum stands in for it with a warning.
 */
export function readBill(lines) {
  const entries = readEntries(lines);
  const bill = splitBill(entries);
  const foodAmount = findFoodAmount(bill, entries);
  const selection = selectTotal(bill.totals, foodAmount);
  const { charges } = selection ?? bill;
  const lineSum = bill.subtotal ? sumLines(foodAmount, charges) : null;
  // The total comes last, so that its marker wins.
  const prices = [...entries, selection?.total].flatMap((entry) => entry?.prices ?? []);

  const warnings = selection ? findTotalWarnings(entries, selection, foodAmount) : [];
  if (!selection && lineSum !== null) warnings.push('ambiguous_total');
  if (charges.some(isAmbiguousFee)) warnings.push('ambiguous_fees');
  return {
    itemNames: bill.items.map(({ labelPhrase }) => labelPhrase.label),
    currency: prices.findLast(({ hasMarker }) => hasMarker)?.currency ?? null,
    total: selection ? Math.abs(selection.total.amount) : lineSum,
    foodAmount,
    fees: sumKind(charges, 'fee'),
    tips: sumKind(charges, 'tip'),
    warnings,
  };
}
