import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { useScreenLayout, type ScreenLayout } from '@/hooks/useScreenLayout';
import type { Part } from '@/types/records';

import { PartTile, type TileLayout } from './PartTile';

/** Every library part's name is within this length. A longer one needs a full-width tile. */
const MAX_COLUMN_NAME_LENGTH = 24;
/** A bundled step has at most this many parts, so it takes one row. */
export const MAX_TILE_COLUMN_COUNT = 4;

interface PartTilesProps {
  parts: readonly Part[];
  style?: ViewStyle;
}

function getTileLayout(
  parts: readonly Part[],
  { isTablet, hasLargeText }: ScreenLayout,
): TileLayout {
  if (hasLargeText || parts.some((part) => part.name.length > MAX_COLUMN_NAME_LENGTH)) {
    return { columnCount: isTablet ? 2 : 1, isStacked: false };
  }
  const rowCount = Math.ceil(parts.length / MAX_TILE_COLUMN_COUNT);
  const columnCount = Math.ceil(parts.length / rowCount);
  return { columnCount, isStacked: !isTablet && columnCount > 2 };
}

export function PartTiles({ parts, style }: PartTilesProps): ReactElement | null {
  const screenLayout = useScreenLayout();
  if (parts.length === 0) {
    return null;
  }
  const layout = getTileLayout(parts, screenLayout);
  return (
    <View style={[styles.tiles, style]}>
      {parts.map((part) => (
        <PartTile key={part.id} part={part} {...layout} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', alignContent: 'stretch', gap: 6 },
});
