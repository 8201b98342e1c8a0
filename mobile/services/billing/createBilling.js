import { Linking, Platform } from 'react-native';
import { countPeriodDays, INACTIVE_ENTITLEMENT, PRODUCT_IDS } from './plans';

/**
 * @typedef {{ id: 'yearly' | 'weekly', priceText: string, trialDays: number | null }} Plan
 * @typedef {{ active: boolean, plan: Plan['id'] | null, expires_at: string | null }} Entitlement
 *   `expires_at` is null on Android and in the past during a grace period, so only `active` grants access.
 */

const PLAN_IDS = Object.keys(PRODUCT_IDS);

const loadStoreClient = Platform.select({
  ios: () => require('./appStoreClient'),
  android: () => require('./playStoreClient'),
});

function findByPlan(records, planId) {
  return records.find((record) => record.productId === PRODUCT_IDS[planId]);
}

/** Sells Doughkeep Plus through the platform's store. Its calls reject when the store fails. */
export function createBilling() {
  const storeClient = loadStoreClient();

  /** @returns {Promise<Plan[]>} */
  async function getPlans() {
    const products = await storeClient.getProducts(Object.values(PRODUCT_IDS));
    return PLAN_IDS.map((planId) => {
      const product = findByPlan(products, planId);
      if (!product) throw new Error(`The store has no productId ${PRODUCT_IDS[planId]}`);
      const trialDays = product.trialPeriod ? countPeriodDays(product.trialPeriod) : null;
      return { id: planId, priceText: product.priceText, trialDays };
    });
  }

  /** @returns {Promise<Entitlement>} */
  async function getEntitlement() {
    const subscriptions = await storeClient.getActiveSubscriptions();
    const planId = PLAN_IDS.find((id) => findByPlan(subscriptions, id));
    if (!planId) return INACTIVE_ENTITLEMENT;
    return { active: true, plan: planId, expires_at: findByPlan(subscriptions, planId).expiresAt ?? null };
  }

  /** @returns {Promise<{ status: 'purchased' | 'pending' | 'cancelled', entitlement: Entitlement }>} */
  async function purchase(planId) {
    const status = await storeClient.purchaseProduct(PRODUCT_IDS[planId]);
    const entitlement = await getEntitlement();
    // A store can accept a purchase before its payment clears.
    return { status: status === 'purchased' && !entitlement.active ? 'pending' : status, entitlement };
  }

  async function restore() {
    await storeClient.syncPurchases();
    return getEntitlement();
  }

  /** Reports purchases that complete outside `purchase`. The stores send no event for a lapse. */
  function subscribeToEntitlement(listener) {
    const subscription = storeClient.addPurchasesListener(async () => {
      // An unavailable store leaves the listener with its cached entitlement.
      const entitlement = await getEntitlement().catch(() => null);
      if (entitlement) listener(entitlement);
    });
    return () => subscription.remove();
  }

  return {
    getPlans,
    getEntitlement,
    purchase,
    restore,
    subscribeToEntitlement,
    openSubscriptionPage: () => Linking.openURL(storeClient.SUBSCRIPTION_PAGE_URL),
  };
}
