import { instantSchema } from '@doughkeep/core/dates';
import { z } from 'zod';

const entitlementSchema = z.object({
  active: z.boolean(),
  plan: z.enum(['weekly', 'yearly']).nullable(),
  expires_at: instantSchema.nullable(),
});

export const entitlementSlice = {
  schemas: { entitlement: entitlementSchema },

  createInitialState: () => ({ entitlement: { active: false, plan: null, expires_at: null } }),

  createActions: ({ set, services }) => ({
    async refreshEntitlement() {
      try {
        set({ entitlement: await services.billing.getEntitlement() });
      } catch {
        // An unavailable store leaves the entitlement as last cached.
      }
    },
  }),

  startEffects({ store, services }) {
    const { refreshEntitlement } = store.getState();
    refreshEntitlement();
    return [
      services.lifecycle.subscribeToForeground(refreshEntitlement),
      services.billing.subscribeToEntitlement((entitlement) => store.setState({ entitlement })),
    ];
  },
};
