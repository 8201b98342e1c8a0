import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { Button } from '@/components/Button';

test('Button ignores a press while the promise of the previous one is pending', () => {
  const onPress = jest.fn(() => new Promise(() => {}));
  render(<Button label="Save" onPress={onPress} />);

  fireEvent.press(screen.getByRole('button'));
  fireEvent.press(screen.getByRole('button'));

  expect(onPress).toHaveBeenCalledTimes(1);
});

test('Button announces a rejection that onPress does not handle', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  render(<Button label="Save" onPress={() => Promise.reject(new Error('Save failure'))} />);

  await act(async () => fireEvent.press(screen.getByRole('button')));
  consoleError.mockRestore();

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'That didn’t work. Please try again.',
  );
});
