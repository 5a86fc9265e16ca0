import Flame from 'lucide-react-native/icons/flame';
import Footprints from 'lucide-react-native/icons/footprints';
import Medal from 'lucide-react-native/icons/medal';
import Timer from 'lucide-react-native/icons/timer';
import ToyBrick from 'lucide-react-native/icons/toy-brick';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Stats } from '@/services/stats/calculateStats';
import { spacing } from '@/theme/theme';
import { formatCount, formatNumber } from '@/utils/format';

import { StatTile } from './StatTile';

export function StatGrid({ stats }: { stats: Stats }): ReactElement {
  return (
    <View style={styles.grid}>
      <StatTile
        label="Builds completed"
        value={formatNumber(stats.buildCount)}
        icon={Trophy}
        tone="green"
      />
      <StatTile
        label="Steps completed"
        value={formatNumber(stats.stepCount)}
        icon={Footprints}
        tone="blue"
      />
      <StatTile
        label="Pieces placed"
        value={formatNumber(stats.pieceCount)}
        icon={ToyBrick}
        tone="pink"
      />
      <StatTile
        label="Build minutes"
        value={formatNumber(stats.buildMinutes)}
        icon={Timer}
        tone="purple"
      />
      <StatTile
        label="Current streak"
        value={formatCount(stats.currentStreak?.dayCount ?? 0, 'day')}
        icon={Flame}
        tone="orange"
      />
      <StatTile
        label="Longest streak"
        value={formatCount(stats.longestStreakDayCount, 'day')}
        icon={Medal}
        tone="orange"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexGrow: 1,
    flexWrap: 'wrap',
    alignContent: 'stretch',
    gap: spacing.md,
  },
});
