import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { PartPicture } from '@/components/diagram/PartPicture';
import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { useScreenLayout } from '@/hooks/useScreenLayout';
import { useStyles } from '@/hooks/useStyles';
import { getColorName } from '@/services/partLibrary';
import { radii, spacing, type Theme } from '@/theme/theme';
import type { Part } from '@/types/records';
import { preventDimensionBreaks } from '@/utils/text';

const PICTURE_SIZES_POINTS = { regular: 72, compact: 46 };
const SHORT_SCREEN_PICTURE_SIZES_POINTS = { regular: 52, compact: 34 };

interface PartTileProps {
  /** With the quantity that the step uses. */
  part: Part;
  /** Half as high, so that two rows of tiles take the room of one. */
  isCompact: boolean;
  style: ViewStyle;
}

export function PartTile({ part, isCompact, style }: PartTileProps): ReactElement {
  const styles = useStyles(createStyles);
  const { isShort } = useScreenLayout();
  const { name, code, colorHex, quantity } = part;
  const colorName = getColorName(colorHex);
  const sizes = isShort ? SHORT_SCREEN_PICTURE_SIZES_POINTS : PICTURE_SIZES_POINTS;
  const textStyle = [isCompact && styles.compactText, isShort && styles.shortScreenText];
  return (
    <Card
      accessible
      role="img"
      aria-label={`${quantity} ${colorName} ${name}`}
      style={[styles.tile, isCompact && styles.compactTile, style]}
    >
      {isCompact ? (
        <AppText variant="subheading" isCentered style={styles.compactCount}>
          {quantity}×
        </AppText>
      ) : null}
      <PartPicture
        code={code}
        colorHex={colorHex}
        size={isCompact ? sizes.compact : sizes.regular}
      />
      <View style={styles.labels}>
        {isCompact ? null : (
          <AppText variant={isShort ? 'subheading' : 'figure'}>{quantity}×</AppText>
        )}
        <AppText variant="captionStrong" style={textStyle}>
          {preventDimensionBreaks(name)}
        </AppText>
        <AppText variant="caption" color="textSecondary" style={textStyle}>
          {colorName}
        </AppText>
      </View>
    </Card>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    tile: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.xs,
      padding: 6,
      borderRadius: radii.inset,
      backgroundColor: colors.diagramSurface,
    },
    compactTile: { gap: 2, padding: 3 },
    compactCount: { minWidth: 26 },
    labels: { flex: 1 },
    compactText: { fontSize: 12, lineHeight: 15 },
    shortScreenText: { fontSize: 11, lineHeight: 13 },
  });
