import { screen } from '@testing-library/react-native';
import { pressControl, renderApp } from '../support/renderApp';

test('the photo of a goal at 50% saved has a blurRadius of 15', async () => {
  await renderApp({ scenario: 'missed-yesterday' });

  await pressControl('Goals', 'tab');

  expect(screen.getByText('$400 of $800')).toBeOnTheScreen();
  expect(screen.getByLabelText('Photo of Flight to Tokyo')).toHaveProp('blurRadius', 15);
});
