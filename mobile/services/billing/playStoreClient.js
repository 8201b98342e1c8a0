/** Play's BillingClient behind the functions that appStoreClient also exports. */
import { StoreBilling } from '@/modules/store-billing';

export const SUBSCRIPTION_PAGE_URL = 'https://play.google.com/store/account/subscriptions';

const RESPONSE_CODES = { ok: 0, userCancelled: 1 };
const PURCHASE_STATES = { purchased: 1, pending: 2 };

function findTrialPhase(offer) {
  return offer.phases.find((phase) => phase.isFree);
}

// Play lists only the offers that the user is eligible for. The base plan is the offer with one phase.
function selectOffer(product) {
  return product.offers.find(findTrialPhase) ?? product.offers.find((offer) => offer.phases.length === 1);
}

export async function getProducts(productIds) {
  const products = await StoreBilling.getProducts(productIds);
  return products.map((product) => {
    const offer = selectOffer(product);
    const recurringPhase = offer.phases.at(-1);
    return {
      productId: product.productId,
      priceText: recurringPhase.priceText,
      trialPeriod: findTrialPhase(offer)?.period,
    };
  });
}

export async function getActiveSubscriptions() {
  const purchases = await StoreBilling.getPurchases();
  const activePurchases = purchases.filter(
    (purchase) => purchase.purchaseState === PURCHASE_STATES.purchased && !purchase.isSuspended,
  );
  // Play refunds a purchase that stays unacknowledged for three days. The next query retries a failure.
  await Promise.allSettled(
    activePurchases
      .filter((purchase) => !purchase.isAcknowledged)
      .map((purchase) => StoreBilling.acknowledgePurchase(purchase.purchaseToken)),
  );
  return activePurchases;
}

export async function purchaseProduct(productId) {
  // The plans are separate products, so Play would bill a second one alongside the first.
  const [existingPurchase] = await StoreBilling.getPurchases();
  if (existingPurchase) {
    return existingPurchase.purchaseState === PURCHASE_STATES.pending ? 'pending' : 'purchased';
  }

  const [product] = await StoreBilling.getProducts([productId]);
  const responseCode = await StoreBilling.purchaseProduct(productId, selectOffer(product).offerToken);
  if (responseCode === RESPONSE_CODES.ok) return 'purchased';
  if (responseCode === RESPONSE_CODES.userCancelled) return 'cancelled';
  throw new Error(`Purchasing productId ${productId} returned responseCode ${responseCode}`);
}

/** Play has no separate sync: every query reads the purchases of the signed-in account. */
export async function syncPurchases() {}

export function addPurchasesListener(listener) {
  return StoreBilling.addListener('onPurchasesChange', listener);
}
