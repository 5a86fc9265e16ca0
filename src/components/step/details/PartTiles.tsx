import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useScreenLayout } from '@/hooks/useScreenLayout';
import type { Part } from '@/types/records';

import { PartTile } from './PartTile';
import { getTileLayout } from './tileLayout';

/** Fits the smallest picture above three lines of labels, or four once enlarged text wraps. */
const STACKED_ROW_HEIGHT_POINTS = { regular: 82, enlarged: 92 };

interface PartTilesProps {
  parts: readonly Part[];
  /** Any height that it adds goes to the pictures. */
  style: StyleProp<ViewStyle>;
}

export function PartTiles({ parts, style }: PartTilesProps): ReactElement | null {
  const screenLayout = useScreenLayout();
  if (parts.length === 0) {
    return null;
  }
  const layout = getTileLayout(parts, screenLayout);
  const { fontScale, hasEnlargedText } = screenLayout;
  const rowHeight = STACKED_ROW_HEIGHT_POINTS[hasEnlargedText ? 'enlarged' : 'regular'];
  // A stacked tile's panel grows, so Yoga would stretch an auto-sized row over the whole page.
  const rowStyle = { height: rowHeight * fontScale };
  return (
    <View
      style={[styles.tiles, layout.isStacked ? rowStyle : styles.grid, { gap: layout.gap }, style]}
    >
      {parts.map((part, index) => (
        // Keyed by index, so that the next step reuses the tiles' native views.
        <PartTile key={index} part={part} layout={layout} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', justifyContent: 'space-between' },
  grid: { flexWrap: 'wrap', alignContent: 'stretch' },
});
