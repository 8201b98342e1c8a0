import { groupByKey } from '../collections/index.js';
import { listNearbyDates, MATCH_RULES } from './matchRules.js';
import { createSignature, listSignatures } from './orderSignatures.js';

/** Bounds the comparisons per order, so that thousands of rows with one key still take linear time. */
const MAX_CANDIDATE_COUNT = 20;

/** Omits the unedited orders that no rule can match, since creating signatures takes most of the time. */
function selectComparableOrders(knownOrders, drafts) {
  const ids = new Set(drafts.map((draft) => draft.exported_id));
  const dates = new Set(drafts.flatMap((draft) => listNearbyDates(draft.date)));
  const totals = new Set(drafts.map((draft) => draft.total));
  return knownOrders.filter(
    (order) =>
      order.unedited_fields !== null ||
      dates.has(order.date) ||
      totals.has(order.total) ||
      ids.has(order.exported_id ?? order.id),
  );
}

/** Returns the draft that one rule pairs with each known order. No draft occurs twice. */
function pairByRule(draftSignatures, knownSignatures, { getKey, isMatch, spansMidnight }) {
  // Reversed, so that the earliest draft of a key is removed from the end of its array.
  const candidatesByKey = groupByKey([...draftSignatures].reverse(), getKey);
  const draftsByKnownOrder = new Map();
  if (candidatesByKey.size === 0) return draftsByKnownOrder;

  for (const known of knownSignatures) {
    const keys = spansMidnight
      ? listNearbyDates(known.date).map((date) => getKey({ ...known, date }))
      : [getKey(known)];
    for (const key of keys) {
      const candidates = candidatesByKey.get(key);
      const match = candidates?.slice(-MAX_CANDIDATE_COUNT).findLast((draft) => isMatch(draft, known));
      if (!match || draftsByKnownOrder.has(known.order)) continue;
      candidates.splice(candidates.lastIndexOf(match), 1);
      draftsByKnownOrder.set(known.order, match.order);
    }
  }
  return draftsByKnownOrder;
}

/**
 * Pairs the drafts of one document one-to-one with the orders known from elsewhere. Two equal drafts
 * therefore need two known orders to both be duplicates.
 *
 * @param {object[]} knownOrders Stored orders, and draft orders of other documents.
 * @returns {Map<string, object>} The known order that each matched draft repeats, by draft id.
 */
export function matchOrders(drafts, knownOrders) {
  const matches = new Map();
  const matchedOrders = new Set();
  let draftSignatures = drafts.map(createSignature);
  let knownSignatures = selectComparableOrders(knownOrders, drafts).flatMap(listSignatures);

  for (const rule of MATCH_RULES) {
    if (draftSignatures.length === 0 || knownSignatures.length === 0) break;
    for (const [knownOrder, draft] of pairByRule(draftSignatures, knownSignatures, rule)) {
      matches.set(draft.id, knownOrder);
      matchedOrders.add(knownOrder);
    }
    draftSignatures = draftSignatures.filter(({ order }) => !matches.has(order.id));
    knownSignatures = knownSignatures.filter(({ order }) => !matchedOrders.has(order));
  }
  return matches;
}
