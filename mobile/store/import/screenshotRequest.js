import { carryYears, createDraftOrders, draftOrderSchema } from '@doughkeep/core/review';

/** @type {import('../imageQueue/requestKinds').RequestKind} */
export const screenshotRequest = {
  maxWidth: 1170,

  async readImage({ photoName, signal, state, services }) {
    const { orders, failures } = await services.readerApi.extractOrders({
      photoName,
      currency: state.profile.currency,
      locale: state.locale,
      referenceDate: state.today,
      signal,
    });
    return { orders, failureCode: failures[0]?.code ?? null };
  },

  applyResult({ state, services, request, result }) {
    const options = {
      documentId: request.id,
      currency: state.profile.currency,
      createId: services.ids.createId,
    };
    // A malformed response must fail its request here, not the next hydration.
    const drafts = draftOrderSchema.array().parse(createDraftOrders(result.orders, options));
    return { draftOrders: carryYears([...state.draftOrders, ...drafts], state.orders) };
  },
};
