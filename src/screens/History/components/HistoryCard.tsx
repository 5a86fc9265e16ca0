import { format } from 'date-fns/format';
import Repeat from 'lucide-react-native/icons/repeat';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CoverCard } from '@/components/blueprint/CoverCard';
import { AppText } from '@/components/shared/AppText';
import { Badge } from '@/components/shared/Badge';
import { spacing } from '@/theme/theme';
import type { HistoryEntry } from '@/types/records';
import { formatCount, formatDuration } from '@/utils/format';

const ACCESSIBILITY_ACTIONS = [{ name: 'delete', label: 'Delete' }];

interface HistoryCardProps {
  entry: HistoryEntry;
  onPress?: () => void;
  onDelete: () => void;
}

export function HistoryCard({ entry, onPress, onDelete }: HistoryCardProps): ReactElement {
  const finishDate = format(entry.finishedAt, 'MMM d, yyyy');
  const duration = formatDuration(entry.activeSeconds);
  const sessions = formatCount(entry.sessionCount, 'session');

  return (
    <CoverCard
      blueprintId={entry.blueprintId}
      category={entry.category}
      label={`${entry.titleSnapshot}, finished ${finishDate}, ${duration}, ${sessions}`}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={onDelete}
      onPress={onPress}
    >
      <AppText variant="subheading" numberOfLines={2}>
        {entry.titleSnapshot}
      </AppText>
      <AppText variant="caption" color="textSecondary">
        Finished {finishDate}
      </AppText>
      <View style={styles.badges}>
        <Badge label={duration} tone="blue" icon={Timer} />
        <Badge label={sessions} tone="neutral" icon={Repeat} />
      </View>
    </CoverCard>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, marginTop: spacing.xs },
});
