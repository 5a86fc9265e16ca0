import { format } from 'date-fns/format';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Repeat from 'lucide-react-native/icons/repeat';
import Timer from 'lucide-react-native/icons/timer';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BlueprintCover } from '@/components/blueprint/BlueprintCover';
import { AppText } from '@/components/shared/AppText';
import { Badge } from '@/components/shared/Badge';
import { TouchableCard } from '@/components/shared/Card';
import { useDeleteHistoryEntry } from '@/hooks/useDeleteHistoryEntry';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { useScreenLayout } from '@/hooks/useScreenLayout';
import { useTheme } from '@/hooks/useTheme';
import { spacing } from '@/theme/theme';
import type { HistoryEntry } from '@/types/records';
import { formatCount, formatDuration } from '@/utils/format';

import { SwipeToDelete } from './SwipeToDelete';

const ACCESSIBILITY_ACTIONS = [{ name: 'delete', label: 'Delete' }];

export const HistoryRow = memo(function HistoryRow({
  entry,
}: {
  entry: HistoryEntry;
}): ReactElement {
  const { colors } = useTheme();
  const { isNarrow, hasLargeText } = useScreenLayout();
  const navigation = useRootNavigation();
  const deleteEntry = useDeleteHistoryEntry();
  const finishDate = format(entry.finishedAt, 'MMM d, yyyy');
  const duration = formatDuration(entry.activeSeconds);
  const sessions = formatCount(entry.sessionCount, 'session');

  return (
    <View style={styles.row}>
      <SwipeToDelete itemId={entry.id} onDelete={() => deleteEntry(entry)}>
        <TouchableCard
          label={`${entry.titleSnapshot}, finished ${finishDate}, ${duration}, ${sessions}`}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={() => deleteEntry(entry)}
          onPress={() => navigation.navigate('HistoryDetail', { historyEntryId: entry.id })}
          style={[styles.card, !hasLargeText && styles.horizontalCard]}
        >
          <BlueprintCover
            blueprintId={entry.blueprintId}
            category={entry.category}
            style={styles.cover}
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
      </SwipeToDelete>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  card: { gap: spacing.md, padding: 10 },
  horizontalCard: { flexDirection: 'row', alignItems: 'center' },
  cover: { width: 80, height: 80 },
  details: { flexGrow: 1, flexShrink: 1, gap: 2 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, marginTop: spacing.xs },
});
