import { pressControl, renderApp } from './renderApp';

/** Opens the Cook tab for a subscriber whose fridge photos show `ingredients`. */
export async function renderCookTab({
  scenario = 'kitchen-empty',
  ingredients = ['egg', 'rice', 'onion'],
} = {}) {
  const app = await renderApp({ scenario, route: 'Tabs', params: { screen: 'Cook' } });
  app.services.readerApi.suggestMeals.mockResolvedValue({ ingredients, meals: [], failure_code: null });
  return app;
}

export async function takeFridgePhoto() {
  await pressControl('Take a fridge photo');
  await pressControl('Continue');
  await pressControl('Take photo');
}

export async function submitFridgePhoto() {
  await takeFridgePhoto();
  await pressControl('Use photo');
}
