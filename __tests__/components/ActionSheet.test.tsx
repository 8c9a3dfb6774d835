import { fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { useState } from 'react';

import { ActionSheet } from '../../src/components/ActionSheet';

const onBlock = jest.fn();

function Menu() {
  const [isVisible, setIsVisible] = useState(true);
  return (
    <ActionSheet
      isVisible={isVisible}
      onClose={() => setIsVisible(false)}
      actions={[{ label: 'Block', icon: 'ban', onPress: onBlock }]}
    />
  );
}

test('pressing an action closes the sheet and runs the action once', async () => {
  render(<Menu />);

  await userEvent.press(screen.getByRole('button', { name: 'Block' }));

  expect(screen.queryByText('Block')).toBeNull();
  expect(onBlock).toHaveBeenCalledTimes(1);
});

test("Android's back button closes the sheet and runs no action", () => {
  render(<Menu />);

  fireEvent(screen.getByText('Block'), 'requestClose');

  expect(screen.queryByText('Block')).toBeNull();
  expect(onBlock).not.toHaveBeenCalled();
});
