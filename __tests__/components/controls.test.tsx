import { render, screen, userEvent } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { Button } from '../../src/components/Button';
import { SwitchRow } from '../../src/components/SwitchRow';
import { TextField } from '../../src/components/TextField';

test('a loading button ignores presses', async () => {
  const onPress = jest.fn();
  render(<Button label="Register" isLoading onPress={onPress} />);

  await userEvent.press(screen.getByRole('button', { name: 'Register', busy: true }));

  expect(onPress).not.toHaveBeenCalled();
});

test('pressing a switch row reports the opposite value', async () => {
  const onValueChange = jest.fn();
  render(<SwitchRow title="Community news" value onValueChange={onValueChange} />);

  await userEvent.press(screen.getByRole('switch', { name: 'Community news', checked: true }));

  expect(onValueChange).toHaveBeenCalledWith(false);
});

test('the counter of a text field counts code points of the trimmed text', () => {
  render(<TextField label="Role" value=" 🚀🚀 " characterLimit={60} />);

  expect(screen.getByText('2/60')).toBeOnTheScreen();
});

test('the error of a text field replaces its hint', () => {
  render(<TextField label="Link" hint="Optional" error="Enter a web address." />);

  expect(screen.getByRole('alert')).toHaveTextContent('Enter a web address.');
  expect(screen.queryByText('Optional')).toBeNull();
});

test('the error of a text field is announced to the screen reader', () => {
  render(<TextField label="Name" error="Enter your name." />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Enter your name.');
});
