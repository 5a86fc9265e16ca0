import { useScrollToTop } from '@react-navigation/native';
import { useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Screen } from '@/components/shared/Screen';
import { TabHeader } from '@/components/shared/TabHeader';
import { useScreenLayout } from '@/hooks/useScreenLayout';
import { spacing } from '@/theme/theme';

import { CategoryChart } from './components/CategoryChart';
import { NoStreakTile } from './components/NoStreakTile';
import { StatGrid } from './components/StatGrid';
import { StepsChart } from './components/StepsChart';
import { StreakTile } from './components/StreakTile';
import { useStats } from './hooks/useStats';

export function StatsScreen(): ReactElement {
  const stats = useStats();
  const { isTablet, hasLargeText } = useScreenLayout();
  const hasColumns = isTablet && !hasLargeText;
  const scrollViewRef = useRef<ScrollView>(null);
  useScrollToTop(scrollViewRef);

  return (
    <Screen isFullWidth>
      <TabHeader title="Stats" />
      <ScrollView ref={scrollViewRef} contentContainerStyle={styles.content}>
        <View style={[styles.summary, hasColumns && styles.columns]}>
          <View style={hasColumns ? styles.column : undefined}>
            {stats.currentStreak ? (
              <StreakTile streak={stats.currentStreak} />
            ) : (
              <NoStreakTile hasLapsed={stats.stepCount > 0} />
            )}
          </View>
          <View style={hasColumns ? styles.column : undefined}>
            <StatGrid stats={stats} />
          </View>
        </View>
        <StepsChart days={stats.chartDays} />
        <CategoryChart totals={stats.categoryTotals} />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  summary: { gap: spacing.md },
  columns: { flexDirection: 'row' },
  column: { flex: 1 },
});
