import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import { useStyles } from '@/hooks/useStyles';
import { radii, spacing, type Theme } from '@/theme/theme';

interface PictureCardProps {
  onViewportLayout: (event: LayoutChangeEvent) => void;
  /** Shown below the viewport. */
  toolbar?: ReactNode;
  children: ReactNode;
}

/** Takes the page's free space, and gives `children` a viewport in it. */
export function PictureCard({
  onViewportLayout,
  toolbar,
  children,
}: PictureCardProps): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.card}>
      <View testID="step-picture" onLayout={onViewportLayout} style={styles.viewport}>
        {children}
      </View>
      {toolbar}
    </View>
  );
}

const createStyles = ({ colors, shadow }: Theme) =>
  StyleSheet.create({
    card: {
      flex: 1,
      minHeight: 120,
      marginHorizontal: spacing.lg,
      overflow: 'hidden',
      borderRadius: radii.card,
      backgroundColor: colors.diagramSurface,
      boxShadow: shadow,
    },
    viewport: { flex: 1, overflow: 'hidden' },
  });
