/**
 * The user's changes to a review. Each exported edit takes the drafts, the review that was derived from
 * them and the rows to change, and returns new drafts.
 */

/** The duplicates of a row change with it; otherwise they would stop matching it and start to count. */
function updateRows(drafts, review, rows, getChanges) {
  const rowsById = new Map(rows.map((row) => [row.order.id, row]));
  const originalIds = new Map(review.rows.map((row) => [row.order.id, row.originalId]));
  return drafts.map((draft) => {
    const row = rowsById.get(draft.id) ?? rowsById.get(originalIds.get(draft.id));
    return row ? { ...draft, ...getChanges(draft, row) } : draft;
  });
}

function addDecision(draft, decision) {
  return { decisions: [...draft.decisions, decision] };
}

/** Returns the most important thing to tell the user about `row`: an exclusion, a warning code or null. */
export function getRowFlag({ order, exclusion, replacedOrder }) {
  return exclusion ?? order.warnings[0] ?? (replacedOrder && 'replaces_check_in');
}

function overruleFlag(draft, row) {
  switch (getRowFlag(row)) {
    case 'duplicate':
    case 'already_saved':
      return addDecision(draft, 'count_duplicate');
    case 'replaces_check_in':
      return addDecision(draft, 'keep_check_in');
    case 'cancelled':
      return { is_cancelled: false };
    case 'foreign_currency':
      return { foreign_amount: null };
    default:
      return { warnings: [] };
  }
}

/** Counts each of `rows` as it stands, overruling the flag that getRowFlag returns for it. */
export function acceptRows(drafts, review, rows) {
  return updateRows(drafts, review, rows, overruleFlag);
}

/** Applies the values of the order form, which settles the row's warnings and accepts its conversion. */
export function editRow(drafts, review, row, fields) {
  return updateRows(drafts, review, [row], () => ({
    ...fields,
    foreign_amount: null,
    is_year_inferred: row.order.is_year_inferred && row.order.date === fields.date,
    warnings: [],
  }));
}

/** Sets the date of an undated row. Its other warnings stay, since the user checked nothing else. */
export function setRowDate(drafts, review, row, date) {
  const warnings = row.order.warnings.filter((warning) => warning !== 'missing_date');
  return updateRows(drafts, review, [row], () => ({ date, warnings }));
}

export function deleteRow(drafts, review, row) {
  return updateRows(drafts, review, [row], (draft) => addDecision(draft, 'delete'));
}
