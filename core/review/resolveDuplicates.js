import { groupByKey } from '../collections/index.js';
import { matchOrders } from './matchOrders.js';
import { enrichOrder, mergeDrafts } from './mergeOrders.js';

/**
 * Matches each document against the stored orders and the distinct drafts of the documents before it.
 *
 * A draft that the user counted or deleted still claims its match. Otherwise an equal row of the same
 * document would claim it instead, and the user's decision would change that other row.
 *
 * @returns {{mergedOrders: Map<string, object>, duplicates: Map<string, object>}} Every stored order and
 *   distinct draft by id, with the details of its duplicates; and `{originalId, addsDetails}` by duplicate id.
 */
export function resolveDuplicates(drafts, storedOrders) {
  const mergedOrders = new Map(storedOrders.map((order) => [order.id, order]));
  const distinctDraftIds = new Set();
  const duplicates = new Map();

  for (const documentDrafts of groupByKey(drafts, (draft) => draft.document_id ?? 'manual').values()) {
    const matches = matchOrders(documentDrafts, [...mergedOrders.values()]);
    for (const draft of documentDrafts) {
      if (draft.decisions.includes('delete')) continue;
      const original = matches.get(draft.id);
      if (original && !draft.decisions.includes('count_duplicate')) {
        const enrichedOrder = enrichOrder(original, draft);
        mergedOrders.set(
          original.id,
          distinctDraftIds.has(original.id) ? mergeDrafts(original, draft) : enrichedOrder,
        );
        duplicates.set(draft.id, { originalId: original.id, addsDetails: enrichedOrder !== original });
      } else {
        mergedOrders.set(draft.id, draft);
        distinctDraftIds.add(draft.id);
      }
    }
  }
  return { mergedOrders, duplicates };
}
