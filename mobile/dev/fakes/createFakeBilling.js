import { toInstant } from '@doughkeep/core/dates';
import { addDays } from 'date-fns/addDays';
import { showToast } from '@/components/ToastHost';
import { INACTIVE_ENTITLEMENT } from '@/services/billing/plans';
import { createEmitter } from './createEmitter';

const PERIOD_DAYS = { yearly: 365, weekly: 7 };
const TRIAL_DAYS = 7;

/** A Billing without a store. A subscription renews until `lapseSubscription` is called. */
export function createFakeBilling({ clock }) {
  const entitlementUpdates = createEmitter();
  let entitlement = INACTIVE_ENTITLEMENT;
  let purchaseOutcome = 'purchased';
  let pendingPlanId = null;
  let restorablePlanId = null;
  let isStoreAvailable = true;
  let isTrialEligible = true;

  function assertStoreAvailable() {
    if (!isStoreAvailable) throw new Error('The fake store is unavailable');
  }

  function setEntitlement(nextEntitlement) {
    entitlement = nextEntitlement;
    entitlementUpdates.emit(entitlement);
  }

  function getTrialDays(planId) {
    return planId === 'yearly' && isTrialEligible ? TRIAL_DAYS : null;
  }

  function startSubscription(planId) {
    const expiresAt = addDays(clock.getNow(), getTrialDays(planId) ?? PERIOD_DAYS[planId]);
    isTrialEligible = false;
    pendingPlanId = null;
    restorablePlanId = null;
    setEntitlement({ active: true, plan: planId, expires_at: toInstant(expiresAt) });
  }

  return {
    async getPlans() {
      assertStoreAvailable();
      return [
        { id: 'yearly', priceText: '$39.99', trialDays: getTrialDays('yearly') },
        { id: 'weekly', priceText: '$2.99', trialDays: getTrialDays('weekly') },
      ];
    },
    async purchase(planId) {
      assertStoreAvailable();
      if (purchaseOutcome === 'failed') {
        throw new Error(`The fake store declined plan ${planId}`);
      }
      if (purchaseOutcome === 'pending') pendingPlanId = planId;
      if (purchaseOutcome === 'purchased') startSubscription(planId);
      return { status: purchaseOutcome, entitlement };
    },
    async restore() {
      assertStoreAvailable();
      if (restorablePlanId) startSubscription(restorablePlanId);
      return entitlement;
    },
    async getEntitlement() {
      assertStoreAvailable();
      return entitlement;
    },
    subscribeToEntitlement: entitlementUpdates.subscribe,
    openSubscriptionPage: async () => showToast('A release build opens the store’s subscription page here.'),

    // Simulation controls
    startSubscription,
    lapseSubscription: () => setEntitlement(INACTIVE_ENTITLEMENT),
    approvePendingPurchase() {
      if (pendingPlanId) startSubscription(pendingPlanId);
    },
    /** @param {'purchased' | 'cancelled' | 'pending' | 'failed'} outcome */
    setPurchaseOutcome(outcome) {
      purchaseOutcome = outcome;
    },
    setRestorablePlan(planId) {
      restorablePlanId = planId;
    },
    setStoreAvailable(isAvailable) {
      isStoreAvailable = isAvailable;
    },
    setTrialEligible(isEligible) {
      isTrialEligible = isEligible;
    },
  };
}
