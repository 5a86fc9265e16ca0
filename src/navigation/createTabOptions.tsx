import type { BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';

import { AppIcon } from '@/components/shared/AppIcon';
import { Touchable } from '@/components/shared/Touchable';

export function createTabOptions(label: string, icon: LucideIcon): BottomTabNavigationOptions {
  return {
    tabBarIcon: ({ color, focused }) => (
      <AppIcon icon={icon} size={24} color={color} strokeWidth={focused ? 2.6 : 1.8} />
    ),
    // The default button shows no press feedback on iOS, yet runs an animation for each press.
    tabBarButton: (props) => (
      <Touchable
        role={props.role}
        label={props['aria-label'] ?? label}
        aria-selected={props['aria-selected']}
        accessibilityShowsLargeContentViewer
        accessibilityLargeContentTitle={label}
        onPress={props.onPress}
        style={props.style}
      >
        {props.children}
      </Touchable>
    ),
  };
}
