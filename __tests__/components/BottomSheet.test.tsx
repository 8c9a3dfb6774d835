import { act, cleanup, render, screen } from '@testing-library/react-native';
import { Text, View as MockView, type ModalProps } from 'react-native';

import { BottomSheet } from '../../src/components/BottomSheet';

// Unlike the shared fake, this Modal reports its dismissal only when a test says so, as iOS does
// at the end of the closing animation.
jest.mock('react-native/Libraries/Modal/Modal', () => ({
  __esModule: true,
  default: ({ visible, children, onDismiss, 'aria-label': title }: ModalProps) => (
    <MockView testID={title} {...{ onDismiss }}>
      {visible && children}
    </MockView>
  ),
}));

type SheetState = 'open' | 'closed' | 'unmounted';

function Sheet({ title, state }: { title: string; state: SheetState }) {
  if (state === 'unmounted') return null;
  return (
    <BottomSheet title={title} isVisible={state === 'open'} onClose={jest.fn()}>
      <Text>{title} content</Text>
    </BottomSheet>
  );
}

function Sheets({ menu, prompt }: { menu: SheetState; prompt: SheetState }) {
  return (
    <>
      <Sheet title="Prompt" state={prompt} />
      <Sheet title="Menu" state={menu} />
    </>
  );
}

function renderPromptBehindMenu() {
  render(<Sheets menu="open" prompt="closed" />);
  screen.rerender(<Sheets menu="open" prompt="open" />);
}

function finishDismissal(title: string) {
  act(() => screen.getByTestId(title).props.onDismiss());
}

beforeEach(() => jest.useFakeTimers());

afterEach(() => {
  cleanup();
  jest.runOnlyPendingTimers();
  jest.useRealTimers();
});

test('a sheet waits while another is open', () => {
  renderPromptBehindMenu();

  expect(screen.getByText('Menu content')).toBeOnTheScreen();
  expect(screen.queryByText('Prompt content')).toBeNull();
});

test('a sheet waits while another is closing', () => {
  render(<Sheets menu="open" prompt="closed" />);

  screen.rerender(<Sheets menu="closed" prompt="open" />);

  expect(screen.queryByText('Prompt content')).toBeNull();
});

test('a waiting sheet opens when the other has been dismissed', () => {
  renderPromptBehindMenu();
  screen.rerender(<Sheets menu="closed" prompt="open" />);

  finishDismissal('Menu');

  expect(screen.getByText('Prompt content')).toBeOnTheScreen();
});

test('a waiting sheet opens after a timeout when the other is unmounted', () => {
  renderPromptBehindMenu();
  screen.rerender(<Sheets menu="unmounted" prompt="open" />);
  expect(screen.queryByText('Prompt content')).toBeNull();

  act(() => jest.runOnlyPendingTimers());

  expect(screen.getByText('Prompt content')).toBeOnTheScreen();
});

test('a sheet that is closed while waiting delays no later sheet', () => {
  renderPromptBehindMenu();
  screen.rerender(<Sheets menu="closed" prompt="closed" />);
  finishDismissal('Menu');

  screen.rerender(<Sheets menu="open" prompt="closed" />);

  expect(screen.getByText('Menu content')).toBeOnTheScreen();
});

test('a sheet that is reopened while closing waits for its own dismissal', () => {
  render(<Sheets menu="open" prompt="closed" />);
  screen.rerender(<Sheets menu="closed" prompt="closed" />);
  screen.rerender(<Sheets menu="open" prompt="closed" />);
  expect(screen.queryByText('Menu content')).toBeNull();

  finishDismissal('Menu');

  expect(screen.getByText('Menu content')).toBeOnTheScreen();
});
