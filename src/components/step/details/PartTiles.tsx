import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useScreenLayout } from '@/hooks/useScreenLayout';
import type { Part } from '@/types/records';

import { PartTile } from './PartTile';
import { getTileLayout, TILE_GAP_POINTS } from './tileLayout';

interface PartTilesProps {
  parts: readonly Part[];
  /** In points. A tile grows beyond it if its labels need the room. */
  tileHeight: number;
}

export function PartTiles({ parts, tileHeight }: PartTilesProps): ReactElement | null {
  const screenLayout = useScreenLayout();
  if (parts.length === 0) {
    return null;
  }
  const layout = getTileLayout(parts, tileHeight, screenLayout);
  return (
    <View style={styles.tiles}>
      {parts.map((part, index) => (
        // Keyed by index, so that the next step reuses the tiles' native views.
        <PartTile key={index} part={part} layout={layout} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: TILE_GAP_POINTS },
});
