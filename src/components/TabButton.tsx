import type { ComponentProps } from 'react';
import { Platform } from 'react-native';

import { strings } from '../i18n/en';
import { Touchable } from './Touchable';

interface TabButtonProps extends ComponentProps<typeof Touchable> {
  label: string;
  index: number;
  count: number;
  isSelected: boolean;
}

/** The `tab` role has no iOS trait, so the label states it there, as in React Navigation's tab bar. */
export function TabButton({ label, index, count, isSelected, ...touchableProps }: TabButtonProps) {
  const isIos = Platform.OS === 'ios';
  return (
    <Touchable
      role={isIos ? 'button' : 'tab'}
      aria-label={isIos ? strings.common.tabLabel(label, index + 1, count) : label}
      aria-selected={isSelected}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      {...touchableProps}
    />
  );
}
