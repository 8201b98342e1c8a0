import { groupByKey } from '../collections/index.js';
import { MATCH_RULES } from './matchRules.js';
import { getRestaurantKey } from './restaurantKey.js';

/** Bounds the comparisons per order, so that thousands of rows with one key still take linear time. */
const MAX_CANDIDATE_COUNT = 20;

const UNCERTAIN_NAME_WARNINGS = ['cut_off', 'low_confidence'];
const UNCERTAIN_TOTAL_WARNINGS = ['ambiguous_total', 'sum_mismatch'];
const TRUNCATED_NAME_PATTERN = /(…|\.\.\.)$/;

function createSignature(order) {
  const name = order.restaurant && getRestaurantKey(order.restaurant);
  const { warnings = [], foreign_amount: foreignAmount = null } = order;
  return {
    order,
    name,
    id: order.exported_id ?? order.id,
    date: order.date,
    time: order.time,
    total: order.total,
    foreignTotal: foreignAmount?.total ?? null,
    source: order.source,
    isNameUncertain:
      name === null ||
      TRUNCATED_NAME_PATTERN.test(order.restaurant) ||
      warnings.some((warning) => UNCERTAIN_NAME_WARNINGS.includes(warning)),
    isTotalUncertain:
      order.total === null ||
      foreignAmount !== null ||
      warnings.some((warning) => UNCERTAIN_TOTAL_WARNINGS.includes(warning)),
  };
}

/** Every rule needs an equal id, date or total, so the other known orders need no signature. */
function selectComparableOrders(knownOrders, drafts) {
  const ids = new Set(drafts.map((draft) => draft.exported_id));
  const dates = new Set(drafts.map((draft) => draft.date));
  const totals = new Set(drafts.map((draft) => draft.total));
  return knownOrders.filter(
    (order) => dates.has(order.date) || totals.has(order.total) || ids.has(order.exported_id ?? order.id),
  );
}

/** Returns the `[draft, knownOrder]` pairs of one rule, in which no order occurs twice. */
function pairByRule(draftSignatures, knownSignatures, { getKey, isMatch }) {
  // Reversed, so that the earliest draft of a key is removed from the end of its array.
  const candidatesByKey = groupByKey([...draftSignatures].reverse(), getKey);
  if (candidatesByKey.size === 0) return [];

  const pairs = [];
  for (const known of knownSignatures) {
    const candidates = candidatesByKey.get(getKey(known));
    const match = candidates?.slice(-MAX_CANDIDATE_COUNT).findLast((draft) => isMatch(draft, known));
    if (!match) continue;
    candidates.splice(candidates.lastIndexOf(match), 1);
    pairs.push([match.order, known.order]);
  }
  return pairs;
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
  let knownSignatures = selectComparableOrders(knownOrders, drafts).map(createSignature);

  for (const rule of MATCH_RULES) {
    if (draftSignatures.length === 0 || knownSignatures.length === 0) break;
    for (const [draft, knownOrder] of pairByRule(draftSignatures, knownSignatures, rule)) {
      matches.set(draft.id, knownOrder);
      matchedOrders.add(knownOrder);
    }
    draftSignatures = draftSignatures.filter(({ order }) => !matches.has(order.id));
    knownSignatures = knownSignatures.filter(({ order }) => !matchedOrders.has(order));
  }
  return matches;
}
