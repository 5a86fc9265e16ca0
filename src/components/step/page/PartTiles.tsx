import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PartPicture } from '@/components/diagram/PartPicture';
import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { useScreenLayout, type ScreenLayout } from '@/hooks/useScreenLayout';
import { useStyles } from '@/hooks/useStyles';
import { getColorName } from '@/services/partLibrary';
import { describeUsedPart } from '@/services/stepViewer/instructions';
import { radii, spacing, type Theme } from '@/theme/theme';
import type { Part } from '@/types/records';

export const MAX_COLUMN_COUNT = 4;
/** Every library part's name is within this length. A longer one needs a full-width tile. */
const MAX_COLUMN_NAME_LENGTH = 24;

interface PartTileProps {
  part: Part;
  /** Shares its row with other tiles, and so has its text below the picture. */
  isColumn: boolean;
  isDense: boolean;
  pictureSize: number;
}

function getPictureSize({ isTablet, isShort }: ScreenLayout, isDense: boolean): number {
  if (isTablet) {
    return 76;
  }
  if (isShort) {
    return isDense ? 36 : 56;
  }
  return isDense ? 48 : 62;
}

export function PartTiles({ parts }: { parts: readonly Part[] }): ReactElement | null {
  const styles = useStyles(createStyles);
  const screenLayout = useScreenLayout();
  const { isTablet, isShort, hasLargeText } = screenLayout;
  if (parts.length === 0) {
    return null;
  }
  const hasColumns =
    parts.length > 1 &&
    (isTablet || !hasLargeText) &&
    parts.every((part) => part.name.length <= MAX_COLUMN_NAME_LENGTH);
  const isDense = hasColumns && !isTablet && (isShort || parts.length >= MAX_COLUMN_COUNT);
  return (
    <View style={[styles.tiles, hasColumns && styles.columns]}>
      {parts.map((part) => (
        <PartTile
          key={part.id}
          part={part}
          isColumn={hasColumns}
          isDense={isDense}
          pictureSize={getPictureSize(screenLayout, isDense)}
        />
      ))}
    </View>
  );
}

function PartTile({ part, isColumn, isDense, pictureSize }: PartTileProps): ReactElement {
  const styles = useStyles(createStyles);
  const textStyle = isDense && styles.denseText;
  return (
    <Card
      accessible
      role="img"
      aria-label={describeUsedPart(part)}
      style={[
        styles.tile,
        isColumn ? styles.columnTile : styles.rowTile,
        isDense && styles.denseTile,
      ]}
    >
      <View style={styles.figure}>
        <AppText variant={isDense ? 'subheading' : 'figure'}>{part.quantity}×</AppText>
        <PartPicture code={part.code} colorHex={part.colorHex} size={pictureSize} />
      </View>
      <View style={!isColumn && styles.rowText}>
        <AppText variant="captionStrong" style={textStyle}>
          {/* A line must not break inside "2 × 4". */}
          {part.name.replaceAll(' × ', '\u00A0×\u00A0')}
        </AppText>
        <AppText variant="caption" color="textSecondary" style={textStyle}>
          {getColorName(part.colorHex)}
        </AppText>
      </View>
    </Card>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    tiles: { gap: 6 },
    columns: { flexDirection: 'row', flexWrap: 'wrap' },
    tile: {
      paddingHorizontal: 10,
      paddingVertical: spacing.xs,
      borderRadius: radii.inset,
      backgroundColor: colors.diagramSurface,
    },
    // Just over a fifth of the width, so that a row holds at most `MAX_COLUMN_COUNT` tiles.
    columnTile: { flexGrow: 1, flexBasis: '21%', paddingBottom: spacing.sm },
    rowTile: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      columnGap: spacing.sm,
    },
    denseTile: { paddingHorizontal: 6 },
    figure: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'space-between',
    },
    rowText: { flexGrow: 1, flexBasis: '55%' },
    denseText: { fontSize: 11, lineHeight: 14 },
  });
