import type { ReactElement } from 'react';

import { BrickIllustration } from '@/components/illustration/BrickIllustration';
import { EmptyState } from '@/components/shared/EmptyState';
import { useScreenLayout } from '@/hooks/useScreenLayout';

interface EmptyChecklistProps {
  hasQuery: boolean;
  onShowAll: () => void;
}

export function EmptyChecklist({ hasQuery, onShowAll }: EmptyChecklistProps): ReactElement {
  const { isShort, hasLargeText } = useScreenLayout();
  // With large text, an illustration would push the message out of view.
  const illustration = hasLargeText ? null : (
    <BrickIllustration name={hasQuery ? 'search' : 'pile'} size={isShort ? 80 : 160} />
  );

  return hasQuery ? (
    <EmptyState
      illustration={illustration}
      title="No parts match"
      message="Try a color, a part code or a size like 2x4."
      action={{ label: 'Show all parts', onPress: onShowAll }}
    />
  ) : (
    <EmptyState
      illustration={illustration}
      title="Nothing left to find"
      message="Every part is ready. Time to build."
    />
  );
}
