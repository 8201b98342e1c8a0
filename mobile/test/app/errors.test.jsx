import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { ErrorBoundary } from '@/app/errors/ErrorBoundary';
import { createFakeServices } from '../support/createFakeServices';
import { getCurrentRouteName, pressControl, renderApp, setSwitch } from '../support/renderApp';

test('a failed write shows the save failure banner', async () => {
  const { services } = await renderApp({ scenario: 'onboarded', route: 'Settings' });
  services.storage.failAfterWrites(0);

  await setSwitch('Allow AI', false);

  expect(screen.getByText('Your last change isn’t saved')).toBeOnTheScreen();
});

test('a successful retry removes the save failure banner', async () => {
  const { services } = await renderApp({ scenario: 'onboarded', route: 'Settings' });
  services.storage.failAfterWrites(0);
  await setSwitch('Allow AI', false);
  services.storage.failAfterWrites(Infinity);

  await pressControl('Try again');

  expect(screen.queryByText('Your last change isn’t saved')).toBeNull();
});

test('newer-version storage asks for an update', async () => {
  const services = createFakeServices();
  services.storage.entries.set('doughkeep/manifest', '{"version":99}');

  await renderApp({ services });

  expect(screen.getByText('Time for an update')).toBeOnTheScreen();
});

test('retrying after a transient read error opens the app', async () => {
  const services = createFakeServices();
  jest.spyOn(services.storage, 'getItem').mockRejectedValueOnce(new Error('The database is locked'));
  await renderApp({ services });

  await pressControl('Try again');

  expect(getCurrentRouteName()).toBe('Welcome');
});

test('ErrorBoundary remounts its children after a render error', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const Child = jest.fn(() => {
    throw new Error('Render failure');
  });
  render(
    <ErrorBoundary>
      <Child />
    </ErrorBoundary>,
  );
  consoleError.mockRestore();
  Child.mockImplementation(() => <Text>Recovered</Text>);

  await pressControl('Back to the app');

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
