import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { BarList } from '@/components/shared/BarList';
import { Card } from '@/components/shared/Card';
import { useTheme } from '@/hooks/useTheme';
import type { CategoryTotal } from '@/services/stats/totals';
import { CATEGORY_TONES, spacing } from '@/theme/theme';
import { formatCount } from '@/utils/format';
import { CATEGORY_LABELS } from '@/utils/labels';

export function CategoryChart({ totals }: { totals: readonly CategoryTotal[] }): ReactElement {
  const { tones } = useTheme();
  const bars = totals.map(({ category, buildCount }) => ({
    label: CATEGORY_LABELS[category],
    value: buildCount,
    valueText: formatCount(buildCount, 'build'),
    color: tones[CATEGORY_TONES[category]].solid,
  }));
  return (
    <Card style={styles.card}>
      <AppText role="heading" variant="subheading">
        Builds by category
      </AppText>
      <BarList bars={bars} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});
