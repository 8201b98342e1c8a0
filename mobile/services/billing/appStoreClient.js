/** StoreKit 2 behind the functions that playStoreClient also exports. */
import { StoreBilling } from '@/modules/store-billing';

export const SUBSCRIPTION_PAGE_URL = 'https://apps.apple.com/account/subscriptions';

/** @returns {Promise<{ productId: string, priceText: string, trialPeriod?: string }[]>} */
export function getProducts(productIds) {
  return StoreBilling.getProducts(productIds);
}

/** @returns {Promise<{ productId: string, expiresAt?: string }[]>} */
export function getActiveSubscriptions() {
  return StoreBilling.getEntitlements();
}

/** @returns {Promise<'purchased' | 'pending' | 'cancelled'>} */
export function purchaseProduct(productId) {
  return StoreBilling.purchaseProduct(productId);
}

/** Shows a sign-in prompt, so it runs only when the user taps Restore. */
export function syncPurchases() {
  return StoreBilling.syncPurchases();
}

export function addPurchasesListener(listener) {
  return StoreBilling.addListener('onPurchasesChange', listener);
}
