import { useScrollToTop } from '@react-navigation/native';
import { useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Screen } from '@/components/shared/Screen';
import { TabHeader } from '@/components/shared/TabHeader';
import { spacing } from '@/theme/theme';

import { CategoryChart } from './components/CategoryChart';
import { NoStreakTile } from './components/NoStreakTile';
import { StatGrid } from './components/StatGrid';
import { StepsChart } from './components/StepsChart';
import { StreakTile } from './components/StreakTile';
import { useStats } from './hooks/useStats';

export function StatsScreen(): ReactElement {
  const stats = useStats();
  const scrollViewRef = useRef<ScrollView>(null);
  useScrollToTop(scrollViewRef);

  return (
    <Screen>
      <TabHeader title="Stats" />
      <ScrollView ref={scrollViewRef} contentContainerStyle={styles.content}>
        {stats.currentStreak ? (
          <StreakTile streak={stats.currentStreak} />
        ) : (
          <NoStreakTile hasLapsed={stats.stepCount > 0} />
        )}
        <StatGrid stats={stats} />
        <StepsChart days={stats.chartDays} />
        <CategoryChart totals={stats.categoryTotals} />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
