import { useDeferredValue, type ReactElement } from 'react';
import { View } from 'react-native';

import { BlueprintCover } from '@/components/blueprint/BlueprintCover';
import { useScreenLayout } from '@/hooks/useScreenLayout';
import { loadGeometry } from '@/repositories/bundledCatalog';
import { MAX_CONTENT_WIDTH_POINTS, radii, spacing } from '@/theme/theme';
import type { Blueprint } from '@/types/records';

import { TurnableModel } from './TurnableModel';

interface ModelPictureProps {
  blueprint: Blueprint;
}

export function ModelPicture({ blueprint }: ModelPictureProps): ReactElement {
  const layout = useScreenLayout();
  const width = Math.min(layout.width, MAX_CONTENT_WIDTH_POINTS) - 2 * spacing.lg;
  const height = layout.height * 0.3;
  // A second render loads the geometry, so that a large model doesn't delay the screen transition.
  const isMounted = useDeferredValue(true, false);
  const geometry = isMounted ? loadGeometry(blueprint.id) : undefined;

  return (
    <View style={{ height }}>
      {geometry ? <TurnableModel geometry={geometry} width={width} height={height} /> : null}
      {blueprint.source === 'user' ? (
        <BlueprintCover
          blueprintId={blueprint.id}
          category={blueprint.category}
          style={{ height, borderRadius: radii.card }}
        />
      ) : null}
    </View>
  );
}
