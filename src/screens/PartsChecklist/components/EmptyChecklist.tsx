import type { ReactElement } from 'react';

import { BrickIllustration } from '@/components/illustration/BrickIllustration';
import { EmptyState } from '@/components/shared/EmptyState';
import { useScreenLayout } from '@/hooks/useScreenLayout';

interface EmptyChecklistProps {
  hasQuery: boolean;
  onShowAll: () => void;
}

export function EmptyChecklist({ hasQuery, onShowAll }: EmptyChecklistProps): ReactElement {
  const illustrationSize = useScreenLayout().isShort ? 80 : 160;

  return hasQuery ? (
    <EmptyState
      illustration={<BrickIllustration name="search" size={illustrationSize} />}
      title="No parts match"
      message="Try a color, a part code or a size like 2x4."
      action={{ label: 'Show all parts', onPress: onShowAll }}
    />
  ) : (
    <EmptyState
      illustration={<BrickIllustration name="pile" size={illustrationSize} />}
      title="Nothing left to find"
      message="Every part is ready. Time to build."
    />
  );
}
