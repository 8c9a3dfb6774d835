import { act, render, screen, userEvent } from '@testing-library/react-native';
import { KeyboardController, useKeyboardState } from 'react-native-keyboard-controller';
import Toast from 'react-native-toast-message';

import { showToast, ToastHost } from '../../src/components/Toast';

test("pressing a toast's action runs it and removes the toast", async () => {
  const onUndo = jest.fn();
  render(<ToastHost />);
  act(() => showToast('Removed Mei Lin', { action: { label: 'Undo', onPress: onUndo } }));

  await userEvent.press(screen.getByRole('button', { name: 'Undo' }));

  expect(onUndo).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Removed Mei Lin')).toBeNull();
});

test('a toast is positioned above the keyboard', () => {
  const keyboard = { ...KeyboardController.state(), isVisible: true, height: 300 };
  jest.mocked(useKeyboardState).mockImplementationOnce((select) => select?.(keyboard));

  render(<ToastHost />);

  expect(screen.UNSAFE_getByType(Toast).props.bottomOffset).toBe(388);
});
