import { instantSchema } from '@doughkeep/core/dates';
import { z } from 'zod';
import { shallow } from 'zustand/vanilla/shallow';

const entitlementSchema = z.object({
  active: z.boolean(),
  plan: z.enum(['weekly', 'yearly']).nullable(),
  expires_at: instantSchema.nullable(),
});

function createEntitlementActions({ set, get, services: { billing } }) {
  function saveEntitlement(entitlement) {
    if (!shallow(entitlement, get().entitlement)) set({ entitlement, purchaseStatus: 'idle' });
  }

  async function refreshEntitlement() {
    const cachedEntitlement = get().entitlement;
    // An unavailable store leaves the entitlement as last cached.
    const entitlement = await billing.getEntitlement().catch(() => cachedEntitlement);
    // A purchase that completed during the request is newer than its answer.
    if (get().entitlement === cachedEntitlement) saveEntitlement(entitlement);
  }

  function isPurchaseOpen() {
    return ['purchasing', 'pending'].includes(get().purchaseStatus);
  }

  async function requestPurchase(planId) {
    // Play would bill a second plan on top of a subscription that the cache does not know of.
    await refreshEntitlement();
    if (get().entitlement.active) return 'idle';

    const { status, entitlement } = await billing.purchase(planId);
    saveEntitlement(entitlement);
    return status === 'purchased' ? 'idle' : status;
  }

  return {
    saveEntitlement,
    refreshEntitlement,

    async purchasePlan(planId) {
      if (isPurchaseOpen()) return;
      set({ purchaseStatus: 'purchasing' });
      set({ purchaseStatus: await requestPurchase(planId).catch(() => 'failed') });
    },

    dismissPurchaseOutcome() {
      if (!isPurchaseOpen()) set({ purchaseStatus: 'idle' });
    },

    // The stores send no event when a pending purchase is declined.
    abandonPendingPurchase: () => set({ purchaseStatus: 'idle' }),

    /** Resolves whether the store knows of an active subscription. Rejects when it is unavailable. */
    async restorePurchases() {
      saveEntitlement(await billing.restore());
      return get().entitlement.active;
    },
  };
}

export const entitlementSlice = {
  schemas: { entitlement: entitlementSchema },

  createInitialState: () => ({
    entitlement: { active: false, plan: null, expires_at: null },
    /** @type {'idle'|'purchasing'|'pending'|'cancelled'|'failed'} */
    purchaseStatus: 'idle',
  }),

  createActions: createEntitlementActions,

  startEffects({ store, services: { billing, lifecycle } }) {
    const { refreshEntitlement, saveEntitlement } = store.getState();
    refreshEntitlement();
    return [
      lifecycle.subscribeToForeground(refreshEntitlement),
      billing.subscribeToEntitlement(saveEntitlement),
    ];
  },

  // The subscription belongs to the store account, and an offline phone could not fetch it again.
  getStateAfterDeletion: ({ entitlement }) => ({ entitlement }),
};
