import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/shared/Chip';
import { TextButton } from '@/components/shared/TextButton';

import type { CatalogSearch } from '../hooks/useCatalogSearch';

export function ActiveFilters({ search }: { search: CatalogSearch }): ReactElement {
  return (
    <View style={styles.row}>
      {search.filters.map((filter) => (
        <Chip
          key={filter.label}
          label={`Remove filter ${filter.label}`}
          text={filter.label}
          isActive
          trailingIcon={X}
          onPress={() => search.toggleFilter(filter)}
        />
      ))}
      {/* Without results, the empty state has this button. */}
      {search.results.length > 0 ? (
        <TextButton label="Clear filters" onPress={search.clearFilters} />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
