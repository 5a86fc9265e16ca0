import type { FlashListRef } from '@shopify/flash-list';
import { useMemo, useRef, useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';

import { SearchField } from '@/components/shared/SearchField';
import { VirtualList } from '@/components/shared/VirtualList';
import { suggestParts, type PartIdentity } from '@/services/editor/partSearch';
import { spacing } from '@/theme/theme';
import { MAX_DRAFT_TEXT_LENGTH } from '@/types/draft';

import type { PartFormMethods } from '../../hooks/usePartForm';
import { PartTile } from './PartTile';

interface LibrarySearchProps {
  form: PartFormMethods;
  /** Selected while the query is empty. */
  initialIdentity: PartIdentity;
  colorHex: string;
  autoFocus: boolean;
}

/** Typing selects the first suggestion, so the usual part needs no tap. */
export function LibrarySearch({
  form,
  initialIdentity,
  colorHex,
  autoFocus,
}: LibrarySearchProps): ReactElement {
  const { control, setValue, clearErrors } = form;
  const [selectedName, selectedCode] = useWatch({ control, name: ['name', 'code'] });
  const [query, setQuery] = useState(selectedName);
  const { parts, colorHex: queryColorHex } = useMemo(() => suggestParts(query), [query]);
  const listRef = useRef<FlashListRef<PartIdentity>>(null);
  const pickedColorHexRef = useRef(colorHex);

  function selectPart({ name, code }: PartIdentity): void {
    setValue('name', name);
    setValue('code', code);
    clearErrors(['name', 'code']);
  }

  /** The query's color applies only while the query names it: "tank" starts as "tan". */
  function applyQueryColor(nextColorHex: string | undefined): void {
    if (colorHex !== queryColorHex) {
      pickedColorHexRef.current = colorHex;
    }
    setValue('colorHex', nextColorHex ?? pickedColorHexRef.current, { shouldValidate: true });
  }

  function changeQuery(text: string): void {
    const nextQuery = text.slice(0, MAX_DRAFT_TEXT_LENGTH);
    setQuery(nextQuery);
    const suggestion = suggestParts(nextQuery);
    selectPart(nextQuery.trim() === '' ? initialIdentity : suggestion.parts[0]);
    if (suggestion.colorHex !== queryColorHex) {
      applyQueryColor(suggestion.colorHex);
    }
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  function renderTile(part: PartIdentity): ReactElement {
    return (
      <PartTile
        part={part}
        colorHex={colorHex}
        isSelected={part.name === selectedName && part.code === selectedCode}
        onPress={() => {
          selectPart(part);
          Keyboard.dismiss();
        }}
      />
    );
  }

  return (
    <View style={styles.field}>
      <SearchField
        label="Search the parts library"
        placeholder="Name, size or code"
        surface="inset"
        value={query}
        onChangeText={changeQuery}
        autoFocus={autoFocus}
      />
      <View role="radiogroup" aria-label="Part" style={styles.tiles}>
        {/* Yoga limits a cell to the list's content width, so a list's only tile can't grow. */}
        {parts.length === 1 ? (
          <View style={styles.singleTile}>{renderTile(parts[0])}</View>
        ) : (
          <VirtualList
            ref={listRef}
            horizontal
            data={parts}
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
  singleTile: { paddingLeft: spacing.lg, paddingRight: spacing.sm },
});
