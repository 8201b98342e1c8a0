import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from 'expo-haptics';

export function createHaptics() {
  return {
    playTap: () => impactAsync(ImpactFeedbackStyle.Light),
    playSuccess: () => notificationAsync(NotificationFeedbackType.Success),
  };
}
