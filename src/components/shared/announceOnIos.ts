import { AccessibilityInfo, Platform } from 'react-native';

/** For the text of a live region, which only Android announces by itself. */
export function announceOnIos(message: string): void {
  if (Platform.OS === 'ios') {
    AccessibilityInfo.announceForAccessibility(message);
  }
}
