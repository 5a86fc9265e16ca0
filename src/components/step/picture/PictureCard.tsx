import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLayoutSize } from '@/hooks/useLayoutSize';
import { useStyles } from '@/hooks/useStyles';
import type { Size } from '@/services/diagram/rectangle';
import type { Camera } from '@/services/viewport/camera';
import { radii, spacing, type Theme } from '@/theme/theme';

export interface CameraProps {
  camera: Camera;
  onCameraChange: (camera: Camera) => void;
}

/** The props that the diagram and the photo share. */
export interface PictureProps extends CameraProps {
  /** Of the card. */
  size: Size;
}

interface PictureCardProps {
  children: (size: Size) => ReactNode;
}

/** Takes the page's free space, and renders `children` once its size is known. */
export function PictureCard({ children }: PictureCardProps): ReactElement {
  const styles = useStyles(createStyles);
  const { size, onLayout } = useLayoutSize();
  return (
    <View testID="step-picture" onLayout={onLayout} style={styles.card}>
      {size ? children(size) : null}
    </View>
  );
}

const createStyles = ({ colors, shadow }: Theme) =>
  StyleSheet.create({
    card: {
      flex: 1,
      minHeight: 120,
      marginHorizontal: spacing.sm,
      overflow: 'hidden',
      borderRadius: radii.card,
      backgroundColor: colors.diagramSurface,
      boxShadow: shadow,
    },
  });
