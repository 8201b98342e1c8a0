import { findTerm, hasTerm } from '../vocabulary/index.js';

/** The first kind with a term in the label wins: "Delivery Discount" is a discount, "Fee with GST" a fee. */
const KIND_PRECEDENCE = [
  'otherCharge',
  'refund',
  'subtotal',
  'paymentMethod',
  'discount',
  'promotion',
  'tip',
  'taxOnFee',
  'fee',
  'tax',
];

/** Drops remarks that name other charges: "Total (incl. VAT)", "Total including fees". */
function removeRemarks(label) {
  const text = label.replace(/\([^)]*\)?/g, '');
  return text.slice(0, findTerm(text, 'included')?.start);
}

/**
 * Says what the amount beside a phrase is.
 *
 * @returns {'total'|'subtotal'|'fee'|'tax'|'tip'|'discount'|'otherCharge'|'refund'|'paymentMethod'|
 *   'promotion'|'remark'|null} Null for any other text, such as an item.
 */
export function classifyLabel({ label, freeWordCount }) {
  const text = removeRemarks(label);
  const kind = KIND_PRECEDENCE.find((candidate) => hasTerm(text, candidate));
  if (kind) return kind === 'taxOnFee' ? 'tax' : kind;

  // These terms are common in names ("Total Wings", "Bag of Chips"), so free words rule them out.
  if (freeWordCount === 0 || text !== label) {
    if (hasTerm(text, 'total')) return 'total';
    if (hasTerm(text, 'feeSubject')) return 'fee';
  }
  return hasTerm(label, 'included') && !/\p{L}/u.test(text) ? 'remark' : null;
}
