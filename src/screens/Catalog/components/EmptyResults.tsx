import type { ReactElement } from 'react';
import { View } from 'react-native';

import { BrickIllustration } from '@/components/illustration/BrickIllustration';
import { EmptyState } from '@/components/shared/EmptyState';
import { useScreenLayout } from '@/hooks/useScreenLayout';

export function EmptyResults({ onClearFilters }: { onClearFilters: () => void }): ReactElement {
  const { isShort } = useScreenLayout();
  // The wrapper keeps `EmptyState` from centering itself, which would put it behind the keyboard.
  return (
    <View>
      <EmptyState
        illustration={<BrickIllustration name="search" size={isShort ? 72 : 128} />}
        title="No models match"
        message="Try another word, or fewer filters."
        action={{ label: 'Clear filters', onPress: onClearFilters }}
      />
    </View>
  );
}
