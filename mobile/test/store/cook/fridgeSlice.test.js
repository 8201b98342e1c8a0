import { flushPromises, launchStore, restartStore } from '../../support/launchStore';

async function launchWithPhotoResponse(response) {
  const app = await launchStore({ scenario: 'kitchen-empty' });
  app.services.readerApi.suggestMeals.mockResolvedValue(response);
  return app;
}

async function submitPhoto(store) {
  await store.getState().submitFridgePhoto('file:///fridge.jpg');
  await flushPromises();
}

async function launchWithQueuedPhoto() {
  const app = await launchWithPhotoResponse({ ingredients: ['egg'] });
  app.services.network.setOnline(false);
  await submitPhoto(app.store);
  return app;
}

test('a photo result is merged into kitchenIngredientIds without duplicates', async () => {
  const { store } = await launchWithPhotoResponse({ ingredients: ['egg', 'milk'] });
  store.setState({ kitchenIngredientIds: ['rice', 'egg'] });

  await submitPhoto(store);

  expect(store.getState().kitchenIngredientIds).toEqual(['rice', 'egg', 'milk']);
});

test('kitchenIngredientIds survives a restart', async () => {
  const app = await launchWithPhotoResponse({ ingredients: ['egg'] });
  await submitPhoto(app.store);

  const { store } = await restartStore(app);

  expect(store.getState().kitchenIngredientIds).toEqual(['egg']);
});

test('a queued photo is deleted after it is read', async () => {
  const { services } = await launchWithQueuedPhoto();

  services.network.setOnline(true);
  await flushPromises();

  expect(await services.photos.listPhotoNames()).toEqual([]);
});

test('a photo that is read before the next save completes is deleted', async () => {
  const { store, services } = await launchWithPhotoResponse({ ingredients: ['egg'] });

  await submitPhoto(store);

  expect(await services.photos.listPhotoNames()).toEqual([]);
});

test('a response with a failure_code fails the request', async () => {
  const { store } = await launchWithPhotoResponse({ ingredients: [], failure_code: 'unreadable' });

  await submitPhoto(store);

  expect(store.getState().imageRequests).toMatchObject([{ status: 'failed', failure_code: 'unreadable' }]);
});

test('a second photo replaces the queued one', async () => {
  const { store } = await launchWithQueuedPhoto();

  await submitPhoto(store);

  expect(store.getState().imageRequests).toMatchObject([{ photo_name: 'photo-2.jpg' }]);
});

test('a queued photo is not sent after ai_allowed becomes false', async () => {
  const { store, services } = await launchWithQueuedPhoto();

  store.getState().updateProfile({ ai_allowed: false });
  services.network.setOnline(true);
  await flushPromises();

  expect(services.readerApi.suggestMeals).not.toHaveBeenCalled();
});
