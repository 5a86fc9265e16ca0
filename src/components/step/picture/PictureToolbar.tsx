import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/shared/IconButton';
import { useStyles } from '@/hooks/useStyles';
import { MIN_TARGET_POINTS, radii, spacing, type Theme } from '@/theme/theme';

/** From the top of the toolbar to the bottom of the picture. */
export const TOOLBAR_INSET_POINTS = MIN_TARGET_POINTS + spacing.sm;

interface PictureToolbarProps {
  leading?: ReactNode;
  /** Plain icon buttons, which share one pill. */
  children?: ReactNode;
}

interface ZoomButtonProps {
  isZoomedIn: boolean;
  onPress: () => void;
}

export function PictureToolbar({ leading, children }: PictureToolbarProps): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.toolbar}>
      <View style={styles.group}>{leading}</View>
      <View style={styles.group}>{children}</View>
    </View>
  );
}

export function ZoomButton({ isZoomedIn, onPress }: ZoomButtonProps): ReactElement {
  return (
    <IconButton
      label={isZoomedIn ? 'Zoom out' : 'Zoom in'}
      icon={isZoomedIn ? ZoomOut : ZoomIn}
      variant="plain"
      onPress={onPress}
    />
  );
}

const createStyles = ({ colors, isDark }: Theme) =>
  StyleSheet.create({
    toolbar: {
      position: 'absolute',
      right: spacing.sm,
      bottom: spacing.sm,
      left: spacing.sm,
      flexDirection: 'row',
      justifyContent: 'space-between',
      pointerEvents: 'box-none',
    },
    group: {
      flexDirection: 'row',
      borderRadius: radii.pill,
      backgroundColor: isDark ? colors.card : colors.inset,
    },
  });
