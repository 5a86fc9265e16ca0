import type { ScreenLayout } from '@/hooks/useScreenLayout';
import { spacing } from '@/theme/theme';

/** The distance from each side of the screen to the step viewer's content. */
export function getPageMargin({ isNarrow }: ScreenLayout): number {
  return isNarrow ? spacing.sm : spacing.lg;
}
