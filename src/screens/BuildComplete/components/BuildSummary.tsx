import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { StatRow } from '@/components/shared/StatRow';
import { spacing } from '@/theme/theme';
import type { HistoryEntry } from '@/types/records';
import { formatDuration, formatNumber, pluralizeNoun } from '@/utils/format';

export function BuildSummary({ entry }: { entry: HistoryEntry }): ReactElement {
  const { titleSnapshot, pieceCount, activeSeconds, sessionCount } = entry;
  const stats = [
    { value: formatNumber(pieceCount), label: pluralizeNoun(pieceCount, 'piece') },
    { value: formatDuration(activeSeconds), label: 'building' },
    { value: formatNumber(sessionCount), label: pluralizeNoun(sessionCount, 'session') },
  ];
  return (
    <View style={styles.summary}>
      <AppText role="heading" variant="title" isCentered>
        You built it!
      </AppText>
      <AppText color="textSecondary" isCentered>
        {titleSnapshot} is in your History.
      </AppText>
      <Card style={styles.card}>
        <StatRow stats={stats} />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  card: { marginTop: spacing.lg },
});
