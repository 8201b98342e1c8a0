import { buildReview } from '@doughkeep/core/review';
import { useMemo } from 'react';
import { useAppStore } from '@/context/StoreContext';

/** Returns the review of the import in progress, and the edits that apply to its rows. */
export function useReview() {
  const draftOrders = useAppStore((state) => state.draftOrders);
  const orders = useAppStore((state) => state.orders);
  const acceptReviewRows = useAppStore((state) => state.acceptReviewRows);
  const editReviewRow = useAppStore((state) => state.editReviewRow);
  const setReviewRowDate = useAppStore((state) => state.setReviewRowDate);
  const deleteReviewRow = useAppStore((state) => state.deleteReviewRow);
  const review = useMemo(() => buildReview(draftOrders, orders), [draftOrders, orders]);

  return {
    review,
    acceptRows: (rows) => acceptReviewRows(review, rows),
    editRow: (row, fields) => editReviewRow(review, row, fields),
    setRowDate: (row, date) => setReviewRowDate(review, row, date),
    deleteRow: (row) => deleteReviewRow(review, row),
  };
}
