import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PartThumbnail } from '@/components/blueprint/PartThumbnail';
import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { useScreenLayout } from '@/hooks/useScreenLayout';
import { useStyles } from '@/hooks/useStyles';
import { getColorName } from '@/services/partLibrary';
import { radii, spacing, type Theme } from '@/theme/theme';
import type { Part } from '@/types/records';
import { preventDimensionBreaks } from '@/utils/text';

const INLINE_PICTURE = { heightPoints: 72, shortScreenHeightPoints: 54, widthFraction: 0.31 };
const STACKED_PICTURE = { heightPoints: 42, shortScreenHeightPoints: 32, widthFraction: 0.5 };

export interface TileLayout {
  columnCount: number;
  /** Puts the name below the picture, which halves the width that a tile needs. */
  isStacked: boolean;
}

interface PartTileProps extends TileLayout {
  /** With the quantity that the step uses. */
  part: Part;
}

export function PartTile({ part, columnCount, isStacked }: PartTileProps): ReactElement {
  const styles = useStyles(createStyles);
  const { width, isShort } = useScreenLayout();
  const { name, code, colorHex, quantity } = part;
  const colorName = getColorName(colorHex);
  const picture = isStacked ? STACKED_PICTURE : INLINE_PICTURE;
  // Just too wide for one more column to fit. The tile then grows to fill its row.
  const flexBasis = `${100 / (columnCount + 1) + 1}%` as const;
  const textStyle = [isStacked && styles.stackedText, isShort && styles.shortScreenText];
  const count = <AppText variant={isShort ? 'subheading' : 'figure'}>{quantity}×</AppText>;
  return (
    <Card
      accessible
      role="img"
      aria-label={`${quantity} ${colorName} ${name}`}
      style={[styles.tile, isStacked ? styles.stackedTile : styles.row, { flexBasis }]}
    >
      <View style={[styles.row, isStacked && styles.wrapping]}>
        <PartThumbnail
          code={code}
          colorHex={colorHex}
          size={isShort ? picture.shortScreenHeightPoints : picture.heightPoints}
          maxWidth={(picture.widthFraction * width) / columnCount}
        />
        {isStacked ? count : null}
      </View>
      <View style={styles.labels}>
        {isStacked ? null : count}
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
      flexGrow: 1,
      justifyContent: 'center',
      paddingHorizontal: spacing.sm,
      paddingVertical: spacing.xs,
      borderRadius: radii.inset,
      backgroundColor: colors.diagramSurface,
    },
    stackedTile: { paddingHorizontal: 3, paddingVertical: 2 },
    row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
    wrapping: { flexWrap: 'wrap' },
    labels: { flexShrink: 1 },
    stackedText: { fontSize: 12, lineHeight: 15, textAlign: 'center' },
    shortScreenText: { fontSize: 11, lineHeight: 13 },
  });
