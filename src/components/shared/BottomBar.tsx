import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH_POINTS, spacing } from '@/theme/theme';

interface BottomBarProps {
  direction?: 'column' | 'row';
  children: ReactNode;
}

/** A screen's main actions, under the thumb and clear of the home indicator. */
export function BottomBar({ direction = 'column', children }: BottomBarProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { flexDirection: direction, paddingBottom: bottom + spacing.md }]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    alignSelf: 'center',
    gap: spacing.sm,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH_POINTS,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
  },
});
