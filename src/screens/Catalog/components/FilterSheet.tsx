import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Button } from '@/components/shared/Button';
import { Chip } from '@/components/shared/Chip';
import { Sheet } from '@/components/shared/overlay/Sheet';
import { SheetFooter } from '@/components/shared/overlay/SheetFooter';
import { SheetScrollView } from '@/components/shared/overlay/SheetScrollView';
import { useScreenLayout } from '@/hooks/useScreenLayout';
import {
  CATALOG_FILTERS,
  isSingleChoice,
  type FilterGroup,
} from '@/services/catalogSearch/filters';
import { spacing } from '@/theme/theme';
import { formatCount } from '@/utils/format';

import type { CatalogSearch } from '../hooks/useCatalogSearch';

interface FilterSheetProps {
  /** The sheet is closed while this is empty. */
  groups: readonly FilterGroup[];
  search: CatalogSearch;
  onClose: () => void;
}

interface FilterOptionsProps {
  group: FilterGroup;
  search: CatalogSearch;
}

/** A choice applies at once, so the main button shows the result count and only closes the sheet. */
export function FilterSheet({ groups, search, onClose }: FilterSheetProps): ReactElement {
  return (
    <Sheet title="Filters" isOpen={groups.length > 0} onClose={onClose}>
      <SheetScrollView>
        {groups.map((group) => (
          <FilterOptions key={group} group={group} search={search} />
        ))}
      </SheetScrollView>
      <SheetFooter>
        <Button
          label="Clear filters"
          variant="tonal"
          onPress={search.clearFilters}
          style={styles.clearButton}
        />
        <Button
          label={`Show ${formatCount(search.results.length, 'model')}`}
          onPress={onClose}
          style={styles.showButton}
        />
      </SheetFooter>
    </Sheet>
  );
}

function FilterOptions({ group, search }: FilterOptionsProps): ReactElement {
  const { hasLargeText } = useScreenLayout();
  const options = CATALOG_FILTERS.filter((filter) => filter.group === group);
  return (
    <View style={styles.group}>
      <AppText role="heading" variant="bodyStrong">
        {group}
      </AppText>
      <View style={styles.options}>
        {options.map((filter) => {
          const isActive = search.filters.includes(filter);
          return (
            <Chip
              key={filter.label}
              role={isSingleChoice(group) ? 'radio' : 'checkbox'}
              label={filter.label}
              aria-checked={isActive}
              isActive={isActive}
              icon={isActive ? Check : undefined}
              surface="inset"
              onPress={() => search.toggleFilter(filter)}
              style={hasLargeText ? styles.wideOption : styles.option}
            />
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm, paddingBottom: spacing.xs },
  options: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: spacing.sm,
  },
  // Fixed widths, so that a check mark moves no other option.
  option: { width: '48.8%' },
  wideOption: { width: '100%' },
  clearButton: { flexGrow: 1 },
  showButton: { flexGrow: 3 },
});
