import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { ProgressBar } from '@/components/shared/ProgressBar';
import { StatRow, type Stat } from '@/components/shared/StatRow';
import { useBuildProgress } from '@/hooks/useBuildProgress';
import { useTheme } from '@/hooks/useTheme';
import { useWorkshop } from '@/hooks/useWorkshop';
import { countPieces, findOpenSession } from '@/services/lookups';
import { MIN_TARGET_POINTS, spacing } from '@/theme/theme';
import type { Blueprint, BuildSession } from '@/types/records';
import { formatNumber, pluralizeNoun } from '@/utils/format';

import { BuildOptions } from './BuildOptions';

const STATE_LABELS: Record<BuildSession['state'], string> = {
  not_started: 'Not started',
  in_progress: 'In progress',
  paused: 'Paused',
  completed: 'Completed',
};

function createStat(count: number, noun: string): Stat {
  return { value: formatNumber(count), label: pluralizeNoun(count, noun) };
}

export function FactsCard({ blueprint }: { blueprint: Blueprint }): ReactElement {
  const { tones } = useTheme();
  const { state, stepCount, percent } = useBuildProgress(blueprint.id);
  const pieceCount = useWorkshop((data) => countPieces(data, blueprint.id));
  const hasOpenSession = useWorkshop((data) => findOpenSession(data, blueprint.id) !== undefined);
  return (
    <Card style={styles.card}>
      <StatRow
        stats={[
          createStat(pieceCount, 'piece'),
          createStat(blueprint.estMinutes, 'minute'),
          createStat(stepCount, 'step'),
        ]}
      />
      <View style={styles.progress}>
        <AppText variant="caption" color="textSecondary" style={styles.state}>
          {STATE_LABELS[state]}
        </AppText>
        <ProgressBar
          label="Build progress"
          percent={percent}
          fillColor={state === 'completed' ? tones.green.solid : undefined}
          style={styles.progressBar}
        />
        <AppText variant="captionStrong">{percent}%</AppText>
        {hasOpenSession ? (
          <BuildOptions blueprintId={blueprint.id} buttonStyle={styles.optionsButton} />
        ) : null}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.md, paddingBottom: 0 },
  progress: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: MIN_TARGET_POINTS,
  },
  state: { flexShrink: 1 },
  progressBar: { flex: 1 },
  optionsButton: { marginLeft: -spacing.sm, marginRight: -spacing.md },
});
