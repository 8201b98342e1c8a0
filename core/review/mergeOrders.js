/** Combines two readings of one order, such as a list row and its receipt. */

function pickAmounts({ total, food_amount, fees, tips }) {
  return { total, food_amount, fees, tips };
}

/** A screenshot or manual entry has the amount charged, while an export can omit fees, tax and tips. */
function isFullerTotal(candidate, other) {
  return (
    ['screenshot', 'manual'].includes(candidate.source) &&
    other.source === 'file' &&
    candidate.total > other.total &&
    candidate.warnings.length === 0 &&
    candidate.foreign_amount === null
  );
}

function mergeAmounts(order, duplicate) {
  if (isFullerTotal(duplicate, order)) return pickAmounts(duplicate);
  if (order.total !== duplicate.total) return pickAmounts(order);
  return {
    total: order.total,
    food_amount: order.food_amount ?? duplicate.food_amount,
    fees: order.fees ?? duplicate.fees,
    tips: order.tips ?? duplicate.tips,
  };
}

/** Fills the unknown fields of `order` from the draft `duplicate`; returns `order` itself when none changes. */
export function enrichOrder(order, duplicate) {
  // Only the source "file" lets a later receipt match an order whose time came from an export.
  const takesExportedTime = order.time === null && duplicate.time !== null && duplicate.source === 'file';
  const fields = {
    ...mergeAmounts(order, duplicate),
    restaurant: order.restaurant ?? duplicate.restaurant,
    cuisine: order.cuisine ?? duplicate.cuisine,
    date: order.date ?? duplicate.date,
    time: order.time ?? duplicate.time,
    file_instant: order.file_instant ?? duplicate.file_instant,
    source: takesExportedTime ? 'file' : order.source,
  };
  const isChanged = Object.keys(fields).some((field) => fields[field] !== order[field]);
  return isChanged ? { ...order, ...fields } : order;
}

function isBetterReading(candidate, other) {
  if ((candidate.total === null) !== (other.total === null)) return other.total === null;
  return candidate.warnings.length < other.warnings.length;
}

/** Merges two drafts under the identity of `draft`. A warning stays only when both readings raise it. */
export function mergeDrafts(draft, duplicate) {
  const merged = isBetterReading(duplicate, draft)
    ? enrichOrder(duplicate, draft)
    : enrichOrder(draft, duplicate);
  return {
    ...merged,
    id: draft.id,
    document_id: draft.document_id,
    exported_id: draft.exported_id ?? duplicate.exported_id,
    decisions: draft.decisions,
    warnings: draft.warnings.filter((warning) => duplicate.warnings.includes(warning)),
  };
}
