import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import type { Tone } from '@/theme/colors';
import { radii, spacing } from '@/theme/theme';
import { MAX_FONT_SCALE } from '@/theme/typography';

import { AppIcon } from './AppIcon';
import { AppText } from './AppText';

interface BadgeProps {
  label: string;
  tone: Tone;
  icon?: LucideIcon;
  maxFontSizeMultiplier?: number;
  style?: StyleProp<ViewStyle>;
}

export function Badge({
  label,
  tone,
  icon,
  maxFontSizeMultiplier = MAX_FONT_SCALE,
  style,
}: BadgeProps): ReactElement {
  const { background, foreground } = useTheme().tones[tone];
  return (
    <View style={[styles.pill, { backgroundColor: background }, style]}>
      {icon ? <AppIcon icon={icon} size={13} strokeWidth={2.75} color={foreground} /> : null}
      <AppText
        variant="badge"
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        style={[styles.label, { color: foreground }]}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
});
