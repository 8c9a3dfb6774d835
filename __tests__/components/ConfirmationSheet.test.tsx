import { fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import type { ComponentProps } from 'react';
import { AccessibilityInfo, ScrollView } from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';

import { ConfirmationSheet } from '../../src/components/ConfirmationSheet';

function renderSheet(overrides: Partial<ComponentProps<typeof ConfirmationSheet>> = {}) {
  const onClose = jest.fn();
  render(
    <ConfirmationSheet
      isVisible
      title="Delete?"
      message="It is permanent."
      confirmLabel="Delete"
      onConfirm={jest.fn()}
      onClose={onClose}
      {...overrides}
    />,
  );
  return { onClose };
}

test('Cancel closes the sheet', async () => {
  const { onClose } = renderSheet();

  await userEvent.press(screen.getByRole('button', { name: 'Cancel' }));

  expect(onClose).toHaveBeenCalledTimes(1);
});

test.each(['Cancel', 'Close'])('%s is ignored during the request', async (name) => {
  const { onClose } = renderSheet({ isLoading: true });

  await userEvent.press(screen.getByRole('button', { name }));

  expect(onClose).not.toHaveBeenCalled();
});

test("Android's back button is ignored during the request", () => {
  const { onClose } = renderSheet({ isLoading: true });

  fireEvent(screen.getByText('Delete?'), 'requestClose');

  expect(onClose).not.toHaveBeenCalled();
});

test('an error is announced to the screen reader', () => {
  renderSheet({ error: 'Needs a connection' });

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Needs a connection');
});

test('the content scrolls to its end when the keyboard opens', () => {
  renderSheet();
  const [eventName, listener] = jest.mocked(KeyboardEvents.addListener).mock.lastCall!;

  listener({
    height: 300,
    duration: 0,
    timestamp: 0,
    target: 1,
    type: 'default',
    appearance: 'light',
  });

  expect(eventName).toBe('keyboardDidShow');
  expect(screen.UNSAFE_getByType(ScrollView).instance.scrollToEnd).toHaveBeenCalledTimes(1);
});
