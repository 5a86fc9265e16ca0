import { Image } from 'expo-image';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { findThumbnail } from '@/repositories/bundledCatalog';

/** A bundled model from its best corner, shown without loading its geometry. Fills its parent. */
export const ModelImage = memo(function ModelImage({
  blueprintId,
}: {
  blueprintId: string;
}): ReactElement {
  return (
    <Image
      source={findThumbnail(blueprintId)}
      recyclingKey={blueprintId}
      contentFit="contain"
      style={styles.image}
    />
  );
});

const styles = StyleSheet.create({
  // Taps and swipes belong to the parent.
  image: { position: 'absolute', width: '100%', height: '100%', pointerEvents: 'none' },
});
