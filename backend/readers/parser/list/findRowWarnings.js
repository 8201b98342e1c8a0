/** The rows of a list are alike, so a row that differs from most of the others is doubtful. */
import { findReadingWarnings } from '../text/findReadingWarnings.js';
import { hasClearDay } from '../text/readPhrases.js';

const FIELD_NAMES = ['namePhrase', 'datePhrase', 'time', 'status', 'total'];

function lacksUsualFeature(row, rows, hasFeature) {
  return !hasFeature(row) && rows.filter(hasFeature).length >= rows.length / 2;
}

function isCutOff(row, rows) {
  const isAtEdge = row === rows[0] || row === rows.at(-1);
  return isAtEdge && FIELD_NAMES.some((name) => lacksUsualFeature(row, rows, (other) => other[name]));
}

/** A missing symbol may have been read as a digit. */
function hasLostSymbol(row, rows) {
  return row.total && lacksUsualFeature(row, rows, ({ total }) => total?.price.hasMarker);
}

/** Where the other rows say "Delivered", an unknown word may mean that this order was not. */
function hasUnknownStatus(row, rows) {
  return !row.status && lacksUsualFeature(row, rows, ({ status }) => status === 'completed');
}

function hasRivalAmount({ total, otherAmounts }) {
  return otherAmounts.some(
    ({ rank, price }) => rank === total?.rank && price.hasMarker === total.price.hasMarker,
  );
}

function hasEmbeddedDate(row, rows) {
  return (
    row.datePhrase && lacksUsualFeature(row, rows, ({ datePhrase }) => datePhrase && hasClearDay(datePhrase))
  );
}

/** @param {import('./readRow.js').Row} row One of `rows`. */
export function findRowWarnings(row, rows) {
  const warnings = findReadingWarnings([row.namePhrase, row.datePhrase, row.total?.phrase]);
  if (isCutOff(row, rows)) warnings.push('cut_off');
  else if (hasUnknownStatus(row, rows) && !row.isPartlyRefunded) warnings.push('low_confidence');
  if (hasLostSymbol(row, rows)) warnings.push('low_confidence');
  if (hasRivalAmount(row) || row.isPartlyRefunded) warnings.push('ambiguous_total');
  if (hasEmbeddedDate(row, rows)) warnings.push('ambiguous_date');
  return warnings;
}
