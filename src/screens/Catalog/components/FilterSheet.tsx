import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/shared/Button';
import { Sheet } from '@/components/shared/overlay/Sheet';
import { SheetFooter } from '@/components/shared/overlay/SheetFooter';
import { SheetScrollView } from '@/components/shared/overlay/SheetScrollView';
import {
  CATALOG_FILTERS,
  isSingleChoice,
  type FilterGroup,
} from '@/services/catalogSearch/filters';
import { spacing } from '@/theme/theme';
import { formatCount } from '@/utils/format';

import type { CatalogSearch } from '../hooks/useCatalogSearch';
import { FilterOption } from './FilterOption';

interface FilterSheetProps {
  group: FilterGroup;
  search: CatalogSearch;
  onClose: () => void;
}

/** A choice applies at once, so the main button shows the result count and only closes the sheet. */
export function FilterSheet({ group, search, onClose }: FilterSheetProps): ReactElement {
  const role = isSingleChoice(group) ? 'radio' : 'checkbox';
  const groupFilters = CATALOG_FILTERS.filter((filter) => filter.group === group);
  const activeFilters = search.filters.filter((filter) => filter.group === group);
  return (
    <Sheet title={group} isOpen onClose={onClose}>
      <SheetScrollView>
        <View style={styles.options}>
          {role === 'radio' ? (
            <FilterOption
              role={role}
              label={`Any ${group.toLowerCase()}`}
              isChecked={activeFilters.length === 0}
              onPress={() => activeFilters.forEach(search.toggleFilter)}
            />
          ) : null}
          {groupFilters.map((filter) => (
            <FilterOption
              key={filter.label}
              role={role}
              label={filter.label}
              isChecked={activeFilters.includes(filter)}
              onPress={() => search.toggleFilter(filter)}
            />
          ))}
        </View>
      </SheetScrollView>
      <SheetFooter>
        <Button
          label={`Show ${formatCount(search.results.length, 'model')}`}
          onPress={onClose}
          style={styles.showButton}
        />
      </SheetFooter>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  options: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: spacing.sm,
  },
  showButton: { flexGrow: 1 },
});
