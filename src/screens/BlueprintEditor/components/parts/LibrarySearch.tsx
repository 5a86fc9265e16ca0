import type { FlashListRef } from '@shopify/flash-list';
import { useRef, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { SearchField } from '@/components/shared/SearchField';
import { VirtualList } from '@/components/shared/VirtualList';
import { useScreenLayout } from '@/hooks/useScreenLayout';
import type { PartIdentity } from '@/services/editor/partSearch';
import { spacing } from '@/theme/theme';
import type { PartInput } from '@/types/draft';

import { useColorHex } from '../../hooks/useColorHex';
import { useLibrarySearch } from '../../hooks/useLibrarySearch';
import type { PartFormMethods } from '../../hooks/usePartForm';
import { PartTile } from './PartTile';

interface LibrarySearchProps {
  form: PartFormMethods;
  initialInput: PartInput;
  autoFocus: boolean;
}

export function LibrarySearch({ form, initialInput, autoFocus }: LibrarySearchProps): ReactElement {
  const { query, suggestedParts, changeQuery, selectPart } = useLibrarySearch(form, initialInput);
  const [selectedName, selectedCode] = useWatch({ control: form.control, name: ['name', 'code'] });
  const colorHex = useColorHex(form) ?? initialInput.colorHex;
  const { hasLargeText } = useScreenLayout();
  const listRef = useRef<FlashListRef<PartIdentity>>(null);

  function handleChangeText(text: string): void {
    changeQuery(text);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  function renderTile(part: PartIdentity): ReactElement {
    return (
      <PartTile
        part={part}
        colorHex={colorHex}
        isSelected={part.name === selectedName && part.code === selectedCode}
        onSelect={selectPart}
      />
    );
  }

  return (
    <View style={styles.field}>
      <SearchField
        label="Search the parts library"
        placeholder={hasLargeText ? 'Name or size' : 'Name, size or code'}
        surface="inset"
        value={query}
        onChangeText={handleChangeText}
        autoFocus={autoFocus}
      />
      <View role="radiogroup" aria-label="Part" style={styles.tiles}>
        {/* Yoga limits a cell to the list's content width, so a list's only tile can't grow. */}
        {suggestedParts.length === 1 ? (
          <View style={styles.singleTile}>{renderTile(suggestedParts[0])}</View>
        ) : (
          <VirtualList
            ref={listRef}
            horizontal
            data={suggestedParts}
            renderItem={({ item }) => renderTile(item)}
            showsHorizontalScrollIndicator={false}
            contentContainerStyle={styles.tilesContent}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.md },
  // The row scrolls from one edge of the sheet to the other.
  tiles: { marginHorizontal: -spacing.lg },
  tilesContent: { paddingHorizontal: spacing.lg },
  singleTile: { flexDirection: 'row', paddingLeft: spacing.lg, paddingRight: spacing.sm },
});
