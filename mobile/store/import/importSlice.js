/**
 * The import in progress: its screenshots are requests in the image queue, and its orders are drafts.
 * Its status, image count and errors are derived from those two lists.
 */
import { groupByKey } from '@doughkeep/core/collections';
import { MAX_ORDER_COUNT } from '@doughkeep/core/orders';
import {
  acceptRows,
  applyReview,
  buildReview,
  carryYears,
  createDraftOrders,
  createManualDraftOrder,
  convertDraftAmounts,
  deleteRow,
  draftOrderSchema,
  editRow,
  setRowDate,
  shiftImageYear,
} from '@doughkeep/core/review';
import { z } from 'zod';
import { readOrderFiles } from './readOrderFiles';

/** Screenshots that are still queued remain, and become the next import. */
function clearReviewedFields({ imageRequests }) {
  return {
    draftOrders: [],
    imageRequests: imageRequests.filter(({ kind, status }) => kind !== 'screenshot' || status === 'queued'),
  };
}

function createActions({ set, get, services: { device, ids } }) {
  function changeDrafts(getNewDrafts, ...changeArguments) {
    set(({ draftOrders }) => ({ draftOrders: getNewDrafts(draftOrders, ...changeArguments) }));
  }

  /** Each format is one document, so that Review finds the orders that two formats both hold. */
  function createFileDrafts(orders) {
    const options = { currency: get().profile.currency, createId: ids.createId };
    return [...groupByKey(orders, (order) => order.format).values()].flatMap((formatOrders) =>
      createDraftOrders(formatOrders, { ...options, documentId: ids.createId() }),
    );
  }

  return {
    /**
     * Adds the orders of export files, or none when the files alone pass MAX_ORDER_COUNT.
     *
     * @returns {Promise<{orderCount: number, isOverLimit: boolean, omitsFees: boolean, failures: object[]}>}
     */
    async importFiles(pickedFiles) {
      const { profile, locale } = get();
      const options = { currency: profile.currency, locale, timeZone: device.getTimeZone() };
      const { orders, failures } = await readOrderFiles(pickedFiles, options);

      // Check-in orders can take the stored orders, and so their export, past the limit.
      const importedOrders = orders.filter(
        (order) => order.status === 'completed' && order.source !== 'checkin',
      );
      const isOverLimit = importedOrders.length > MAX_ORDER_COUNT;
      // "Delete everything" replaces the profile.
      if (!isOverLimit && get().profile.id === profile.id) {
        changeDrafts((drafts) => carryYears([...drafts, ...createFileDrafts(orders)], get().orders));
      }
      const omitsFees = orders.some((order) => order.format === 'doordash');
      return { orderCount: orders.length, isOverLimit, omitsFees, failures };
    },

    addDraftOrder(fields) {
      changeDrafts((drafts) => [...drafts, createManualDraftOrder(ids.createId(), fields)]);
    },

    acceptReviewRows: (review, rows) => changeDrafts(acceptRows, review, rows),
    editReviewRow: (review, row, fields) => changeDrafts(editRow, review, row, fields),
    setReviewRowDate: (review, row, date) => changeDrafts(setRowDate, review, row, date),
    deleteReviewRow: (review, row) => changeDrafts(deleteRow, review, row),
    shiftImageYear: (documentId, yearCount) => changeDrafts(shiftImageYear, documentId, yearCount),

    confirmImport() {
      const { draftOrders, orders, refreshDailySpend } = get();
      const newOrders = applyReview(buildReview(draftOrders, orders), orders, ids.createId());
      set({ ...clearReviewedFields(get()), orders: newOrders });
      refreshDailySpend();
    },

    /** Ends an import that has nothing to store. */
    closeImport: () => set(clearReviewedFields),

    discardImport() {
      set({
        draftOrders: [],
        imageRequests: get().imageRequests.filter(({ kind }) => kind !== 'screenshot'),
      });
    },
  };
}

export const importSlice = {
  schemas: { draftOrders: z.array(draftOrderSchema) },
  createInitialState: () => ({ draftOrders: [] }),
  createActions,
  convertAmounts: ({ draftOrders, profile }, convert) => ({
    draftOrders: draftOrders.map((draft) => convertDraftAmounts(draft, convert, profile.currency)),
  }),
};
