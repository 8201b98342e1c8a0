const CHARGE_KINDS = ['fee', 'tax', 'tip'];
const SUMMED_KINDS = [...CHARGE_KINDS, 'discount', 'otherCharge', null];

/** Tests for a charge that cannot be an item, as "Steak Tips" can. */
export function isCertainCharge({ kind, labelPhrase }) {
  return kind === 'fee' || (CHARGE_KINDS.includes(kind) && labelPhrase.freeWordCount === 0);
}

function findChargeStart(entries) {
  const chargeIndex = entries.findIndex(isCertainCharge);
  const leadingEntries = chargeIndex === -1 ? entries : entries.slice(0, chargeIndex);
  const subtotal =
    leadingEntries.findLast(({ kind }) => kind === 'subtotal') ??
    entries.find(({ kind }) => kind === 'subtotal');
  if (subtotal) return { subtotal, startIndex: entries.indexOf(subtotal) + 1 };
  return { subtotal, startIndex: leadingEntries.findLastIndex(({ kind }) => kind !== 'discount') + 1 };
}

/** Includes "Food", but not a header such as "2 items · $24.00" or a total beside a status. */
function isItem({ kind, labelPhrase, valuePhrase }) {
  if (!labelPhrase) return false;
  if (labelPhrase.freeWordCount > 0) return kind === null || kind === 'tip';
  return kind === null && !labelPhrase.status && labelPhrase.left !== valuePhrase.left;
}

/** Below the charges, the total may be a payment, or have an unknown label or none. */
function isPossibleTotal({ kind }, isBelowCharges) {
  return kind === 'total' || (isBelowCharges && (kind === null || kind === 'paymentMethod'));
}

/**
 * Divides a bill into its items, its subtotal and its possible totals. Each total comes with the charges
 * that it must cover: those above it, or all of them when it is printed above the items.
 *
 * @param {import('./readEntries.js').Entry[]} entries
 */
export function splitBill(entries) {
  const { subtotal, startIndex } = findChargeStart(entries);
  const listCharges = (endIndex) =>
    entries
      .slice(startIndex, endIndex)
      .filter(({ kind, labelPhrase }) => labelPhrase && SUMMED_KINDS.includes(kind));
  const closingIndex = entries.findIndex(
    ({ kind }, index) => index >= startIndex && ['paymentMethod', 'total'].includes(kind),
  );
  const charges = listCharges(closingIndex === -1 ? entries.length : closingIndex);

  const totals = entries.flatMap((entry, index) =>
    isPossibleTotal(entry, index > startIndex)
      ? [{ total: entry, charges: index < startIndex ? charges : listCharges(index) }]
      : [],
  );
  return { items: entries.slice(0, startIndex).filter(isItem), subtotal, charges, totals };
}
