import { screen } from '@testing-library/react-native';
import { enterText, pressControl, renderApp } from '../../support/renderApp';

test('a new budget appears on Home', async () => {
  await renderApp({ scenario: 'subscriber', route: 'Budget' });

  await pressControl('Set my budget');
  await enterText('Weekly budget', '60');
  await pressControl('Start my budget');
  await pressControl('Back');

  expect(screen.getByText('$0 of $60 spent')).toBeOnTheScreen();
});

test.each([
  ['36.20', 'Nearly spent'],
  ['52.20', 'Over budget'],
])('logging $%s after $27.80 of an $80 budget shows "%s"', async (totalText, expectedLabel) => {
  await renderApp({ scenario: 'budget', route: 'Budget' });

  await pressControl('Log an order');
  await enterText('Order total', totalText);
  await pressControl('Done');

  expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
});
