import { AccessibilityInfo, type HostInstance } from 'react-native';

export function focusScreenReader(view: HostInstance): void {
  AccessibilityInfo.sendAccessibilityEvent(view, 'focus');
}
