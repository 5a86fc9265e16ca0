import {
  AndroidHaptics,
  impactAsync,
  ImpactFeedbackStyle,
  performAndroidHapticsAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';

export function playLightHaptic(): void {
  if (Platform.OS === 'android') {
    // `impactAsync` needs the VIBRATE permission, and `Confirm` throws below Android 11.
    void performAndroidHapticsAsync(AndroidHaptics.Virtual_Key);
  } else {
    void impactAsync(ImpactFeedbackStyle.Light);
  }
}
