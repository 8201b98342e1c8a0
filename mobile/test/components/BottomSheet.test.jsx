import { fireEvent, render, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { BottomSheet } from '@/components/BottomSheet';

function pressAndroidBack() {
  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
}

function renderNestedSheets() {
  const handlers = { closeOuter: jest.fn(), closeInner: jest.fn() };
  render(
    <BottomSheet title="Outer" onClose={handlers.closeOuter}>
      <BottomSheet title="Inner" onClose={handlers.closeInner} />
    </BottomSheet>,
  );
  return handlers;
}

test('Android back closes only the topmost sheet', () => {
  const { closeOuter, closeInner } = renderNestedSheets();

  pressAndroidBack();

  expect(closeInner).toHaveBeenCalledTimes(1);
  expect(closeOuter).not.toHaveBeenCalled();
});

test('a covered sheet is hidden from screen readers', () => {
  renderNestedSheets();

  expect(screen.getByRole('heading')).toHaveTextContent('Inner');
});

test('Android back asks before closing a sheet with unsaved changes', () => {
  const onClose = jest.fn();
  render(<BottomSheet title="Edit" hasUnsavedChanges onClose={onClose} />);

  pressAndroidBack();

  expect(onClose).not.toHaveBeenCalled();
  expect(screen.getByText('Throw away your changes?')).toBeOnTheScreen();
});
