import { useEffect, useState, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { SearchField } from '@/components/shared/SearchField';
import { useScreenLayout } from '@/hooks/useScreenLayout';
import type { FilterGroup } from '@/services/catalogSearch/filters';
import { spacing } from '@/theme/theme';
import { formatCount } from '@/utils/format';

import type { CatalogSearch } from '../hooks/useCatalogSearch';
import { ActiveFilters } from './ActiveFilters';
import { FilterChips } from './FilterChips';
import { FilterSheet } from './FilterSheet';

interface SearchControlsProps {
  search: CatalogSearch;
  onShowResults: () => void;
}

/** A screen reader's focus stays in the field, where the results can't be perceived. */
function useResultAnnouncement({ text, results }: CatalogSearch): void {
  const announcement = text === '' ? undefined : formatCount(results.length, 'model');
  useEffect(() => {
    if (announcement) {
      AccessibilityInfo.announceForAccessibility(announcement);
    }
  }, [announcement]);
}

export function SearchControls({ search, onShowResults }: SearchControlsProps): ReactElement {
  const { isTablet, hasLargeText } = useScreenLayout();
  const [openGroup, setOpenGroup] = useState<FilterGroup>();
  const isSingleRow = isTablet && !hasLargeText;
  const hasFilters = search.filters.length > 0;
  useResultAnnouncement(search);

  function changeText(text: string): void {
    search.setText(text);
    onShowResults();
  }

  function closeSheet(): void {
    setOpenGroup(undefined);
    if (hasFilters) {
      onShowResults();
    }
  }

  return (
    <View style={styles.container}>
      <View style={[styles.inputs, isSingleRow && styles.inputRow]}>
        <View style={isSingleRow ? styles.flexibleField : undefined}>
          <SearchField label="Search models" value={search.text} onChangeText={changeText} />
        </View>
        <FilterChips onOpenGroup={setOpenGroup} />
      </View>
      {hasFilters ? <ActiveFilters search={search} /> : null}
      {openGroup ? <FilterSheet group={openGroup} search={search} onClose={closeSheet} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm, paddingTop: 6 },
  inputs: { gap: spacing.sm },
  inputRow: { flexDirection: 'row', alignItems: 'center' },
  flexibleField: { flex: 1 },
});
