import { screen } from '@testing-library/react-native';
import { ApiError } from '@/services/api/ApiError';
import {
  createImageUris,
  createPickedFile,
  mockExtractResults,
  mockScreenshots,
} from '../support/importHelpers';
import { applyChange, getCurrentRouteName, pressControl, renderApp, restartApp } from '../support/renderApp';

const CHOOSE_LABEL = 'Choose up to 30 screenshots';

function openImport() {
  return renderApp({ scenario: 'onboarded', route: 'Import' });
}

test('an offline import is reached from Home after a restart and continues to Review when online', async () => {
  const app = await openImport();
  mockScreenshots(app.services, [[{}]]);
  await applyChange(() => app.services.network.setOnline(false));
  await pressControl(CHOOSE_LABEL);

  await restartApp(app);
  await pressControl(/Will read when online/);
  await applyChange(() => app.services.network.setOnline(true));

  expect(screen.getByText('1 order from 1 screenshot')).toBeOnTheScreen();
});

test('a timeout shows its reason, and "Try again" continues to Review', async () => {
  const { services } = await openImport();
  mockScreenshots(services, [new ApiError({ code: 'timeout' })]);
  await pressControl(CHOOSE_LABEL);
  expect(screen.getByText('That took too long')).toBeOnTheScreen();

  mockExtractResults(services, [[{}]]);
  await pressControl('Try again');

  expect(getCurrentRouteName()).toBe('Review');
});

test('declining the provider sends no image and returns to Import', async () => {
  const { services } = await openImport();
  services.readerApi.fetchReader.mockResolvedValue({ provider_name: 'Acme' });
  mockScreenshots(services, [[{}]]);

  await pressControl(CHOOSE_LABEL);
  await pressControl('Don’t send');

  expect(services.readerApi.extractOrders).not.toHaveBeenCalled();
  expect(getCurrentRouteName()).toBe('Import');
});

test('only 30 screenshots are queued when the picker returns more', async () => {
  const { services } = await openImport();
  services.photos.pickImages.mockResolvedValue(createImageUris(31));
  await applyChange(() => services.network.setOnline(false));

  await pressControl(CHOOSE_LABEL);

  expect(screen.getByText('0 of 30 done')).toBeOnTheScreen();
});

test('"Choose a file" is busy before parsing starts', async () => {
  const { services } = await renderApp({ route: 'FileImport' });
  const file = createPickedFile('');
  file.readBytes.mockReturnValue(new Promise(() => {}));
  services.documents.pickFiles.mockResolvedValue([file]);

  await pressControl('Choose a file');

  expect(screen.getByRole('button', { name: 'Choose a file' })).toBeBusy();
});

test('a file that is not an export is explained', async () => {
  const { services } = await renderApp({ route: 'FileImport' });
  services.documents.pickFiles.mockResolvedValue([createPickedFile('Date,Payee')]);

  await pressControl('Choose a file');

  expect(screen.getByText(/doesn’t look like a history/)).toBeOnTheScreen();
});
