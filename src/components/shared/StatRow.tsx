import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/theme';

import { AppText } from './AppText';

export interface Stat {
  value: string;
  label: string;
}

/** Figures side by side, each over its label, such as "58" over "pieces". */
export function StatRow({ stats }: { stats: readonly Stat[] }): ReactElement {
  return (
    <View style={styles.row}>
      {stats.map(({ value, label }) => (
        <View key={label} accessible aria-label={`${value} ${label}`} style={styles.stat}>
          <AppText variant="figure">{value}</AppText>
          <AppText variant="caption" color="textSecondary">
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  stat: { flexGrow: 1, alignItems: 'center', minWidth: 56 },
});
