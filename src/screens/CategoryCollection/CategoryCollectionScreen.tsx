import { useMemo, type ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BlueprintGrid } from '@/components/blueprint/BlueprintGrid';
import { Screen } from '@/components/shared/Screen';
import { ScreenHeader } from '@/components/shared/ScreenHeader';
import { useScreenLayout } from '@/hooks/useScreenLayout';
import { useWorkshop } from '@/hooks/useWorkshop';
import { listCategoryBlueprints } from '@/services/catalogSearch/order';
import { spacing } from '@/theme/theme';
import type { RootScreenProps } from '@/types/navigation';
import { formatCount } from '@/utils/format';
import { CATEGORY_LABELS } from '@/utils/labels';

/** A collection is short, so on a tablet its cards are larger than the Catalog's. */
const MIN_COLUMN_WIDTH_POINTS = 260;

export function CategoryCollectionScreen({
  route,
}: RootScreenProps<'CategoryCollection'>): ReactElement {
  const { category } = route.params;
  const { bottom } = useSafeAreaInsets();
  const { hasLargeText } = useScreenLayout();
  const allBlueprints = useWorkshop((data) => data.blueprints);
  const blueprints = useMemo(
    () => listCategoryBlueprints(allBlueprints, category),
    [allBlueprints, category],
  );
  const countText = formatCount(blueprints.length, 'model');

  return (
    <Screen isFullWidth>
      <ScreenHeader
        title={CATEGORY_LABELS[category]}
        subtitle={hasLargeText ? countText : `${countText} · easiest first`}
      />
      <BlueprintGrid
        blueprints={blueprints}
        minColumnWidth={MIN_COLUMN_WIDTH_POINTS}
        contentStyle={{ paddingBottom: bottom + spacing.md }}
      />
    </Screen>
  );
}
