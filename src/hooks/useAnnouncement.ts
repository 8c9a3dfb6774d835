import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/**
 * Sends `message` to the screen reader whenever it changes. iOS has no live regions.
 * With `isQueued`, VoiceOver first finishes its current speech; only iOS has that option.
 */
export function useAnnouncement(message: string | undefined, { isQueued = false } = {}): void {
  useEffect(() => {
    if (!message) return;
    if (isQueued && Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
    } else {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message, isQueued]);
}
