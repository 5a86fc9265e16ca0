import { Portal } from '@gorhom/portal';
import { useEffect, useEffectEvent, useId, type ReactElement, type ReactNode } from 'react';
import { Keyboard, Pressable, StyleSheet } from 'react-native';
import Animated, {
  FadeOut,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { useDependencies } from '@/hooks/useDependencies';
import { useTheme } from '@/hooks/useTheme';

import { useOverlayStack } from './OverlayHost';

const FADE_DURATION_MS = 150;

interface OverlayProps {
  /** Called on a tap outside, on hardware Back and on the screen reader's escape gesture. */
  onDismiss: () => void;
  children: ReactNode;
}

/** `children` render in `OverlayHost`, so they see none of the contexts that a screen provides. */
export function Overlay(props: OverlayProps): ReactElement {
  const key = useId();
  // Runs before the portal mounts `children`, so a field with `autoFocus` keeps its keyboard.
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <Portal>
      <OverlayLayer key={key} {...props} />
    </Portal>
  );
}

function OverlayLayer({ onDismiss, children }: OverlayProps): ReactElement {
  const { colors } = useTheme();
  const { isCovered } = useOverlayStack();
  const { interceptHardwareBack } = useDependencies();

  const handleBackPress = useEffectEvent(onDismiss);
  // Subscribes once, because the latest subscriber, the topmost overlay, handles Back.
  useEffect(() => interceptHardwareBack(() => handleBackPress()), [interceptHardwareBack]);

  const opacity = useSharedValue(0);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => opacity.set(withTiming(1, { duration: FADE_DURATION_MS })), [opacity]);

  return (
    <Animated.View
      exiting={FadeOut.duration(FADE_DURATION_MS)}
      aria-hidden={isCovered}
      onAccessibilityEscape={onDismiss}
      style={StyleSheet.absoluteFill}
    >
      <Animated.View style={[styles.scrim, { backgroundColor: colors.scrim }, fadeStyle]}>
        <Pressable
          aria-hidden
          focusable={false}
          onPress={() => onDismiss()}
          style={StyleSheet.absoluteFill}
        />
        {children}
      </Animated.View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, overflow: 'hidden' },
});
