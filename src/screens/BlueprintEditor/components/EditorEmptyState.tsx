import type { ReactElement } from 'react';

import {
  BrickIllustration,
  type IllustrationName,
} from '@/components/illustration/BrickIllustration';
import { EmptyState } from '@/components/shared/EmptyState';
import { useScreenLayout } from '@/hooks/useScreenLayout';

const ILLUSTRATION_SIZE_POINTS = { short: 120, regular: 180 };

interface EditorEmptyStateProps {
  illustrationName: IllustrationName;
  title: string;
  message: string;
}

export function EditorEmptyState({
  illustrationName,
  title,
  message,
}: EditorEmptyStateProps): ReactElement {
  const { isShort, hasLargeText } = useScreenLayout();
  const size = isShort ? ILLUSTRATION_SIZE_POINTS.short : ILLUSTRATION_SIZE_POINTS.regular;
  const showsIllustration = !(isShort && hasLargeText);
  return (
    <EmptyState
      illustration={
        showsIllustration ? <BrickIllustration name={illustrationName} size={size} /> : null
      }
      title={title}
      message={message}
    />
  );
}
