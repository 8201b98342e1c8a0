import { screen } from '@testing-library/react-native';
import { renderCookTab } from '../support/fridgeFlow';
import { pressControl, renderApp } from '../support/renderApp';

test('a free user sees the weekly fakeaway with its leftover saving explained', async () => {
  await renderCookTab({ scenario: 'onboarded' });

  expect(screen.getByText('+$60')).toBeOnTheScreen();
  expect(
    screen.getByText('Typical prices. Each of 3 leftover portions costs you $4 instead of $24.'),
  ).toBeOnTheScreen();
});

test('the vegetarian preference replaces a fakeaway with meat', async () => {
  await renderCookTab({ scenario: 'onboarded' });

  await pressControl('Vegetarian', 'checkbox');

  expect(screen.getByRole('heading', { name: 'Frying-pan margherita' })).toBeOnTheScreen();
});

test('the shared shopping list omits checked items', async () => {
  const { services } = await renderApp({
    scenario: 'onboarded',
    route: 'Recipe',
    params: { recipeId: 'potato_omelette' },
  });

  await pressControl('Cooking oil, 4 tbsp', 'checkbox');
  await pressControl('Share list · 3 items');

  expect(services.sharing.shareText).toHaveBeenCalledWith(
    'Shopping list: Spanish potato omelette\n• Potatoes: 12 oz\n• Onions: 1\n• Eggs: 5',
  );
});

test('"Hungry right now?" opens 3 meals of at most 15 minutes for a free user', async () => {
  await renderCookTab({ scenario: 'onboarded' });

  await pressControl(/Hungry right now/);

  expect(screen.getAllByText(/^(\d|1[0-5]) min$/)).toHaveLength(3);
});
