import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { View } from 'react-native';

// `npm run build:catalog` renders these from catalog/illustrations/.
const IMAGE_SOURCES = {
  chart: require('@assets/catalog/illustrations/chart.png'),
  heart: require('@assets/catalog/illustrations/heart.png'),
  pile: require('@assets/catalog/illustrations/pile.png'),
  search: require('@assets/catalog/illustrations/search.png'),
  trophy: require('@assets/catalog/illustrations/trophy.png'),
};

export type IllustrationName = keyof typeof IMAGE_SOURCES;

interface BrickIllustrationProps {
  name: IllustrationName;
  size: number;
}

/** Decorative, so screen readers skip it. */
export function BrickIllustration({ name, size }: BrickIllustrationProps): ReactElement {
  return (
    <View aria-hidden>
      <Image source={IMAGE_SOURCES[name]} style={{ width: size, height: size }} />
    </View>
  );
}
