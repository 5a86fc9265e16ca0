import type { ScreenLayout } from '@/hooks/useScreenLayout';
import { spacing } from '@/theme/theme';
import { typography } from '@/theme/typography';

interface ItemLayout {
  height: number;
  textLineCount: number;
}

/**
 * Rows and headings have one height. FlashList finds `initialScrollIndex` from the average height
 * of the items it has measured, and leaves a gap or an overlap there if that average changes.
 */
export function getItemLayout({ fontScale, hasLargeText }: ScreenLayout): ItemLayout {
  const textLineCount = hasLargeText ? 1 : 2;
  const textHeight =
    typography.bodyStrong.lineHeight + textLineCount * typography.caption.lineHeight;
  return { height: Math.ceil(textHeight * Math.max(fontScale, 1)) + spacing.lg, textLineCount };
}
