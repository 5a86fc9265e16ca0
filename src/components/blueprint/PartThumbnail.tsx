import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';

import { PartPicture } from '@/components/diagram/PartPicture';
import { useTheme } from '@/hooks/useTheme';

const PADDING_TO_SIZE_RATIO = 0.06;
const RADIUS_TO_SIZE_RATIO = 0.2;

/** A part on a tile that is light in both themes. `size` and `maxWidth` include the tile. */
export function PartThumbnail({
  size,
  maxWidth = size,
  ...part
}: ComponentProps<typeof PartPicture>): ReactElement {
  const backgroundColor = useTheme().colors.partSurface;
  const padding = Math.round(size * PADDING_TO_SIZE_RATIO);
  return (
    <View style={{ padding, borderRadius: size * RADIUS_TO_SIZE_RATIO, backgroundColor }}>
      <PartPicture {...part} size={size - 2 * padding} maxWidth={maxWidth - 2 * padding} />
    </View>
  );
}
