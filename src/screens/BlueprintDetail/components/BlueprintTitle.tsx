import type { ReactElement } from 'react';

import { AppText } from '@/components/shared/AppText';
import { useScreenLayout } from '@/hooks/useScreenLayout';
import { MAX_TITLE_FONT_SCALE } from '@/theme/typography';

/** A longer title would take more than two lines in the largest text variant. */
const MAX_LARGE_TITLE_LENGTH = 36;

export function BlueprintTitle({ title }: { title: string }): ReactElement {
  const isCompact = useScreenLayout().isShort || title.length > MAX_LARGE_TITLE_LENGTH;
  return (
    <AppText
      role="heading"
      variant={isCompact ? 'figure' : 'title'}
      maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
    >
      {title}
    </AppText>
  );
}
