import Plus from 'lucide-react-native/icons/plus';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/shared/IconButton';
import { TabHeader } from '@/components/shared/TabHeader';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { useWorkshop } from '@/hooks/useWorkshop';
import { summarizeCategories } from '@/services/catalogSearch/categorySummaries';
import { findBannerBlueprint } from '@/services/resumeBanner';
import { spacing } from '@/theme/theme';

import { CategoryTile } from './CategoryTile';
import { DraftCards } from './DraftCards';
import { ResumeBanner } from './ResumeBanner';

const GAP_POINTS = 10;

/** Everything above the search field. None of it depends on the query. */
export const CatalogOverview = memo(function CatalogOverview(): ReactElement {
  const navigation = useRootNavigation();
  const bannerBlueprint = useWorkshop(findBannerBlueprint);
  const summaries = useWorkshop((data) => summarizeCategories(data.blueprints));
  return (
    <View style={styles.container}>
      <TabHeader
        title="Catalog"
        trailing={
          <IconButton
            label="New blueprint"
            icon={Plus}
            variant="accent"
            onPress={() => navigation.navigate('BlueprintEditor', {})}
          />
        }
      />
      <View style={styles.cards}>
        {bannerBlueprint ? <ResumeBanner blueprint={bannerBlueprint} /> : null}
        <DraftCards />
        <View style={styles.tiles}>
          {summaries.map((summary) => (
            <CategoryTile key={summary.category} summary={summary} />
          ))}
        </View>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  // Cancels the grid's side padding, because `TabHeader` has its own.
  container: { marginHorizontal: -spacing.lg },
  cards: { gap: GAP_POINTS, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP_POINTS },
});
