import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useScreenLayout, type ScreenLayout } from '@/hooks/useScreenLayout';
import type { Part } from '@/types/records';

import { PartTile } from './PartTile';

/** Every library part's name is within this length. A longer one needs a full-width tile. */
const MAX_COLUMN_NAME_LENGTH = 24;

function getColumnCount(parts: readonly Part[], { isTablet, hasLargeText }: ScreenLayout): number {
  const needsWideTiles =
    hasLargeText || parts.some((part) => part.name.length > MAX_COLUMN_NAME_LENGTH);
  const columnCount = needsWideTiles ? 1 : 2;
  return isTablet ? 2 * columnCount : columnCount;
}

export function PartTiles({ parts }: { parts: readonly Part[] }): ReactElement | null {
  const screenLayout = useScreenLayout();
  if (parts.length === 0) {
    return null;
  }
  const columnCount = getColumnCount(parts, screenLayout);
  // Just too wide for one more column to fit. Each tile then grows to fill its row.
  const flexBasis = `${100 / (columnCount + 1) + 1}%` as const;
  return (
    <View style={styles.tiles}>
      {parts.map((part) => (
        <PartTile
          key={part.id}
          part={part}
          isCompact={parts.length > columnCount}
          style={{ flexGrow: 1, flexBasis }}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
