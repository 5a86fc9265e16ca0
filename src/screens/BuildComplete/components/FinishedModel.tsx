import type { ReactElement } from 'react';
import { Animated, Easing, StyleSheet, View } from 'react-native';

import { FramedCover } from '@/components/blueprint/FramedCover';
import { ModelImage } from '@/components/blueprint/ModelImage';
import { useWorkshop } from '@/hooks/useWorkshop';
import { rankPartColors } from '@/services/cover';
import { findBlueprint, getParts } from '@/services/lookups';
import type { HistoryEntry } from '@/types/records';

import { useEntranceProgress } from '../hooks/useEntranceProgress';
import { FallingBricks } from './FallingBricks';

const ENTRANCE_TIMING = { durationMs: 700, easing: Easing.out(Easing.back(1.6)) };

/** The finished model among falling bricks in its colors. Takes the screen's free height. */
export function FinishedModel({ entry }: { entry: HistoryEntry }): ReactElement {
  const { blueprintId, category, titleSnapshot } = entry;
  const colorHexes = useWorkshop((data) => rankPartColors(getParts(data, blueprintId)));
  const isBundled = useWorkshop((data) => findBlueprint(data, blueprintId)?.source === 'bundled');
  const progress = useEntranceProgress(ENTRANCE_TIMING);
  const scale = progress.interpolate({ inputRange: [0, 1], outputRange: [0.6, 1] });

  return (
    <View accessible role="img" aria-label={`${titleSnapshot}, finished`} style={styles.area}>
      <FallingBricks colorHexes={colorHexes} />
      <Animated.View style={[styles.picture, { transform: [{ scale }] }]}>
        {isBundled ? (
          <ModelImage blueprintId={blueprintId} />
        ) : (
          <FramedCover blueprintId={blueprintId} category={category} style={styles.cover} />
        )}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flexGrow: 1, minHeight: 180 },
  picture: {
    position: 'absolute',
    top: '15%',
    right: '9%',
    bottom: '4%',
    left: '9%',
    alignItems: 'center',
    justifyContent: 'center',
  },
  cover: { width: '68%', maxHeight: '100%', aspectRatio: 1 },
});
