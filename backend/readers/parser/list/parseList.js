import { listPhrases } from '../text/buildLines.js';
import { hasClearDay, hasPrice, isInteger } from '../text/phraseQueries.js';
import { isOnlyTerm } from '../vocabulary/index.js';
import { findHeadings } from './findHeadings.js';
import { findRowWarnings } from './findRowWarnings.js';
import { RANKS } from './findTotalCandidates.js';
import { markNames, markNamesByPosition } from './markNames.js';
import { readCharges } from './readCharges.js';
import { readRow } from './readRow.js';
import { splitRows } from './splitRows.js';

/** Drops what stands above a heading such as "Past orders", unless an order is among it. */
function removeIntroduction(lines) {
  const firstDayIndex = lines.findIndex(({ phrases }) => phrases.some(hasClearDay));
  const headingIndex = lines.findLastIndex(
    ({ phrases }, index) => index < firstDayIndex && isOnlyTerm(phrases[0].text, 'historyHeading'),
  );
  return lines.slice(headingIndex + 1);
}

/** In a list that prints real prices, a lone integer is a name or a reference number. */
function discardIntegerPrices(lines) {
  if (listPhrases(lines).filter(hasPrice).every(isInteger)) return lines;
  return lines.map((line) => ({
    ...line,
    phrases: line.phrases.map((phrase) => (isInteger(phrase) ? { ...phrase, prices: [] } : phrase)),
  }));
}

function readRows(lines) {
  const headings = findHeadings(lines);
  const headingLines = Object.values(headings).flat();
  const orderLines = lines.filter((line) => !headingLines.includes(line));
  const rows = splitRows(orderLines);
  return markNamesByPosition(rows.map((row) => row.lines)).map((rowLines, index) => ({
    ...readRow(rowLines, headings),
    isBoundaryCertain: rows[index].isCertain,
  }));
}

/** Where rows list item prices beside a better total, a row with only item prices has lost its total. */
function discardItemPrices(rows) {
  const hasItemPrices = rows.some(
    ({ total, otherAmounts }) =>
      total?.rank > RANKS.besideItem && otherAmounts.some(({ rank }) => rank === RANKS.besideItem),
  );
  return rows.map((row) =>
    hasItemPrices && row.total?.rank === RANKS.besideItem ? { ...row, total: undefined } : row,
  );
}

/** One field alone is a banner, or a remnant of an order that another screenshot shows whole. */
function isIdentified({ namePhrase, datePhrase, total, statusPhrase }) {
  return Boolean(total ? namePhrase || datePhrase || statusPhrase : namePhrase && datePhrase);
}

function buildDraft(row, warnings) {
  const printedDate = row.datePhrase?.printedDate;
  return {
    restaurant: row.namePhrase?.name ?? null,
    itemNames: row.freeTexts,
    printedDate: printedDate ? { ...printedDate, year: printedDate.year ?? row.headingYear ?? null } : null,
    time: row.timePhrase?.time ?? null,
    currency: row.total?.price.currency ?? null,
    total: row.total ? Math.abs(row.total.price.amount) : null,
    ...readCharges(row),
    isCancelled: row.statusPhrase?.status === 'cancelled',
    warnings,
  };
}

/**
 * @param {{width: number, bottom: number}} viewport The part of the image that shows the list, in pixels.
 * @returns {import('../buildOrders.js').Draft[]}
 */
export function parseList(lines, viewport) {
  const namedLines = markNames(discardIntegerPrices(removeIntroduction(lines)), viewport.width);
  const rows = discardItemPrices(readRows(namedLines)).filter((row) => isIdentified(row) && !row.isRide);
  const warningsByRow = findRowWarnings(rows, viewport);
  return rows.map((row, index) => buildDraft(row, warningsByRow[index]));
}
