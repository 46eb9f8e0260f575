import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

// On Android `selectionAsync` drives the vibrator directly, ignoring the touch feedback setting.
function playSelection() {
  return Platform.OS === 'android'
    ? Haptics.performAndroidHapticsAsync(Haptics.AndroidHaptics.Clock_Tick)
    : Haptics.selectionAsync();
}

export const haptics = {
  playSelection,
  playImpact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  playSuccess: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
};
