import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PartPicture } from '@/components/diagram/PartPicture';
import { AppText } from '@/components/shared/AppText';
import { useStyles } from '@/hooks/useStyles';
import { getColorName } from '@/services/colorNames';
import { radii, spacing, type Theme } from '@/theme/theme';
import { MAX_TITLE_FONT_SCALE } from '@/theme/typography';
import type { Part } from '@/types/records';
import { preventDimensionBreaks } from '@/utils/text';

import type { TileLayout } from './tileLayout';

/** A tile as high as a wrapped name and its color has room for a recognizable picture. */
const MIN_LINE_COUNT = 3;
const PANEL_MARGIN_POINTS = 2;

interface PartTileProps {
  /** With the quantity that the step uses. */
  part: Part;
  layout: TileLayout;
}

/** A panel with the quantity and the picture takes the height that the name and color leave. */
export function PartTile({
  part: { name, code, colorHex, quantity },
  layout: { width, isStacked, pictureWidth, text },
}: PartTileProps): ReactElement {
  const styles = useStyles(createStyles);
  const colorName = getColorName(colorHex);
  const { quantityStyle, labelStyle } = text;
  const minHeight = MIN_LINE_COUNT * labelStyle.lineHeight;
  return (
    <View
      accessible
      role="img"
      aria-label={`${quantity} ${colorName} ${name}`}
      style={[styles.tile, !isStacked && styles.sideTile, { width, minHeight }]}
    >
      <View style={[styles.panel, isStacked && styles.stackedPanel]}>
        <AppText
          variant="figure"
          color="onPartSurface"
          maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
          style={[styles.quantity, quantityStyle]}
        >
          {`${quantity}×`}
        </AppText>
        <View style={[styles.picture, { width: pictureWidth }]}>
          <PartPicture
            code={code}
            colorHex={colorHex}
            size={minHeight - 2 * PANEL_MARGIN_POINTS}
            maxWidth={pictureWidth}
            fillsParent
          />
        </View>
      </View>
      <View style={[styles.labels, isStacked ? styles.stackedLabels : styles.sideLabels]}>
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
    tile: { borderRadius: radii.inset, backgroundColor: colors.card, boxShadow: shadow },
    sideTile: { flexDirection: 'row' },
    panel: {
      flexDirection: 'row',
      justifyContent: 'center',
      margin: PANEL_MARGIN_POINTS,
      borderRadius: radii.inset - PANEL_MARGIN_POINTS,
      backgroundColor: colors.partSurface,
    },
    stackedPanel: { flex: 1 },
    quantity: { alignSelf: 'center', textAlign: 'right' },
    picture: { flexShrink: 1, alignItems: 'center', justifyContent: 'center' },
    labels: { marginRight: PANEL_MARGIN_POINTS },
    stackedLabels: { marginTop: 1, marginBottom: spacing.xs },
    sideLabels: { flex: 1, justifyContent: 'center', marginVertical: PANEL_MARGIN_POINTS },
  });
