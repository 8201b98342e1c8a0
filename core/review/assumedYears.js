/**
 * The reader sees one image at a time and gives a yearless date the latest year that is possible. An
 * image from deeper in the history is therefore too recent until an overlap or the user corrects it.
 */
import { addYears } from 'date-fns/addYears';
import { parseISO } from 'date-fns/parseISO';
import { groupByKey } from '../collections/index.js';
import { toLocalDate } from '../dates/index.js';
import { alignLists, linkLists } from './yearLinks.js';

function addYearsToDate(date, yearCount) {
  return toLocalDate(addYears(parseISO(date), yearCount));
}

function shiftYears(drafts, yearOffsetsByDocument) {
  return drafts.map((draft) => {
    const yearOffset = draft.is_year_inferred && yearOffsetsByDocument.get(draft.document_id);
    return yearOffset ? { ...draft, date: addYearsToDate(draft.date, yearOffset) } : draft;
  });
}

/** Moves images back in time to agree with the images, files and stored orders that they overlap. */
export function carryYears(drafts, storedOrders) {
  if (!drafts.some((draft) => draft.is_year_inferred)) return drafts;
  const lists = [...linkLists([...drafts, ...storedOrders]).values()];
  const yearOffsets = new Map();

  for (const [list, yearOffset] of alignLists(lists.filter((list) => !list.isYearInferred))) {
    yearOffsets.set(list.id, Math.min(yearOffset, 0));
  }
  // In a chain of images without a known year, the newest image stays and the others move back.
  for (const startList of lists) {
    if (yearOffsets.has(startList.id)) continue;
    const chainOffsets = alignLists([startList]);
    const maxOffset = Math.max(...chainOffsets.values());
    for (const [list, yearOffset] of chainOffsets) yearOffsets.set(list.id, yearOffset - maxOffset);
  }
  return shiftYears(drafts, yearOffsets);
}

function listChainedDocumentIds(lists, documentId) {
  if (!lists.has(documentId)) return [documentId];
  return [...alignLists([lists.get(documentId)]).keys()].map((list) => list.id);
}

/** Adds `yearCount` to the inferred years of an image, and of the images that overlap it. */
export function shiftImageYear(drafts, documentId, yearCount) {
  const documentIds = listChainedDocumentIds(linkLists(drafts), documentId);
  return shiftYears(drafts, new Map(documentIds.map((id) => [id, yearCount])));
}

/**
 * Describes each image that has dates with an inferred year.
 *
 * @returns {{documentId: string, startDate: string, endDate: string, canMoveLater: boolean}[]}
 *   `canMoveLater` is false when one more year would put an order after `today`.
 */
export function listAssumedYears(drafts, today) {
  const inferredDrafts = drafts.filter(
    (draft) => draft.is_year_inferred && !draft.decisions.includes('delete'),
  );
  const lists = linkLists(inferredDrafts);
  const draftsByDocument = groupByKey(inferredDrafts, (draft) => draft.document_id);
  const lastMovableDate = addYearsToDate(today, -1);
  const isMovable = (id) => draftsByDocument.get(id).every((draft) => draft.date <= lastMovableDate);

  return [...draftsByDocument].map(([documentId, documentDrafts]) => {
    const dates = documentDrafts.map((draft) => draft.date).sort();
    const canMoveLater = listChainedDocumentIds(lists, documentId).every(isMovable);
    return { documentId, startDate: dates[0], endDate: dates.at(-1), canMoveLater };
  });
}
