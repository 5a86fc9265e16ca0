import { memo, type ComponentProps, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Badge } from '@/components/shared/Badge';
import { useStyles } from '@/hooks/useStyles';
import type { Corner } from '@/services/viewport/badgeCorner';
import { spacing, type Theme } from '@/theme/theme';

/** A larger badge would cover too much of the diagram. */
const MAX_BADGE_FONT_SCALE = 1.2;

export type BadgeContent = Pick<ComponentProps<typeof Badge>, 'label' | 'tone' | 'icon'>;

export const CornerBadge = memo(function CornerBadge({
  horizontal,
  vertical,
  ...content
}: Corner & BadgeContent): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <Badge
      {...content}
      maxFontSizeMultiplier={MAX_BADGE_FONT_SCALE}
      style={[styles.badge, { [horizontal]: spacing.sm, [vertical]: spacing.sm }]}
    />
  );
});

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    badge: {
      position: 'absolute',
      borderWidth: StyleSheet.hairlineWidth,
      borderColor: colors.outline,
      pointerEvents: 'none',
    },
  });
