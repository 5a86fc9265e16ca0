import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/shared/IconButton';
import { ScreenHeader } from '@/components/shared/ScreenHeader';
import { SearchField } from '@/components/shared/SearchField';
import { useWorkshop } from '@/hooks/useWorkshop';
import { findBlueprint } from '@/services/lookups';
import { spacing } from '@/theme/theme';

interface ChecklistHeaderProps {
  blueprintId: string;
  /** Undefined while the search field is closed. */
  query: string | undefined;
  onChangeQuery: (query: string | undefined) => void;
}

export const ChecklistHeader = memo(function ChecklistHeader({
  blueprintId,
  query,
  onChangeQuery,
}: ChecklistHeaderProps): ReactElement {
  const title = useWorkshop((data) => findBlueprint(data, blueprintId)?.title);
  const isSearching = query !== undefined;
  const searchButton = isSearching ? (
    <IconButton label="Close search" icon={X} onPress={() => onChangeQuery(undefined)} />
  ) : (
    <IconButton label="Search parts" icon={Search} onPress={() => onChangeQuery('')} />
  );

  return (
    <>
      <ScreenHeader title="Parts Checklist" subtitle={title} trailing={searchButton} />
      {isSearching ? (
        <View style={styles.search}>
          <SearchField
            label="Search parts"
            placeholder="Name, size, color or code"
            value={query}
            onChangeText={onChangeQuery}
            autoFocus
          />
        </View>
      ) : null}
    </>
  );
});

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.sm },
});
