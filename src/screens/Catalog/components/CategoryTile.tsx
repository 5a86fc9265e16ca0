import { memo, type ReactElement } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';

import { BlueprintCover } from '@/components/blueprint/BlueprintCover';
import { AppText } from '@/components/shared/AppText';
import { TouchableCard } from '@/components/shared/Card';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { useScreenLayout, type ScreenLayout } from '@/hooks/useScreenLayout';
import type { CategorySummary } from '@/services/catalogSearch/categorySummaries';
import { spacing } from '@/theme/theme';
import { formatCount } from '@/utils/format';
import { CATEGORY_LABELS } from '@/utils/labels';

/** Fits four, two or one tile in a row. Large text halves the count. */
function getTileBasis({ isTablet, hasLargeText }: ScreenLayout): DimensionValue {
  if (isTablet) {
    return hasLargeText ? '40%' : '20%';
  }
  return hasLargeText ? '100%' : '40%';
}

export const CategoryTile = memo(function CategoryTile({
  summary,
}: {
  summary: CategorySummary;
}): ReactElement {
  const { category, modelCount, coverBlueprint } = summary;
  const navigation = useRootNavigation();
  const layout = useScreenLayout();
  const isCompact = layout.isNarrow && !layout.hasLargeText;
  const countText = formatCount(modelCount, 'model');
  return (
    <TouchableCard
      label={`${CATEGORY_LABELS[category]}, ${countText}`}
      onPress={() => navigation.navigate('CategoryCollection', { category })}
      style={[styles.tile, { flexBasis: getTileBasis(layout) }]}
    >
      {coverBlueprint ? (
        <BlueprintCover
          blueprintId={coverBlueprint.id}
          category={category}
          style={isCompact ? styles.compactCover : styles.cover}
        />
      ) : null}
      <View style={styles.text}>
        <AppText
          variant={isCompact ? 'captionStrong' : 'bodyStrong'}
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {CATEGORY_LABELS[category]}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {countText}
        </AppText>
      </View>
    </TouchableCard>
  );
});

const styles = StyleSheet.create({
  tile: { flexDirection: 'row', flexGrow: 1, alignItems: 'center', gap: spacing.sm, padding: 6 },
  cover: { width: '31%', maxWidth: 56, aspectRatio: 1 },
  compactCover: { width: 38, height: 38 },
  text: { flex: 1 },
});
