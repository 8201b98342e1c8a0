import { screen } from '@testing-library/react-native';
import { renderCookTab, submitFridgePhoto, takeFridgePhoto } from '../support/fridgeFlow';
import { applyChange, getCurrentRouteName, pressControl, renderApp } from '../support/renderApp';

describe('camera', () => {
  test('a free user gets the paywall instead of the camera', async () => {
    await renderCookTab({ scenario: 'onboarded' });

    await pressControl('Take a fridge photo');

    expect(getCurrentRouteName()).toBe('Paywall');
  });

  test('the preview starts after a denied permission is granted in the system settings', async () => {
    const { services } = await renderCookTab();
    services.camera.setPermissionStatus('denied');
    await pressControl('Take a fridge photo');
    await pressControl('Open settings');

    services.camera.setPermissionStatus('granted');
    await applyChange(services.lifecycle.enterForeground);

    expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled();
  });

  test('Retake returns to the preview without storing the photo', async () => {
    const { services } = await renderCookTab();
    await takeFridgePhoto();

    await pressControl('Retake');

    expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled();
    expect(services.photos.savePhoto).not.toHaveBeenCalled();
  });

  test('Back from the meal ideas skips the camera', async () => {
    await renderCookTab();
    await submitFridgePhoto();

    await pressControl('Back');

    expect(getCurrentRouteName()).toBe('Cook');
  });
});

describe('photo result', () => {
  test('a result with 1 ingredient opens the picker with that ingredient checked', async () => {
    await renderCookTab({ ingredients: ['milk'] });

    await submitFridgePhoto();

    expect(screen.getByText('We only spotted milk')).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: 'Milk' })).toBeChecked();
  });

  test('the photo is sent only after the named provider is accepted', async () => {
    const { services } = await renderCookTab();
    services.readerApi.fetchReader.mockResolvedValue({ provider_name: 'Example AI' });
    await submitFridgePhoto();
    expect(services.readerApi.suggestMeals).not.toHaveBeenCalled();

    await pressControl('Allow and read');

    expect(services.readerApi.suggestMeals).toHaveBeenCalledTimes(1);
  });

  test('"Pick ingredients instead" opens the picker when meal ideas already exist', async () => {
    const { store, services } = await renderApp({ scenario: 'kitchen-stocked', route: 'Fridge' });
    services.readerApi.suggestMeals.mockReturnValue(new Promise(() => {}));
    await applyChange(() => store.getState().submitFridgePhoto('file:///fridge.jpg'));

    await pressControl('Pick ingredients instead');

    expect(screen.getByRole('checkbox', { name: 'Eggs' })).toBeChecked();
  });

  test('"Try again" resends a photo that timed out', async () => {
    const { services } = await renderCookTab();
    services.readerApi.suggestMeals.mockRejectedValueOnce({ code: 'timeout' });
    await submitFridgePhoto();

    await pressControl('Try again');

    expect(screen.getByText('Egg fried rice')).toBeOnTheScreen();
  });
});

describe('meal ideas', () => {
  test('picked ingredients yield meals without a network call when ai_allowed is false', async () => {
    const { services } = await renderCookTab({ scenario: 'kitchen-ai-off' });

    await pressControl('Pick ingredients');
    await pressControl('Eggs', 'checkbox');
    await pressControl('Cheese', 'checkbox');
    await pressControl('See 8 meal ideas');

    expect(screen.getByText('Cheese omelette')).toBeOnTheScreen();
    expect(services.readerApi.fetchReader).not.toHaveBeenCalled();
    expect(services.readerApi.suggestMeals).not.toHaveBeenCalled();
  });

  test('removing a chip lists that ingredient as missing', async () => {
    await renderApp({ scenario: 'kitchen-stocked', route: 'Fridge' });

    await pressControl('Remove Eggs');

    expect(screen.getByRole('button', { name: /Egg fried rice/ })).toHaveTextContent(/Needs eggs/);
  });

  test('a meal idea opens its recipe with the available ingredients checked', async () => {
    await renderApp({ scenario: 'kitchen-stocked', route: 'Fridge' });

    await pressControl(/Chicken fajitas/);

    expect(screen.getByRole('checkbox', { name: 'Onions, 1' })).toBeChecked();
    expect(screen.getByRole('checkbox', { name: 'Tortillas, 4' })).not.toBeChecked();
  });
});
