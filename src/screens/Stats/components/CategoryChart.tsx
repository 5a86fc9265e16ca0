import type { ReactElement } from 'react';

import { BarList } from '@/components/shared/BarList';
import { ChartCard } from '@/components/shared/ChartCard';
import { useTheme } from '@/hooks/useTheme';
import type { CategoryTotal } from '@/services/stats/totals';
import { CATEGORY_TONES } from '@/theme/theme';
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
    <ChartCard title="Builds by category">
      <BarList bars={bars} />
    </ChartCard>
  );
}
