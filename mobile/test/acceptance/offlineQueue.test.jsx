import { screen } from '@testing-library/react-native';
import { renderCookTab, submitFridgePhoto } from '../support/fridgeFlow';
import { applyChange, pressControl, restartApp } from '../support/renderApp';

async function submitPhotoOffline() {
  const app = await renderCookTab({ ingredients: ['egg', 'rice', 'onion'] });
  await applyChange(() => app.services.network.setOnline(false));
  await submitFridgePhoto();
  return app;
}

test('a fridge photo taken offline is queued without a request', async () => {
  const { services } = await submitPhotoOffline();

  expect(screen.getByText('Will read when online')).toBeOnTheScreen();
  expect(services.readerApi.suggestMeals).not.toHaveBeenCalled();
});

test('a queued fridge photo yields meal ideas after reconnecting', async () => {
  const { services } = await submitPhotoOffline();

  await applyChange(() => services.network.setOnline(true));

  expect(screen.getByText('Egg fried rice')).toBeOnTheScreen();
  expect(services.readerApi.suggestMeals).toHaveBeenCalledTimes(1);
});

test('a queued fridge photo survives a restart while offline', async () => {
  const { services } = await restartApp(await submitPhotoOffline());
  await pressControl('Cook', 'tab');
  expect(screen.getByText('Will read when online')).toBeOnTheScreen();
  expect(await services.photos.listPhotoNames()).toEqual(['photo-1.jpg']);

  await applyChange(() => services.network.setOnline(true));

  expect(screen.getByText('Top pick: Egg fried rice')).toBeOnTheScreen();
});
