import type { ReactElement } from 'react';

import { useScreenLayout } from '@/hooks/useScreenLayout';

import { BrickIllustration, type IllustrationName } from './BrickIllustration';

const SIZE_POINTS = { short: 120, regular: 200, tablet: 280 };
const COMPACT_SIZE_POINTS = { short: 76, regular: 144, tablet: 220 };

interface EmptyStateIllustrationProps {
  name: IllustrationName;
  /** Leaves room for a keyboard or a list's header. */
  isCompact?: boolean;
}

/** Omitted where it would push large text out of view. */
export function EmptyStateIllustration({
  name,
  isCompact = false,
}: EmptyStateIllustrationProps): ReactElement | null {
  const { isShort, isTablet, hasLargeText } = useScreenLayout();
  const sizes = isCompact ? COMPACT_SIZE_POINTS : SIZE_POINTS;
  if (isTablet && !isShort) {
    return <BrickIllustration name={name} size={sizes.tablet} />;
  }
  if (hasLargeText && (isShort || isCompact)) {
    return null;
  }
  return <BrickIllustration name={name} size={isShort ? sizes.short : sizes.regular} />;
}
