import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

export interface Haptics {
  playSuccess(): void;
  playError(): void;
}

export const expoHaptics: Haptics = {
  playSuccess: () => void notificationAsync(NotificationFeedbackType.Success),
  playError: () => void notificationAsync(NotificationFeedbackType.Error),
};
