import { format } from 'date-fns/format';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Badge } from '@/components/shared/Badge';
import { Card } from '@/components/shared/Card';
import { StatRow, type Stat } from '@/components/shared/StatRow';
import { spacing } from '@/theme/theme';
import { MAX_TITLE_FONT_SCALE } from '@/theme/typography';
import type { HistoryEntry } from '@/types/records';
import { formatDuration, formatNumber, pluralizeNoun } from '@/utils/format';
import { CATEGORY_LABELS } from '@/utils/labels';

import { BuildPicture } from './BuildPicture';

function listStats({ pieceCount, activeSeconds, sessionCount }: HistoryEntry): Stat[] {
  return [
    { value: formatNumber(pieceCount), label: pluralizeNoun(pieceCount, 'piece') },
    { value: formatDuration(activeSeconds), label: 'building' },
    { value: formatNumber(sessionCount), label: pluralizeNoun(sessionCount, 'session') },
  ];
}

export function BuildSummary({ entry }: { entry: HistoryEntry }): ReactElement {
  return (
    <Card style={styles.card}>
      <BuildPicture entry={entry} />
      <View style={styles.details}>
        <AppText role="heading" variant="figure" maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}>
          {entry.titleSnapshot}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {format(entry.finishedAt, "EEEE, MMMM d, yyyy 'at' h:mm a")}
        </AppText>
        <View style={styles.badges}>
          <Badge label="Finished" tone="green" icon={Check} />
          <Badge label={CATEGORY_LABELS[entry.category]} tone="neutral" />
        </View>
        <StatRow stats={listStats(entry)} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, padding: spacing.sm },
  details: { gap: 2, padding: spacing.sm, paddingTop: spacing.md },
  badges: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xs,
    marginTop: spacing.xs,
    marginBottom: spacing.md,
  },
});
