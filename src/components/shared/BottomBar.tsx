import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH_POINTS, spacing } from '@/theme/theme';

interface BottomBarProps {
  direction?: 'column' | 'row';
  /** For a screen whose content takes a tablet's whole width. */
  isFullWidth?: boolean;
  children: ReactNode;
}

/** A screen's main actions, under the thumb and clear of the home indicator. */
export function BottomBar({
  direction = 'column',
  isFullWidth = false,
  children,
}: BottomBarProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.bar,
        !isFullWidth && styles.column,
        { flexDirection: direction, paddingBottom: bottom + spacing.md },
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    alignSelf: 'center',
    gap: spacing.sm,
    width: '100%',
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  column: { maxWidth: MAX_CONTENT_WIDTH_POINTS },
});
