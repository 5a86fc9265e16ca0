import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PartPicture } from '@/components/diagram/PartPicture';
import { AppText } from '@/components/shared/AppText';
import { useScreenLayout } from '@/hooks/useScreenLayout';
import { useStyles } from '@/hooks/useStyles';
import { getColorName } from '@/services/colorNames';
import { radii, spacing, type Theme } from '@/theme/theme';
import { MAX_TITLE_FONT_SCALE } from '@/theme/typography';
import type { Part } from '@/types/records';
import { preventDimensionBreaks } from '@/utils/text';

import { estimateTextWidth } from './estimateTextWidth';
import { TILE_PADDING_POINTS, type TileLayout } from './tileLayout';

/** The quantity and the picture take at most this share of the panel. */
const PANEL_CONTENT_WIDTH_RATIO = 0.86;
const MIN_PICTURE_WIDTH_RATIO = 0.35;

interface PartTileProps {
  /** With the quantity that the step uses. */
  part: Part;
  layout: TileLayout;
}

/** A panel with the quantity and the picture, and the part's name and color below or beside it. */
export function PartTile({
  part: { name, code, colorHex, quantity },
  layout: { width, isWide, panel, quantityFontSize, labelStyle },
}: PartTileProps): ReactElement {
  const styles = useStyles(createStyles);
  const { fontScale } = useScreenLayout();
  const colorName = getColorName(colorHex);
  const quantityText = `${quantity}×`;
  const quantityScale = Math.min(fontScale, MAX_TITLE_FONT_SCALE);
  const quantityWidth = estimateTextWidth(quantityText, quantityFontSize * quantityScale);
  const freeWidth = panel.width * PANEL_CONTENT_WIDTH_RATIO - quantityWidth;
  return (
    <View
      accessible
      role="img"
      aria-label={`${quantity} ${colorName} ${name}`}
      style={[styles.tile, isWide && styles.wideTile, { width }]}
    >
      <View style={[styles.panel, { minWidth: panel.width, minHeight: panel.height }]}>
        <AppText
          variant="figure"
          color="onPartSurface"
          maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
          style={{ fontSize: quantityFontSize }}
        >
          {quantityText}
        </AppText>
        <PartPicture
          code={code}
          colorHex={colorHex}
          size={panel.height - 2 * TILE_PADDING_POINTS}
          maxWidth={Math.max(freeWidth, panel.width * MIN_PICTURE_WIDTH_RATIO)}
        />
      </View>
      <View style={[styles.labels, isWide && styles.wideLabels]}>
        <AppText variant="captionStrong" style={labelStyle}>
          {preventDimensionBreaks(name)}
        </AppText>
        <AppText variant="caption" color="textSecondary" style={labelStyle}>
          {colorName}
        </AppText>
      </View>
    </View>
  );
}

const createStyles = ({ colors, shadow }: Theme) =>
  StyleSheet.create({
    tile: {
      padding: TILE_PADDING_POINTS,
      borderRadius: radii.inset,
      backgroundColor: colors.card,
      boxShadow: shadow,
    },
    wideTile: { flexDirection: 'row' },
    panel: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'space-evenly',
      paddingLeft: spacing.xs,
      borderRadius: radii.inset - TILE_PADDING_POINTS,
      backgroundColor: colors.partSurface,
    },
    labels: { paddingVertical: TILE_PADDING_POINTS },
    wideLabels: { flex: 1, justifyContent: 'center' },
  });
