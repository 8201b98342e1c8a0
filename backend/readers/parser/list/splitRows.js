/**
 * Splits a list into one row of lines per order, whatever the order of its fields: neighboring lines are
 * merged, smallest gap first, unless the result would hold a field twice.
 */
import { calculateMedian, getGap } from '../geometry.js';
import { hasClearDay, hasDay } from '../text/phraseQueries.js';
import { hasTerm } from '../vocabulary/index.js';
import { findTotalCandidates, RANKS } from './findTotalCandidates.js';
import { hasName } from './markNames.js';

// Most rows start with the name and end with a button, so those gaps count as wider than they are.
const BOUNDARY_BIAS = 1.35;

// Above 1, because a cut-off row adds a field without adding a name.
const MAX_FIELDS_PER_ORDER = 1.5;

// As fractions of the usual gap between rows.
const MAX_TIGHT_GAP = 0.4;
const MIN_WIDE_GAP = 0.9;

function hasAmount(line) {
  return findTotalCandidates(line).length > 0;
}

function listFields(line) {
  const ranks = findTotalCandidates(line).map(({ rank }) => rank);
  const fields = {
    name: hasName(line),
    day: line.phrases.some(hasClearDay),
    status: line.phrases.some(({ status, prices }) => status && prices.length === 0),
    itemCount: line.phrases.some(({ isItemCount }) => isItemCount),
    plainTotal: ranks.includes(RANKS.plain),
    labeledTotal: ranks.includes(RANKS.labeled),
  };
  return Object.keys(fields).filter((field) => fields[field]);
}

/** Lists each line's fields, without those that every order prints twice, such as two dates. */
function listUniqueFields(lines) {
  const fieldsByLine = lines.map(listFields);
  const countField = (field) => fieldsByLine.filter((fields) => fields.includes(field)).length;
  const totalCount = countField('labeledTotal') || countField('plainTotal') || lines.filter(hasAmount).length;
  const dayCount = lines.filter(({ phrases }) => phrases.some(hasDay)).length;
  const detailCount = dayCount || Math.max(countField('status'), countField('itemCount'));
  const orderCount = Math.max(1, countField('name'), Math.min(totalCount, detailCount));
  return fieldsByLine.map((fields) =>
    fields.filter((field) => countField(field) < orderCount * MAX_FIELDS_PER_ORDER),
  );
}

function measureBiasedGap(upper, lower) {
  const endsWithButton = upper.phrases.every(
    ({ label, freeWordCount }) => freeWordCount === 0 && hasTerm(label, 'action'),
  );
  return getGap(upper, lower) * (endsWithButton ? BOUNDARY_BIAS : 1) * (hasName(lower) ? BOUNDARY_BIAS : 1);
}

/** Between two occurrences of a field lies one row boundary, most likely at the widest gap. */
function estimateRowGap(fieldsByLine, gaps) {
  const widestGaps = [];
  const lastIndexes = new Map();
  fieldsByLine.forEach((fields, index) => {
    for (const field of fields) {
      if (lastIndexes.has(field)) widestGaps.push(Math.max(...gaps.slice(lastIndexes.get(field), index)));
      lastIndexes.set(field, index);
    }
  });
  // One repeated field is no evidence of a second order.
  return widestGaps.length > 1 ? calculateMedian(widestGaps) : Infinity;
}

function canMerge(upper, lower, relativeGap) {
  const sharedFieldCount = new Set(upper.fields.filter((field) => lower.fields.includes(field))).size;
  // Tight lines may repeat one field: the dates of ordering and of delivery, or an old and a new price.
  if (relativeGap <= MAX_TIGHT_GAP) return sharedFieldCount <= 1;
  if (relativeGap < MIN_WIDE_GAP) return sharedFieldCount === 0;
  // A wide gap separates a row from a banner or a cut-off row, unless it lies between a name and its details.
  const addsDetails =
    lower.fields.length > 0 || (lower.lines.some(hasAmount) && !upper.lines.some(hasAmount));
  return sharedFieldCount === 0 && upper.fields.includes('name') && addsDetails;
}

function mergeLines(lines, fieldsByLine, measureGap) {
  const gaps = lines.slice(1).map((line, index) => measureGap(lines[index], line));
  const rowGap = estimateRowGap(fieldsByLine, gaps);
  const rows = lines.map((line, index) => ({ lines: [line], fields: fieldsByLine[index] }));

  for (const gapIndex of [...gaps.keys()].sort((first, second) => gaps[first] - gaps[second])) {
    const rowIndex = rows.findIndex((row) => row.lines.at(-1) === lines[gapIndex]);
    const [upper, lower] = rows.slice(rowIndex, rowIndex + 2);
    if (!canMerge(upper, lower, gaps[gapIndex] / rowGap)) continue;
    rows.splice(rowIndex, 2, {
      lines: [...upper.lines, ...lower.lines],
      fields: [...upper.fields, ...lower.fields],
    });
  }
  return rows.filter(({ fields }) => fields.length > 0);
}

function startsWithWholeRow(rows) {
  const fieldCounts = rows.map(({ fields }) => new Set(fields).size);
  return fieldCounts[0] >= calculateMedian(fieldCounts);
}

/**
 * Merges by the true gaps and by the biased gaps. The result that starts with a whole row is right, as in a
 * list that is not scrolled. When neither does, only the rows on which both agree are certain.
 *
 * @returns {{lines: import('../text/buildLines.js').Line[], isCertain: boolean}[]}
 */
export function splitRows(lines) {
  const fieldsByLine = listUniqueFields(lines);
  const splits = [getGap, measureBiasedGap].map((measureGap) => mergeLines(lines, fieldsByLine, measureGap));
  const certainSplit = splits.find(startsWithWholeRow);

  const fieldLines = new Set(lines.filter((_, index) => fieldsByLine[index].length > 0));
  const buildRowKey = (row) => row.lines.flatMap((line) => (fieldLines.has(line) ? line.top : [])).join();
  const [plainRows, biasedRows] = splits;
  const biasedRowKeys = new Set(biasedRows.map(buildRowKey));
  return (certainSplit ?? plainRows).map((row) => ({
    lines: row.lines,
    isCertain: certainSplit !== undefined || biasedRowKeys.has(buildRowKey(row)),
  }));
}
