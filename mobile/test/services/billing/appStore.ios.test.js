import { Linking } from 'react-native';
import { StoreBilling } from '@/modules/store-billing';
import { createBilling } from '@/services/billing/createBilling';

jest.mock('@/modules/store-billing', () => ({ StoreBilling: {} }));

const WEEKLY_PRODUCT = { productId: 'doughkeep_plus_weekly', priceText: '£2.99' };
const YEARLY_PRODUCT = { productId: 'doughkeep_plus_yearly', priceText: '£34.99', trialPeriod: 'P1W' };
const YEARLY_TRANSACTION = { productId: 'doughkeep_plus_yearly', expiresAt: '2027-01-15T08:00:00Z' };
const YEARLY_ENTITLEMENT = { active: true, plan: 'yearly', expires_at: '2027-01-15T08:00:00Z' };
const NO_ENTITLEMENT = { active: false, plan: null, expires_at: null };

function emitPurchasesChange() {
  const [, listener] = StoreBilling.addListener.mock.lastCall;
  return listener();
}

beforeEach(() => {
  StoreBilling.getProducts = jest.fn().mockResolvedValue([WEEKLY_PRODUCT, YEARLY_PRODUCT]);
  StoreBilling.getEntitlements = jest.fn().mockResolvedValue([YEARLY_TRANSACTION]);
  StoreBilling.purchaseProduct = jest.fn().mockResolvedValue('purchased');
  StoreBilling.syncPurchases = jest.fn().mockResolvedValue();
  StoreBilling.addListener = jest.fn();
});

test("getPlans returns the store's prices and trial, yearly first", async () => {
  expect(await createBilling().getPlans()).toEqual([
    { id: 'yearly', priceText: '£34.99', trialDays: 7 },
    { id: 'weekly', priceText: '£2.99', trialDays: null },
  ]);
});

test('getPlans rejects when a product is missing', async () => {
  StoreBilling.getProducts.mockResolvedValue([WEEKLY_PRODUCT]);

  await expect(createBilling().getPlans()).rejects.toThrow('no productId doughkeep_plus_yearly');
});

test('getEntitlement stays active in a grace period after expires_at', async () => {
  StoreBilling.getEntitlements.mockResolvedValue([
    { ...YEARLY_TRANSACTION, expiresAt: '2020-01-15T08:00:00Z' },
  ]);

  expect(await createBilling().getEntitlement()).toMatchObject({ active: true });
});

test('getEntitlement does not show the sign-in prompt of a sync', async () => {
  await createBilling().getEntitlement();

  expect(StoreBilling.syncPurchases).not.toHaveBeenCalled();
});

test("purchase buys the plan's product and returns the entitlement", async () => {
  expect(await createBilling().purchase('yearly')).toEqual({
    status: 'purchased',
    entitlement: YEARLY_ENTITLEMENT,
  });
  expect(StoreBilling.purchaseProduct).toHaveBeenCalledWith('doughkeep_plus_yearly');
});

test.each(['pending', 'cancelled'])('a %s purchase grants nothing', async (status) => {
  StoreBilling.purchaseProduct.mockResolvedValue(status);
  StoreBilling.getEntitlements.mockResolvedValue([]);

  expect(await createBilling().purchase('yearly')).toEqual({ status, entitlement: NO_ENTITLEMENT });
});

test('restore returns the entitlement that the sync fetched', async () => {
  StoreBilling.getEntitlements.mockResolvedValue([]);
  StoreBilling.syncPurchases.mockImplementation(async () => {
    StoreBilling.getEntitlements.mockResolvedValue([YEARLY_TRANSACTION]);
  });

  expect(await createBilling().restore()).toEqual(YEARLY_ENTITLEMENT);
});

test.each([
  ['getPlans', 'getProducts'],
  ['getEntitlement', 'getEntitlements'],
  ['restore', 'syncPurchases'],
  ['purchase', 'purchaseProduct'],
])('%s rejects when %s fails', async (methodName, functionName) => {
  StoreBilling[functionName].mockRejectedValue(new Error('networkError'));

  await expect(createBilling()[methodName]('yearly')).rejects.toThrow('networkError');
});

test('subscribeToEntitlement reports a transaction update', async () => {
  const listener = jest.fn();
  createBilling().subscribeToEntitlement(listener);

  await emitPurchasesChange();

  expect(listener).toHaveBeenCalledWith(YEARLY_ENTITLEMENT);
});

test('subscribeToEntitlement reports nothing while the store is unavailable', async () => {
  const listener = jest.fn();
  createBilling().subscribeToEntitlement(listener);
  StoreBilling.getEntitlements.mockRejectedValue(new Error('networkError'));

  await emitPurchasesChange();

  expect(listener).not.toHaveBeenCalled();
});

test("openSubscriptionPage opens the App Store's page", async () => {
  await createBilling().openSubscriptionPage();

  expect(Linking.openURL).toHaveBeenCalledWith('https://apps.apple.com/account/subscriptions');
});
