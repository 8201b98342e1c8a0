/** The rows of a list are alike, so a row that differs from most of the others is doubtful. */
import { getHeight } from '../geometry.js';
import { listPhrases } from '../text/buildLines.js';
import { isPricedInWholeUnits } from '../text/findPrices.js';
import { findReadingWarnings } from '../text/findReadingWarnings.js';
import { hasClearDay } from '../text/phraseQueries.js';
import { RANKS } from './findTotalCandidates.js';

const EDGE_INDEXES = [0, -1];
// In text heights: one more line and the gap above it.
const STATUS_LINE_HEIGHT = 2;
// A lone row with more lines is an order's own page, not a card.
const MAX_CARD_LINE_COUNT = 10;
const FIELD_NAMES = ['name', 'date', 'time', 'total', 'labeledTotal'];

const FEATURE_TESTS = {
  name: ({ namePhrase }) => namePhrase,
  date: ({ datePhrase }) => datePhrase,
  time: ({ timePhrase }) => timePhrase,
  total: ({ total }) => total,
  labeledTotal: ({ total }) => total?.rank === RANKS.labeled,
  status: ({ statusPhrase }) => statusPhrase,
  marker: ({ total }) => total?.price.hasMarker,
  decimals: ({ total }) => /[.,]\d\d(?!\d)/.test(total?.price.text),
  clearDay: ({ datePhrase }) => datePhrase && hasClearDay(datePhrase),
  meridiem: ({ timePhrase }) => /\d ?[ap]\.? ?m/i.test(timePhrase?.text),
};

function getFreeLetters({ freeTexts }) {
  return freeTexts.join('').replace(/\P{L}/gu, '');
}

/** Returns the string that fills more than half of `values`, or undefined. */
function findMajority(values) {
  const median = values.toSorted()[Math.floor(values.length / 2)];
  return values.filter((value) => value === median).length > values.length / 2 ? median : undefined;
}

/** Tests for a line with the status and none of the fields whose absence would be noticed. */
function isStatusLine({ lines, statusPhrase, namePhrase, datePhrase, total }, lineIndex) {
  const { phrases } = lines.at(lineIndex);
  const hasOtherField = [namePhrase, datePhrase, total?.phrase].some((phrase) => phrases.includes(phrase));
  return phrases.includes(statusPhrase) && !hasOtherField;
}

/**
 * Returns the rows whose status line could be off screen. When no row shows where statuses are printed, that
 * is a row with no room for another line below it.
 */
function findStatusEdgeRows(rows, viewport) {
  if (rows.some(FEATURE_TESTS.status)) {
    const indexes = EDGE_INDEXES.filter((index) => rows.some((row) => isStatusLine(row, index)));
    return indexes.map((index) => rows.at(index));
  }
  return rows.filter(({ lines }) => {
    const lastLine = lines.at(-1);
    return viewport.bottom - lastLine.bottom < STATUS_LINE_HEIGHT * getHeight(lastLine.phrases[0]);
  });
}

/** Collects what each row is compared with. */
function summarizeRows(rows, viewport) {
  return {
    rowCount: rows.length,
    usualFeatures: Object.keys(FEATURE_TESTS).filter(
      (feature) => rows.filter(FEATURE_TESTS[feature]).length >= rows.length / 2,
    ),
    usualFreeLetters: findMajority(rows.map(getFreeLetters)),
    printsCompletion: rows.some(({ statusPhrase }) => statusPhrase?.status === 'completed'),
    edgeRows: EDGE_INDEXES.map((index) => rows.at(index)),
    statusEdgeRows: findStatusEdgeRows(rows, viewport),
  };
}

/** Where "Canceled" is a row's outermost line, the screen's edge can hide it and leave the row looking whole. */
function isCutOff(row, missingFeatures, { edgeRows, statusEdgeRows }) {
  const lacksField = FIELD_NAMES.some((name) => missingFeatures.has(name));
  return (lacksField && edgeRows.includes(row)) || (!row.statusPhrase && statusEdgeRows.includes(row));
}

/** An unknown word may cancel an order: in place of "Delivered", or where most rows print the same words. */
function hasUnknownStatus(row, missingFeatures, { printsCompletion, usualFreeLetters }) {
  if (row.statusPhrase || row.isPartlyRefunded) return false;
  const hasUnusualText = usualFreeLetters !== undefined && !usualFreeLetters.includes(getFreeLetters(row));
  return hasUnusualText || (printsCompletion && missingFeatures.has('status'));
}

/** A missing symbol may have been read as a digit, and a missing separator multiplies the amount. */
function hasMalformedTotal({ total }, missingFeatures) {
  if (!total) return false;
  return (
    missingFeatures.has('marker') ||
    (missingFeatures.has('decimals') && !isPricedInWholeUnits(total.price.currency))
  );
}

function hasCompetingAmount({ total, otherAmounts }) {
  return otherAmounts.some(
    ({ rank, price }) => rank === total?.rank && price.hasMarker === total.price.hasMarker,
  );
}

/** On an order's own page the total may be off screen, so an unlabeled amount may be an item's price. */
function hasPossibleItemPrice({ total, lines }, { rowCount }) {
  if (rowCount > 1) return false;
  return (
    total?.rank === RANKS.besideItem || (total?.rank === RANKS.plain && lines.length > MAX_CARD_LINE_COUNT)
  );
}

/** Tests for a date inside other text, and for a time that lost its "PM". */
function hasDoubtfulDate({ datePhrase, timePhrase }, missingFeatures) {
  return (datePhrase && missingFeatures.has('clearDay')) || (timePhrase && missingFeatures.has('meridiem'));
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

function listWarnings(row, summary) {
  const missingFeatures = new Set(summary.usualFeatures.filter((feature) => !FEATURE_TESTS[feature](row)));
  const warnings = findReadingWarnings([row.namePhrase, row.datePhrase, row.timePhrase, row.total?.phrase]);
  if (row.hasRideTerm) warnings.push('possibly_not_food');
  if (isCutOff(row, missingFeatures, summary)) warnings.push('cut_off');
  if (hasUnknownStatus(row, missingFeatures, summary)) {
    warnings.push(summary.edgeRows.includes(row) ? 'cut_off' : 'low_confidence');
  }
  if (hasMalformedTotal(row, missingFeatures)) warnings.push('low_confidence');
  if (hasConflictingFields(row) || !row.isBoundaryCertain) warnings.push('low_confidence');
  if (hasCompetingAmount(row) || row.isPartlyRefunded) warnings.push('ambiguous_total');
  if (hasPossibleItemPrice(row, summary)) warnings.push('ambiguous_total');
  if (hasDoubtfulDate(row, missingFeatures)) warnings.push('ambiguous_date');
  return warnings;
}

/**
 * @param {import('./readRow.js').Row[]} rows
 * @returns {string[][]} The warning codes of each row.
 */
export function findRowWarnings(rows, viewport) {
  const summary = summarizeRows(rows, viewport);
  return rows.map((row) => listWarnings(row, summary));
}
