import type { ReactElement } from 'react';

import { EmptyStateIllustration } from '@/components/illustration/EmptyStateIllustration';
import { EmptyState } from '@/components/shared/EmptyState';

interface EmptyChecklistProps {
  hasQuery: boolean;
  onShowAll: () => void;
}

export function EmptyChecklist({ hasQuery, onShowAll }: EmptyChecklistProps): ReactElement {
  return hasQuery ? (
    <EmptyState
      illustration={<EmptyStateIllustration name="search" isCompact />}
      title="No parts match"
      message="Try a color, a part code or a size like 2x4."
      action={{ label: 'Show all parts', onPress: onShowAll }}
    />
  ) : (
    <EmptyState
      illustration={<EmptyStateIllustration name="pile" isCompact />}
      title="Nothing left to find"
      message="Every part is ready. Time to build."
    />
  );
}
