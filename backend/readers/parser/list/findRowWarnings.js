/** The rows of a list are alike, so a row that differs from most of the others is doubtful. */
import { listPhrases } from '../text/buildLines.js';
import { isPricedInWholeUnits } from '../text/findPrices.js';
import { findReadingWarnings } from '../text/findReadingWarnings.js';
import { hasClearDay } from '../text/phraseQueries.js';

const EDGE_INDEXES = [0, -1];
const FIELD_NAMES = ['namePhrase', 'datePhrase', 'timePhrase', 'total'];

function lacksUsualFeature(row, rows, hasFeature) {
  return !hasFeature(row) && rows.filter(hasFeature).length >= rows.length / 2;
}

function lacksUsualField(row, rows) {
  return FIELD_NAMES.some((name) => lacksUsualFeature(row, rows, (other) => other[name]));
}

/** A missing symbol may have been read as a digit, and a missing separator multiplies the amount. */
function hasMalformedTotal(row, rows) {
  if (!row.total) return false;
  const lacksDecimals = lacksUsualFeature(row, rows, ({ total }) => /[.,]\d\d(?!\d)/.test(total?.price.text));
  return (
    lacksUsualFeature(row, rows, ({ total }) => total?.price.hasMarker) ||
    (lacksDecimals && !isPricedInWholeUnits(row.total.price.currency))
  );
}

/** Where the other rows say "Delivered", an unknown word may mean that this order was not. */
function hasUnknownStatus(row, rows) {
  const printsCompletion = rows.some(({ statusPhrase }) => statusPhrase?.status === 'completed');
  return (
    printsCompletion &&
    !row.isPartlyRefunded &&
    lacksUsualFeature(row, rows, ({ statusPhrase }) => statusPhrase)
  );
}

/** Where "Cancelled" is a row's outermost line, the screen's edge can hide it and leave the row looking whole. */
function mayHideStatus(row, rows) {
  const isStatusOutermost = (index) =>
    rows.some(({ lines, statusPhrase }) =>
      lines.at(index).phrases.every((phrase) => phrase === statusPhrase),
    );
  return (
    !row.statusPhrase && EDGE_INDEXES.some((index) => row === rows.at(index) && isStatusOutermost(index))
  );
}

function hasCompetingAmount({ total, otherAmounts }) {
  return otherAmounts.some(
    ({ rank, price }) => rank === total?.rank && price.hasMarker === total.price.hasMarker,
  );
}

/** Tests for a date inside other text, and for a time that lost its "PM". */
function hasDoubtfulDate(row, rows) {
  const isEmbedded = lacksUsualFeature(row, rows, ({ datePhrase }) => datePhrase && hasClearDay(datePhrase));
  const lacksMeridiem = lacksUsualFeature(row, rows, ({ timePhrase }) =>
    /\d ?[ap]\.? ?m/i.test(timePhrase?.text),
  );
  return (row.datePhrase && isEmbedded) || (row.timePhrase && lacksMeridiem);
}

/** Tests for two days or two statuses, one of which may belong to a neighbor. */
function hasConflictingFields({ lines, isPartlyRefunded }) {
  if (isPartlyRefunded) return false;
  const phrases = listPhrases(lines);
  const days = phrases.filter(hasClearDay).map(({ printedDate }) => printedDate.day);
  return [days, phrases.map(({ status }) => status)].some(
    (values) => new Set(values.filter(Boolean)).size > 1,
  );
}

/** @param {import('./readRow.js').Row} row One of `rows`. */
export function findRowWarnings(row, rows) {
  const warnings = findReadingWarnings([row.namePhrase, row.datePhrase, row.timePhrase, row.total?.phrase]);
  const isAtEdge = EDGE_INDEXES.some((index) => row === rows.at(index));
  if ((isAtEdge && lacksUsualField(row, rows)) || mayHideStatus(row, rows)) warnings.push('cut_off');
  if (hasUnknownStatus(row, rows)) warnings.push(isAtEdge ? 'cut_off' : 'low_confidence');
  if (hasMalformedTotal(row, rows)) warnings.push('low_confidence');
  if (hasConflictingFields(row) || !row.isBoundaryCertain) warnings.push('low_confidence');
  if (hasCompetingAmount(row) || row.isPartlyRefunded) warnings.push('ambiguous_total');
  if (hasDoubtfulDate(row, rows)) warnings.push('ambiguous_date');
  return warnings;
}
