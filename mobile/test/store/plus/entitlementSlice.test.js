import { launchStore, restartStore } from '../../support/launchStore';

test('an unavailable store leaves the cached entitlement after a restart', async () => {
  const launch = await launchStore();
  launch.services.billing.startSubscription('yearly');
  launch.services.billing.setStoreAvailable(false);

  const { store } = await restartStore(launch);

  expect(store.getState().entitlement).toMatchObject({ active: true, plan: 'yearly' });
});

test('a refresh that was answered before a purchase does not undo it', async () => {
  const { store, services } = await launchStore();

  const refresh = store.getState().refreshEntitlement();
  services.billing.startSubscription('weekly');
  await refresh;

  expect(store.getState().entitlement.active).toBe(true);
});

test('overlapping purchasePlan calls purchase once', async () => {
  const { store, services } = await launchStore();
  const purchase = jest.spyOn(services.billing, 'purchase');

  await Promise.all([store.getState().purchasePlan('yearly'), store.getState().purchasePlan('weekly')]);

  expect(purchase.mock.calls).toEqual([['yearly']]);
});

test('purchasePlan is ignored while a purchase is pending', async () => {
  const { store, services } = await launchStore();
  services.billing.setPurchaseOutcome('pending');
  await store.getState().purchasePlan('yearly');
  const purchase = jest.spyOn(services.billing, 'purchase');

  store.getState().dismissPurchaseOutcome();
  await store.getState().purchasePlan('weekly');

  expect(purchase).not.toHaveBeenCalled();
});

test('purchasePlan adopts a subscription that the cache lacks instead of buying another', async () => {
  const { store, services } = await launchStore();
  jest
    .spyOn(services.billing, 'getEntitlement')
    .mockResolvedValue({ active: true, plan: 'weekly', expires_at: null });

  await store.getState().purchasePlan('yearly');

  expect(store.getState().entitlement.plan).toBe('weekly');
});

test('deleteEverything keeps the entitlement', async () => {
  const { store } = await launchStore({ scenario: 'block' });

  await store.getState().deleteEverything();

  expect(store.getState().entitlement.active).toBe(true);
});
