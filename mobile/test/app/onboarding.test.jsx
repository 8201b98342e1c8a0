import { screen } from '@testing-library/react-native';
import { enterText, getCurrentRouteName, pressControl, renderApp } from '../support/renderApp';

test('the third welcome panel leads to the guess', async () => {
  await renderApp();

  await pressControl('Next');
  await pressControl('Next');
  await pressControl('Get started');

  expect(getCurrentRouteName()).toBe('Guess');
});

test('the guess is stored in minor units of the currency chosen after typing it', async () => {
  const { store } = await renderApp({ route: 'Guess' });

  await enterText('Your guess', '250,000');
  await pressControl('Currency: USD');
  await enterText('Search currencies', 'yen');
  await pressControl('Japanese yen', 'radio');
  await pressControl('Continue');

  expect(store.getState().profile).toMatchObject({ currency: 'JPY', guess_amount: 250000 });
});

test('a guess that is not an amount shows an error beside the field', async () => {
  await renderApp({ route: 'Guess' });

  await enterText('Your guess', 'lots');
  await pressControl('Continue');

  expect(screen.getByRole('alert')).toHaveTextContent('That doesn’t look like an amount.');
});
