import { screen } from '@testing-library/react-native';
import { mockScreenshots } from '../support/importHelpers';
import { pressControl, renderApp } from '../support/renderApp';

test('two screenshots list their orders in Review, and confirming shows the summed total', async () => {
  const { services } = await renderApp({ route: 'ChoosePath' });
  mockScreenshots(services, [
    [
      { restaurant: 'Slice Society', date: '2026-12-28', total: 27_80 },
      { restaurant: 'Golden Wok', date: '2026-12-22', total: 33_45 },
    ],
    [{ restaurant: 'Saffron Lane', date: '2026-12-19', total: 38_20 }],
  ]);

  await pressControl(/Import screenshots/);
  await pressControl('Allow AI');
  await pressControl('Choose up to 30 screenshots');

  expect(screen.getByRole('button', { name: /Slice Society/ })).toHaveTextContent(/\$27\.80/);
  expect(screen.getByRole('button', { name: /Golden Wok/ })).toHaveTextContent(/\$33\.45/);
  expect(screen.getByRole('button', { name: /Saffron Lane/ })).toHaveTextContent(/\$38\.20/);

  await pressControl('Confirm 3 orders');

  expect(screen.getByRole('heading', { name: /You’ve spent \$99\.45 3 orders/ })).toBeOnTheScreen();
});
