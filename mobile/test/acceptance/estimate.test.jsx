import { screen } from '@testing-library/react-native';
import { enterText, getCurrentRouteName, pressControl, renderApp } from '../support/renderApp';
import { advanceCountUp, enterEstimate } from '../support/revealSteps';

test('on a fresh install, an estimate of 3 orders a week at 30 for 2 years reveals 9,360', async () => {
  await renderApp();

  await pressControl('Next');
  await pressControl('Next');
  await pressControl('Get started');
  await enterText('Your guess', '2500');
  await pressControl('Continue');
  await pressControl(/Quick estimate/);
  await pressControl('Not now');
  await enterEstimate({ ordersPerWeek: '3', averageOrder: '30', years: '2' });
  await pressControl('Reveal my total');
  await advanceCountUp();

  expect(getCurrentRouteName()).toBe('Reveal');
  expect(screen.getByRole('heading', { name: /You’ve spent about/ })).toHaveTextContent(/\$9,360An estimate/);
  expect(screen.getByText('Your guess was 73% off')).toBeOnTheScreen();
});
