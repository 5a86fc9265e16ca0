import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import { useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '@/components/shared/Chip';
import {
  FILTER_GROUPS,
  type CatalogFilter,
  type FilterGroup,
} from '@/services/catalogSearch/filters';
import { spacing } from '@/theme/theme';

interface FilterChipsProps {
  activeFilters: readonly CatalogFilter[];
  onRemoveFilter: (filter: CatalogFilter) => void;
  onOpenGroup: (group: FilterGroup) => void;
}

/** The active filters come first, and a change scrolls to them, so that none applies unseen. */
export function FilterChips({
  activeFilters,
  onRemoveFilter,
  onOpenGroup,
}: FilterChipsProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const inactiveGroups = FILTER_GROUPS.filter((group) =>
    activeFilters.every((filter) => filter.group !== group),
  );
  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      onContentSizeChange={() => scrollViewRef.current?.scrollTo({ x: 0, animated: false })}
      style={styles.scrollView}
      contentContainerStyle={styles.row}
    >
      {activeFilters.map((filter) => (
        <Chip
          key={filter.label}
          label={`Remove filter ${filter.label}`}
          text={filter.label}
          isActive
          trailingIcon={X}
          onPress={() => onRemoveFilter(filter)}
        />
      ))}
      {inactiveGroups.map((group) => (
        <Chip
          key={group}
          label={group}
          accessibilityHint="Opens this filter"
          trailingIcon={ChevronDown}
          onPress={() => onOpenGroup(group)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { marginHorizontal: -spacing.lg },
  row: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
