import { act, render, screen, userEvent } from '@testing-library/react-native';

import { showToast, ToastHost } from '../../src/components/Toast';

test("pressing a toast's action runs it and removes the toast", async () => {
  const onUndo = jest.fn();
  render(<ToastHost />);
  act(() => showToast('Removed Mei Lin', { action: { label: 'Undo', onPress: onUndo } }));

  await userEvent.press(screen.getByRole('button', { name: 'Undo' }));

  expect(onUndo).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Removed Mei Lin')).toBeNull();
});
