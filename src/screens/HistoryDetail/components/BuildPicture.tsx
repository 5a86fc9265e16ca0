import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BlueprintCover } from '@/components/blueprint/BlueprintCover';
import { ModelDiagram } from '@/components/diagram/ModelDiagram';
import { useDeferredGeometry } from '@/hooks/useDeferredGeometry';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { useScreenLayout } from '@/hooks/useScreenLayout';
import { useTheme } from '@/hooks/useTheme';
import { CATEGORY_TONES, radii, spacing } from '@/theme/theme';
import type { HistoryEntry } from '@/types/records';

const MIN_WINDOW_HEIGHT_FRACTION = 0.25;

/** Takes the screen's free height. A thumbnail would blur at this size, so the model is drawn. */
export function BuildPicture({ entry }: { entry: HistoryEntry }): ReactElement {
  const { blueprintId, category } = entry;
  const { background } = useTheme().tones[CATEGORY_TONES[category]];
  const minHeight = useScreenLayout().height * MIN_WINDOW_HEIGHT_FRACTION;
  const { size, onLayout } = useLayoutSize();
  const geometry = useDeferredGeometry(blueprintId);

  return (
    <View aria-hidden style={[styles.frame, { minHeight, backgroundColor: background }]}>
      {geometry ? (
        <View onLayout={onLayout} style={styles.diagram}>
          {size ? (
            <ModelDiagram geometry={geometry} viewIndex={geometry.bestViewIndex} {...size} />
          ) : null}
        </View>
      ) : (
        <BlueprintCover blueprintId={blueprintId} category={category} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1, borderRadius: radii.inset },
  diagram: { position: 'absolute', inset: spacing.md },
});
