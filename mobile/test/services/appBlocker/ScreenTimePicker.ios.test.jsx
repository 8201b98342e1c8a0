import { fireEvent, render, screen } from '@testing-library/react-native';
import { ScreenTimePicker } from '@/services/appBlocker/ScreenTimePicker';

jest.mock('react-native-device-activity', () => ({ DeviceActivitySelectionSheetView: 'SheetView' }));

const PICKED_APPS = { token: 'first-token', app_count: 1, category_count: 0, website_count: 0 };

function renderPicker() {
  const handleClose = jest.fn();
  render(<ScreenTimePicker pickedApps={PICKED_APPS} onClose={handleClose} />);
  return handleClose;
}

function changeSelection(familyActivitySelection) {
  const nativeEvent = { familyActivitySelection, applicationCount: 3, categoryCount: 1, webDomainCount: 2 };
  fireEvent(screen.root, 'selectionChange', { nativeEvent });
}

test('onClose receives a selection event that arrives 100 ms after the dismissal', () => {
  const handleClose = renderPicker();

  fireEvent(screen.root, 'dismissRequest');
  jest.advanceTimersByTime(100);
  changeSelection('second-token');
  jest.runAllTimers();

  expect(handleClose).toHaveBeenCalledWith({
    token: 'second-token',
    app_count: 3,
    category_count: 1,
    website_count: 2,
  });
});

test('onClose receives the initial pickedApps after a dismissal without changes', () => {
  const handleClose = renderPicker();

  fireEvent(screen.root, 'dismissRequest');
  jest.runAllTimers();

  expect(handleClose).toHaveBeenCalledWith(PICKED_APPS);
});

test('onClose receives null for an empty selection', () => {
  const handleClose = renderPicker();

  changeSelection(null);
  fireEvent(screen.root, 'dismissRequest');
  jest.runAllTimers();

  expect(handleClose).toHaveBeenCalledWith(null);
});
