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
import { spacing } from '@/theme/theme';
import type { Blueprint, BuildSession } from '@/types/records';
import { formatNumber, pluralizeNoun } from '@/utils/format';

import { SessionActions } from './SessionActions';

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
        <AppText variant="caption" color="textSecondary">
          {STATE_LABELS[state]}
        </AppText>
        <ProgressBar
          label="Build progress"
          percent={percent}
          fillColor={state === 'completed' ? tones.green.solid : undefined}
          style={styles.progressBar}
        />
        <AppText variant="captionStrong">{percent}%</AppText>
      </View>
      {hasOpenSession ? <SessionActions blueprintId={blueprint.id} /> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingVertical: spacing.md },
  progress: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  progressBar: { flex: 1 },
});
