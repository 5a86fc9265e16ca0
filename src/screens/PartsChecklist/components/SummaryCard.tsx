import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { ProgressBar } from '@/components/shared/ProgressBar';
import { useScreenLayout } from '@/hooks/useScreenLayout';
import { useTheme } from '@/hooks/useTheme';
import { useWorkshop } from '@/hooks/useWorkshop';
import { countUncheckedParts } from '@/services/checklist/readyChecks';
import { getParts } from '@/services/lookups';
import { spacing } from '@/theme/theme';
import { formatNumber } from '@/utils/format';

import { BulkActions } from './BulkActions';
import { Recap } from './Recap';

export const SummaryCard = memo(function SummaryCard({
  blueprintId,
}: {
  blueprintId: string;
}): ReactElement {
  const { colors } = useTheme();
  const { isNarrow, hasLargeText } = useScreenLayout();
  const partCount = useWorkshop((data) => getParts(data, blueprintId).length);
  const readyCount = partCount - useWorkshop((data) => countUncheckedParts(data, blueprintId));
  const isComplete = readyCount === partCount;

  return (
    <Card style={styles.card}>
      <View style={hasLargeText ? styles.column : styles.row}>
        <AppText
          role="heading"
          variant={isNarrow ? 'subheading' : 'heading'}
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.counter}
        >
          {`${formatNumber(readyCount)} of ${formatNumber(partCount)} ready`}
        </AppText>
        <BulkActions blueprintId={blueprintId} canMarkAll={!isComplete} canReset={readyCount > 0} />
      </View>
      <ProgressBar
        label="Parts ready"
        percent={(readyCount * 100) / Math.max(partCount, 1)}
        fillColor={colors.success}
        style={styles.progress}
      />
      <Recap
        blueprintId={blueprintId}
        fallbackText={
          isComplete ? 'You have everything you need.' : 'Tap each part as you find it.'
        }
      />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { paddingTop: spacing.xs, paddingBottom: spacing.md },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  column: { paddingTop: spacing.sm },
  counter: { flexShrink: 1 },
  progress: { marginBottom: spacing.md },
});
