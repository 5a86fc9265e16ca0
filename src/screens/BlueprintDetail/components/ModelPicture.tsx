import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BlueprintCover } from '@/components/blueprint/BlueprintCover';
import { useDeferredGeometry } from '@/hooks/useDeferredGeometry';
import { useScreenLayout } from '@/hooks/useScreenLayout';
import { radii } from '@/theme/theme';
import type { Blueprint } from '@/types/records';

import { TurnableModel } from './TurnableModel';

const MIN_PICTURE_TO_WINDOW_HEIGHT_RATIO = 0.22;

/** Takes the height that the screen's other content leaves free. */
export function ModelPicture({ blueprint }: { blueprint: Blueprint }): ReactElement {
  const minHeight = useScreenLayout().height * MIN_PICTURE_TO_WINDOW_HEIGHT_RATIO;
  const geometry = useDeferredGeometry(blueprint.id);

  return (
    <View style={[styles.container, { minHeight }]}>
      {geometry ? <TurnableModel geometry={geometry} /> : null}
      {blueprint.source === 'user' ? (
        <BlueprintCover
          blueprintId={blueprint.id}
          category={blueprint.category}
          style={styles.cover}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  cover: { flexGrow: 1, borderRadius: radii.card },
});
