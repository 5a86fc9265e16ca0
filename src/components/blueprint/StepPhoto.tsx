import { Image, type ImageContentFit } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { useDependencies } from '@/hooks/useDependencies';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { useStyles } from '@/hooks/useStyles';
import { useTheme } from '@/hooks/useTheme';
import { spacing, type Theme } from '@/theme/theme';

const MIN_CAPTIONED_WIDTH_POINTS = 160;

interface StepPhotoProps {
  imageUri: string;
  contentFit: ImageContentFit;
  /** Decodes the photo at full size, so that it stays sharp when scaled up. */
  isZoomable?: boolean;
  /** Shown when the file is missing or unreadable. */
  placeholder?: ReactElement;
  onMissing?: () => void;
  style?: StyleProp<ViewStyle>;
}

/** `style` must give it a size. */
export function StepPhoto({
  imageUri,
  contentFit,
  isZoomable = false,
  placeholder = <MissingPhoto />,
  onMissing,
  style,
}: StepPhotoProps): ReactElement {
  const { imageStore } = useDependencies();
  // A URI instead of a flag, so that a recycled row doesn't inherit the failure.
  const [failedImageUri, setFailedImageUri] = useState<string>();
  const styles = useStyles(createStyles);
  return (
    <View style={[styles.frame, style]}>
      {imageUri === failedImageUri ? (
        placeholder
      ) : (
        <Image
          accessibilityLabel="Step photo"
          source={{ uri: imageStore.resolveImageUri(imageUri) }}
          recyclingKey={imageUri}
          // A disk cache would keep a copy of the photo after its file is deleted.
          cachePolicy="memory"
          contentFit={contentFit}
          allowDownscaling={!isZoomable}
          onError={() => {
            setFailedImageUri(imageUri);
            onMissing?.();
          }}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

function MissingPhoto(): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const { size, onLayout } = useLayoutSize();
  const hasCaption = (size?.width ?? 0) >= MIN_CAPTIONED_WIDTH_POINTS;
  return (
    <View
      accessible
      role="img"
      aria-label="Photo not found"
      onLayout={onLayout}
      style={[StyleSheet.absoluteFill, styles.placeholder]}
    >
      <ImageOff size={hasCaption ? 36 : 20} strokeWidth={1.75} color={colors.textSecondary} />
      {hasCaption ? (
        <AppText variant="caption" color="textSecondary" isCentered>
          Photo not found
        </AppText>
      ) : null}
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    frame: { overflow: 'hidden' },
    placeholder: {
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.sm,
      backgroundColor: colors.inset,
    },
  });
