import type { ReactElement } from 'react';
import { Animated, Easing, StyleSheet, View } from 'react-native';

import { BlueprintCover } from '@/components/blueprint/BlueprintCover';
import { ModelDiagram } from '@/components/diagram/ModelDiagram';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { useWorkshop } from '@/hooks/useWorkshop';
import { loadGeometry } from '@/repositories/bundledCatalog';
import { rankPartColors } from '@/services/cover';
import type { Size } from '@/services/diagram/rectangle';
import { getParts } from '@/services/lookups';
import { radii } from '@/theme/theme';
import type { HistoryEntry } from '@/types/records';

import { useEntranceProgress } from '../hooks/useEntranceProgress';
import { FallingBricks } from './FallingBricks';

const ENTRANCE_TIMING = { durationMs: 700, easing: Easing.out(Easing.back(1.6)) };
const DIAGRAM_TO_AREA_RATIO = 0.88;
const COVER_TO_AREA_RATIO = 0.54;

/** The finished model among falling bricks in its colors. Takes the screen's free height. */
export function FinishedModel({ entry }: { entry: HistoryEntry }): ReactElement {
  const { size, onLayout } = useLayoutSize();
  const colorHexes = useWorkshop((data) => rankPartColors(getParts(data, entry.blueprintId)));
  return (
    <View
      accessible
      role="img"
      aria-label={`${entry.titleSnapshot}, finished`}
      onLayout={onLayout}
      style={styles.area}
    >
      {size ? (
        <>
          <FallingBricks colorHexes={colorHexes} area={size} />
          <ModelPicture entry={entry} area={size} />
        </>
      ) : null}
    </View>
  );
}

function ModelPicture({ entry, area }: { entry: HistoryEntry; area: Size }): ReactElement {
  const progress = useEntranceProgress(ENTRANCE_TIMING);
  const scale = progress.interpolate({ inputRange: [0, 1], outputRange: [0.6, 1] });
  const geometry = loadGeometry(entry.blueprintId);
  const coverSize = Math.min(area.width * COVER_TO_AREA_RATIO, area.height * DIAGRAM_TO_AREA_RATIO);
  return (
    <Animated.View style={[StyleSheet.absoluteFill, styles.picture, { transform: [{ scale }] }]}>
      {geometry ? (
        <ModelDiagram
          geometry={geometry}
          viewIndex={geometry.bestViewIndex}
          width={area.width * DIAGRAM_TO_AREA_RATIO}
          height={area.height * DIAGRAM_TO_AREA_RATIO}
        />
      ) : (
        <BlueprintCover
          blueprintId={entry.blueprintId}
          category={entry.category}
          style={[styles.cover, { width: coverSize, height: coverSize }]}
        />
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  area: { flexGrow: 1, minHeight: 180 },
  picture: { alignItems: 'center', justifyContent: 'center', top: '10%' },
  cover: { borderRadius: radii.sheet },
});
