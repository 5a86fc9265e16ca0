import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import { spacing } from '@/theme/theme';

import { AppText } from './AppText';
import { ProgressBar } from './ProgressBar';

export interface Bar {
  label: string;
  value: number;
  valueText: string;
  color: string;
}

/** A horizontal bar chart, in which the largest value fills the width. */
export function BarList({ bars }: { bars: readonly Bar[] }): ReactElement {
  const { colors } = useTheme();
  const maxValue = Math.max(1, ...bars.map((bar) => bar.value));
  return (
    <View style={styles.list}>
      {bars.map(({ label, value, valueText, color }) => (
        <View key={label} accessible role="img" aria-label={`${label}: ${valueText}`}>
          <View aria-hidden style={styles.item}>
            <View style={styles.labels}>
              <AppText color="textSecondary">{label}</AppText>
              <AppText variant="bodyStrong">{valueText}</AppText>
            </View>
            <ProgressBar
              label={label}
              percent={(value * 100) / maxValue}
              fillColor={color}
              trackColor={colors.divider}
              style={styles.bar}
            />
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  item: { gap: spacing.xs },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  bar: { height: 8 },
});
