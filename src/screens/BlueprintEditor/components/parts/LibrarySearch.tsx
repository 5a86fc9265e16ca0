import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useMemo, useRef, useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';

import { SearchField } from '@/components/shared/SearchField';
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
  const { parts } = useMemo(() => suggestParts(query), [query]);
  const listRef = useRef<FlashListRef<PartIdentity>>(null);

  function selectPart({ name, code }: PartIdentity): void {
    setValue('name', name);
    setValue('code', code);
    clearErrors(['name', 'code']);
  }

  function changeQuery(text: string): void {
    const nextQuery = text.slice(0, MAX_DRAFT_TEXT_LENGTH);
    setQuery(nextQuery);
    const suggestion = suggestParts(nextQuery);
    selectPart(nextQuery.trim() === '' ? initialIdentity : suggestion.parts[0]);
    if (suggestion.colorHex) {
      setValue('colorHex', suggestion.colorHex, { shouldValidate: true });
    }
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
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
        <FlashList
          ref={listRef}
          horizontal
          data={parts}
          keyExtractor={(part) => part.code}
          renderItem={({ item: part }) => (
            <PartTile
              part={part}
              colorHex={colorHex}
              isSelected={part.name === selectedName && part.code === selectedCode}
              onPress={() => {
                selectPart(part);
                Keyboard.dismiss();
              }}
            />
          )}
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.tilesContent}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.md },
  // The row scrolls from one edge of the sheet to the other.
  tiles: { marginHorizontal: -spacing.lg },
  tilesContent: { paddingHorizontal: spacing.lg },
});
