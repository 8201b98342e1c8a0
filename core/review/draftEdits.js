/**
 * The user's changes to a review. Each function takes the drafts, the review that was derived from them
 * and one of its rows, and returns new drafts.
 */

/** The duplicates of a row change with it; otherwise they would stop matching it and start to count. */
function updateWithDuplicates(drafts, review, { order }, updateDraft) {
  const duplicateRows = review.rows.filter((row) => row.originalId === order.id);
  const ids = new Set([order.id, ...duplicateRows.map((row) => row.order.id)]);
  return drafts.map((draft) => (ids.has(draft.id) ? updateDraft(draft) : draft));
}

function addDecision(draft, decision) {
  return { ...draft, decisions: [...draft.decisions, decision] };
}

function decideRow(drafts, { order }, decision) {
  return drafts.map((draft) => (draft.id === order.id ? addDecision(draft, decision) : draft));
}

/** Applies the values of the order form, which settles the row's warnings and accepts its conversion. */
export function editRow(drafts, review, row, fields) {
  return updateWithDuplicates(drafts, review, row, (draft) => ({
    ...draft,
    ...fields,
    foreign_amount: null,
    is_year_inferred: row.order.is_year_inferred && row.order.date === fields.date,
    warnings: [],
  }));
}

export function deleteRow(drafts, review, row) {
  return updateWithDuplicates(drafts, review, row, (draft) => addDecision(draft, 'delete'));
}

/** Returns the most important thing to tell the user about `row`: an exclusion, a warning code or null. */
export function getRowFlag({ order, exclusion, replacedOrder }) {
  return exclusion ?? order.warnings[0] ?? (replacedOrder && 'replaces_check_in');
}

/** Counts the row as it stands, overruling the flag that getRowFlag returns for it. */
export function acceptRow(drafts, review, row) {
  const applyChanges = (changes) =>
    updateWithDuplicates(drafts, review, row, (draft) => ({ ...draft, ...changes }));
  switch (getRowFlag(row)) {
    case 'duplicate':
    case 'already_saved':
      return decideRow(drafts, row, 'count_duplicate');
    case 'replaces_check_in':
      return decideRow(drafts, row, 'keep_check_in');
    case 'cancelled':
      return applyChanges({ is_cancelled: false });
    case 'foreign_currency':
      return applyChanges({ foreign_amount: null });
    default:
      return applyChanges({ warnings: [] });
  }
}
