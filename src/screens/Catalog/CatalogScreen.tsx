import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useScrollToTop } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BlueprintGrid } from '@/components/blueprint/BlueprintGrid';
import { Screen } from '@/components/shared/Screen';
import type { TabParamList } from '@/types/navigation';

import { CatalogOverview } from './components/CatalogOverview';
import { EmptyResults } from './components/EmptyResults';
import { SearchControls } from './components/SearchControls';
import { useCatalogSearch } from './hooks/useCatalogSearch';
import { useSearchScroll } from './hooks/useSearchScroll';

export function CatalogScreen({
  route,
}: BottomTabScreenProps<TabParamList, 'Catalog'>): ReactElement {
  return <Catalog key={route.params?.resetKey} />;
}

function Catalog(): ReactElement {
  const search = useCatalogSearch();
  const { gridRef, minContentHeight, measureViewport, measureOverview, scrollToSearch } =
    useSearchScroll();
  useScrollToTop(gridRef);

  return (
    <Screen isFullWidth>
      <View onLayout={measureViewport} style={styles.viewport}>
        <BlueprintGrid
          ref={gridRef}
          blueprints={search.results}
          header={
            <>
              <View onLayout={measureOverview}>
                <CatalogOverview />
              </View>
              <SearchControls search={search} onShowResults={scrollToSearch} />
            </>
          }
          emptyState={<EmptyResults onClearFilters={search.clearFilters} />}
          contentStyle={{ minHeight: minContentHeight }}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1 },
});
