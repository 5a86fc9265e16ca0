import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BuildStats } from '@/components/blueprint/BuildStats';
import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { spacing } from '@/theme/theme';
import type { HistoryEntry } from '@/types/records';

export function BuildSummary({ entry }: { entry: HistoryEntry }): ReactElement {
  return (
    <View style={styles.summary}>
      <AppText role="heading" variant="title" isCentered>
        You built it!
      </AppText>
      <AppText color="textSecondary" isCentered>
        {entry.titleSnapshot} is in your History.
      </AppText>
      <Card style={styles.card}>
        <BuildStats entry={entry} />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  card: { marginTop: spacing.lg },
});
