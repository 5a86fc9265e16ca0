import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BlueprintGrid } from '@/components/blueprint/BlueprintGrid';
import { Screen } from '@/components/shared/Screen';
import { useTabListRef } from '@/hooks/useTabListRef';
import type { TabParamList } from '@/types/navigation';
import type { Blueprint } from '@/types/records';

import { CatalogOverview } from './components/CatalogOverview';
import { EmptyResults } from './components/EmptyResults';
import { SearchControls } from './components/SearchControls';
import { useCatalogSearch } from './hooks/useCatalogSearch';
import { useSearchScroll } from './hooks/useSearchScroll';

export function CatalogScreen({
  route,
}: BottomTabScreenProps<TabParamList, 'Catalog'>): ReactElement {
  const resetKey = route.params?.resetKey;
  const search = useCatalogSearch(resetKey);
  const gridRef = useTabListRef<Blueprint[]>(resetKey);
  const { minContentHeight, measureViewport, measureOverview, scrollToSearch } =
    useSearchScroll(gridRef);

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
