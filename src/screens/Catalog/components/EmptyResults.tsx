import type { ReactElement } from 'react';
import { View } from 'react-native';

import { EmptyStateIllustration } from '@/components/illustration/EmptyStateIllustration';
import { EmptyState } from '@/components/shared/EmptyState';

export function EmptyResults({ onClearFilters }: { onClearFilters: () => void }): ReactElement {
  // The wrapper keeps `EmptyState` from centering itself, which would put it behind the keyboard.
  return (
    <View>
      <EmptyState
        illustration={<EmptyStateIllustration name="search" isCompact />}
        title="No models match"
        message="Try another word, or fewer filters."
        action={{ label: 'Clear filters', onPress: onClearFilters }}
      />
    </View>
  );
}
