import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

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
  group: FilterGroup;
  search: CatalogSearch;
  onClose: () => void;
}

/** A choice applies at once, so the main button shows the result count and only closes the sheet. */
export function FilterSheet({ group, search, onClose }: FilterSheetProps): ReactElement {
  const { hasLargeText } = useScreenLayout();
  const groupFilters = CATALOG_FILTERS.filter((filter) => filter.group === group);
  return (
    <Sheet title={group} isOpen onClose={onClose}>
      <SheetScrollView>
        <View style={styles.options}>
          {groupFilters.map((filter) => {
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
  // Fixed widths, so that a check mark moves no other option.
  option: { width: '48.8%' },
  wideOption: { width: '100%' },
  showButton: { flexGrow: 1 },
});
