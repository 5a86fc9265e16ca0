import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/shared/IconButton';
import { SearchField } from '@/components/shared/SearchField';
import { FILTER_GROUPS, type FilterGroup } from '@/services/catalogSearch/filters';
import { spacing } from '@/theme/theme';

import type { CatalogSearch } from '../hooks/useCatalogSearch';
import { FilterChips } from './FilterChips';
import { FilterSheet } from './FilterSheet';

interface SearchControlsProps {
  search: CatalogSearch;
  onShowResults: () => void;
}

export function SearchControls({ search, onShowResults }: SearchControlsProps): ReactElement {
  const [sheetGroups, setSheetGroups] = useState<readonly FilterGroup[]>([]);

  function changeText(text: string): void {
    search.setText(text);
    onShowResults();
  }

  function closeSheet(): void {
    setSheetGroups([]);
    if (search.filters.length > 0) {
      onShowResults();
    }
  }

  return (
    <View style={styles.container}>
      <View style={styles.searchRow}>
        <View style={styles.searchField}>
          <SearchField label="Search models" value={search.text} onChangeText={changeText} />
        </View>
        <IconButton
          label="Filters"
          icon={SlidersHorizontal}
          onPress={() => setSheetGroups(FILTER_GROUPS)}
        />
      </View>
      <FilterChips
        activeFilters={search.filters}
        onRemoveFilter={search.toggleFilter}
        onOpenGroup={(group) => setSheetGroups([group])}
      />
      <FilterSheet groups={sheetGroups} search={search} onClose={closeSheet} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm, paddingVertical: 6 },
  searchRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  searchField: { flex: 1 },
});
