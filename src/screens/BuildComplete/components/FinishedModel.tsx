import type { ReactElement } from 'react';
import { Animated, Easing, StyleSheet, View } from 'react-native';

import { BlueprintCover } from '@/components/blueprint/BlueprintCover';
import { ModelImage } from '@/components/blueprint/ModelImage';
import { Card } from '@/components/shared/Card';
import { useScreenLayout } from '@/hooks/useScreenLayout';
import { useWorkshop } from '@/hooks/useWorkshop';
import { rankPartColors } from '@/services/cover';
import { findBlueprint, getParts } from '@/services/lookups';
import type { HistoryEntry } from '@/types/records';

import { useEntranceProgress } from '../hooks/useEntranceProgress';
import { FallingBricks } from './FallingBricks';

const ENTRANCE_TIMING = { durationMs: 700, easing: Easing.out(Easing.back(1.6)) };
const MAX_COVER_TO_WINDOW_WIDTH_RATIO = 0.56;
const MAX_COVER_TO_WINDOW_HEIGHT_RATIO = 0.28;

/** The finished model among falling bricks in its colors. Takes the screen's free height. */
export function FinishedModel({ entry }: { entry: HistoryEntry }): ReactElement {
  const { blueprintId, titleSnapshot } = entry;
  const colorHexes = useWorkshop((data) => rankPartColors(getParts(data, blueprintId)));
  const isBundled = useWorkshop((data) => findBlueprint(data, blueprintId)?.source === 'bundled');
  const progress = useEntranceProgress(ENTRANCE_TIMING);
  const scale = progress.interpolate({ inputRange: [0, 1], outputRange: [0.6, 1] });

  return (
    <View accessible role="img" aria-label={`${titleSnapshot}, finished`} style={styles.area}>
      <FallingBricks colorHexes={colorHexes} />
      <Animated.View style={[styles.picture, { transform: [{ scale }] }]}>
        {isBundled ? <ModelImage blueprintId={blueprintId} /> : <FramedCover entry={entry} />}
      </Animated.View>
    </View>
  );
}

function FramedCover({ entry }: { entry: HistoryEntry }): ReactElement {
  const { width, height } = useScreenLayout();
  const size = Math.min(
    width * MAX_COVER_TO_WINDOW_WIDTH_RATIO,
    height * MAX_COVER_TO_WINDOW_HEIGHT_RATIO,
  );
  return (
    <Card style={[styles.coverCard, { width: size, height: size }]}>
      <BlueprintCover
        blueprintId={entry.blueprintId}
        category={entry.category}
        style={styles.cover}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  area: { flexGrow: 1, minHeight: 200 },
  picture: {
    position: 'absolute',
    top: '15%',
    right: '6%',
    bottom: '4%',
    left: '6%',
    alignItems: 'center',
    justifyContent: 'center',
  },
  coverCard: { maxHeight: '100%', padding: 6 },
  cover: { flex: 1 },
});
