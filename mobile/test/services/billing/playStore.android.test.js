import { StoreBilling } from '@/modules/store-billing';
import { createBilling } from '@/services/billing/createBilling';

jest.mock('@/modules/store-billing', () => ({ StoreBilling: {} }));

const PENDING_STATE = 2;
const RECURRING_PHASE = { priceText: '$39.99', isFree: false, period: 'P1Y' };
const BASE_OFFER = { offerToken: 'base', phases: [RECURRING_PHASE] };
const DISCOUNT_OFFER = {
  offerToken: 'discount',
  phases: [{ priceText: '$9.99', isFree: false, period: 'P1Y' }, RECURRING_PHASE],
};

function createTrialOffer(period) {
  return { offerToken: 'trial', phases: [{ priceText: 'Free', isFree: true, period }, RECURRING_PHASE] };
}

function createPurchase(overrides) {
  return {
    productId: 'doughkeep_plus_yearly',
    purchaseToken: 'purchase-token',
    purchaseState: 1,
    isAcknowledged: false,
    isSuspended: false,
    ...overrides,
  };
}

function setOffers(offers) {
  StoreBilling.getProducts = async (productIds) => productIds.map((productId) => ({ productId, offers }));
}

function setPurchaseResult(purchase) {
  StoreBilling.getPurchases.mockResolvedValueOnce([]).mockResolvedValue([purchase]);
}

beforeEach(() => {
  setOffers([BASE_OFFER, createTrialOffer('P1W')]);
  StoreBilling.getPurchases = jest.fn().mockResolvedValue([]);
  StoreBilling.purchaseProduct = jest.fn().mockResolvedValue(0);
  StoreBilling.acknowledgePurchase = jest.fn().mockResolvedValue();
});

describe('getPlans', () => {
  test.each([
    ['P3D', 3],
    ['P1W', 7],
    ['P4W2D', 30],
    ['P1M', 30],
  ])('returns the recurring price and a trial of %s as %i days', async (period, trialDays) => {
    setOffers([BASE_OFFER, createTrialOffer(period)]);

    expect(await createBilling().getPlans()).toContainEqual({ id: 'yearly', priceText: '$39.99', trialDays });
  });

  test('returns no trial when Play lists no free phase', async () => {
    setOffers([DISCOUNT_OFFER, BASE_OFFER]);

    expect(await createBilling().getPlans()).toContainEqual({
      id: 'yearly',
      priceText: '$39.99',
      trialDays: null,
    });
  });
});

describe('purchase', () => {
  test.each([
    ['trial', [BASE_OFFER, createTrialOffer('P1W')]],
    ['base', [DISCOUNT_OFFER, BASE_OFFER]],
  ])('buys the %s offer that getPlans describes', async (offerToken, offers) => {
    setOffers(offers);

    await createBilling().purchase('yearly');

    expect(StoreBilling.purchaseProduct).toHaveBeenCalledWith('doughkeep_plus_yearly', offerToken);
  });

  test('returns an entitlement without expires_at', async () => {
    setPurchaseResult(createPurchase());

    expect(await createBilling().purchase('yearly')).toEqual({
      status: 'purchased',
      entitlement: { active: true, plan: 'yearly', expires_at: null },
    });
  });

  test('returns pending while the payment has not cleared', async () => {
    setPurchaseResult(createPurchase({ purchaseState: PENDING_STATE }));

    expect(await createBilling().purchase('yearly')).toMatchObject({ status: 'pending' });
  });

  test('returns cancelled for responseCode 1', async () => {
    StoreBilling.purchaseProduct.mockResolvedValue(1);

    expect(await createBilling().purchase('yearly')).toMatchObject({ status: 'cancelled' });
  });

  test('rejects for responseCode 6', async () => {
    StoreBilling.purchaseProduct.mockResolvedValue(6);

    await expect(createBilling().purchase('yearly')).rejects.toThrow('responseCode 6');
  });

  test('does not buy a second plan alongside an existing one', async () => {
    StoreBilling.getPurchases.mockResolvedValue([createPurchase()]);

    expect(await createBilling().purchase('weekly')).toMatchObject({ entitlement: { plan: 'yearly' } });
    expect(StoreBilling.purchaseProduct).not.toHaveBeenCalled();
  });
});

describe('getEntitlement', () => {
  test('acknowledges an unacknowledged purchase', async () => {
    StoreBilling.getPurchases.mockResolvedValue([createPurchase()]);

    await createBilling().getEntitlement();

    expect(StoreBilling.acknowledgePurchase).toHaveBeenCalledWith('purchase-token');
  });

  test('stays active when the acknowledgement fails', async () => {
    StoreBilling.getPurchases.mockResolvedValue([createPurchase()]);
    StoreBilling.acknowledgePurchase.mockRejectedValue(new Error('responseCode 12'));

    expect(await createBilling().getEntitlement()).toMatchObject({ active: true });
  });

  test.each([
    [{ isAcknowledged: true }, true],
    [{ purchaseState: PENDING_STATE }, false],
    [{ isSuspended: true }, false],
  ])('for a purchase with %j returns active=%s without acknowledging', async (overrides, active) => {
    StoreBilling.getPurchases.mockResolvedValue([createPurchase(overrides)]);

    expect(await createBilling().getEntitlement()).toMatchObject({ active });
    expect(StoreBilling.acknowledgePurchase).not.toHaveBeenCalled();
  });
});

test("restore returns the account's existing purchase", async () => {
  StoreBilling.getPurchases.mockResolvedValue([createPurchase({ productId: 'doughkeep_plus_weekly' })]);

  expect(await createBilling().restore()).toEqual({ active: true, plan: 'weekly', expires_at: null });
});
