import { format } from 'date-fns/format';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Repeat from 'lucide-react-native/icons/repeat';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BlueprintCover } from '@/components/blueprint/BlueprintCover';
import { AppText } from '@/components/shared/AppText';
import { Badge } from '@/components/shared/Badge';
import { TouchableCard } from '@/components/shared/Card';
import { useScreenLayout } from '@/hooks/useScreenLayout';
import { useTheme } from '@/hooks/useTheme';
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
  const { colors } = useTheme();
  const { isNarrow, hasLargeText } = useScreenLayout();
  const finishDate = format(entry.finishedAt, 'MMM d, yyyy');
  const duration = formatDuration(entry.activeSeconds);
  const sessions = formatCount(entry.sessionCount, 'session');

  return (
    <TouchableCard
      label={`${entry.titleSnapshot}, finished ${finishDate}, ${duration}, ${sessions}`}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={onDelete}
      onPress={onPress}
      style={[styles.card, !hasLargeText && styles.horizontalCard]}
    >
      <BlueprintCover
        blueprintId={entry.blueprintId}
        category={entry.category}
        style={hasLargeText ? styles.wideCover : styles.cover}
      />
      <View style={styles.details}>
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
      </View>
      {isNarrow || hasLargeText ? null : <ChevronRight size={20} color={colors.outline} />}
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: 10 },
  horizontalCard: { flexDirection: 'row', alignItems: 'center' },
  cover: { width: 80, height: 80 },
  wideCover: { height: 128 },
  details: { flexGrow: 1, flexShrink: 1, gap: 2 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, marginTop: spacing.xs },
});
