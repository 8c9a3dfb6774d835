import { AccessibilityInfo } from 'react-native';

/** Returns the messages that the current test sent to the screen reader. */
export function getAnnouncements(): string[] {
  return jest
    .mocked(AccessibilityInfo.announceForAccessibility)
    .mock.calls.map(([message]) => message);
}
