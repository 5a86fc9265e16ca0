import { useDeferredValue, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BlueprintCover } from '@/components/blueprint/BlueprintCover';
import { useScreenLayout } from '@/hooks/useScreenLayout';
import { loadGeometry } from '@/repositories/bundledCatalog';
import { radii } from '@/theme/theme';
import type { Blueprint } from '@/types/records';

import { TurnableModel } from './TurnableModel';

const MIN_PICTURE_TO_WINDOW_HEIGHT_RATIO = 0.28;

/** Takes the height that the screen's other content leaves free. */
export function ModelPicture({ blueprint }: { blueprint: Blueprint }): ReactElement {
  const minHeight = useScreenLayout().height * MIN_PICTURE_TO_WINDOW_HEIGHT_RATIO;
  // A second render loads the geometry, so that a large model doesn't delay the screen transition.
  const isMounted = useDeferredValue(true, false);
  const geometry = isMounted ? loadGeometry(blueprint.id) : undefined;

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
