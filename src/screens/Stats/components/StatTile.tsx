import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppIcon } from '@/components/shared/AppIcon';
import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { useScreenLayout } from '@/hooks/useScreenLayout';
import { useTheme } from '@/hooks/useTheme';
import type { Tone } from '@/theme/colors';
import { radii, spacing } from '@/theme/theme';

interface StatTileProps {
  label: string;
  value: string;
  icon: LucideIcon;
  tone: Tone;
}

/** Takes half of a wrapping row, or all of it when the text is large. */
export function StatTile({ label, value, icon, tone }: StatTileProps): ReactElement {
  const { background, foreground } = useTheme().tones[tone];
  const { isNarrow, hasLargeText } = useScreenLayout();
  return (
    <Card
      accessible
      aria-label={`${label}: ${value}`}
      style={[styles.tile, hasLargeText && styles.wideTile]}
    >
      <View style={isNarrow && !hasLargeText ? styles.stackedFigure : styles.figure}>
        <View style={[styles.iconCircle, { backgroundColor: background }]}>
          <AppIcon icon={icon} size={18} color={foreground} />
        </View>
        <AppText variant="figure" numberOfLines={1} adjustsFontSizeToFit style={styles.value}>
          {value}
        </AppText>
      </View>
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexBasis: '40%',
    flexGrow: 1,
    justifyContent: 'center',
    paddingVertical: 10,
    paddingRight: 10,
  },
  wideTile: { flexBasis: '100%' },
  figure: { flexDirection: 'row-reverse', alignItems: 'center', gap: spacing.xs },
  stackedFigure: { gap: spacing.xs },
  iconCircle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 32,
    height: 32,
    borderRadius: radii.pill,
  },
  value: { flexGrow: 1, flexShrink: 1 },
});
