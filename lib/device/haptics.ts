import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';

export interface HapticsService {
  playSuccess(): void;
  playError(): void;
}

export const deviceHaptics: HapticsService = {
  playSuccess: () => void notificationAsync(NotificationFeedbackType.Success),
  playError: () => void notificationAsync(NotificationFeedbackType.Error),
};
