import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { EmptyStateIllustration } from '@/components/illustration/EmptyStateIllustration';
import { AppText } from '@/components/shared/AppText';
import { BottomBar } from '@/components/shared/BottomBar';
import { Button } from '@/components/shared/Button';
import { EmptyState } from '@/components/shared/EmptyState';
import { SearchField } from '@/components/shared/SearchField';
import { useScreenLayout } from '@/hooks/useScreenLayout';
import { NO_PARTS_MESSAGE } from '@/services/editor/listErrors';
import { spacing } from '@/theme/theme';
import type { Part } from '@/types/records';
import { sumBy } from '@/utils/collections';
import { formatCount } from '@/utils/format';

import type { EditorProps } from '../../editorStore';
import { useAddPart } from '../../hooks/useAddPart';
import { usePartSearch } from '../../hooks/usePartSearch';
import { EditorList } from '../EditorList';
import { EmptyList } from '../EmptyList';
import { PartRow } from './PartRow';

function describeParts(parts: readonly Part[]): string {
  const pieceCount = sumBy(parts, (part) => part.quantity);
  return `${formatCount(parts.length, 'part')} · ${formatCount(pieceCount, 'piece')}`;
}

export function PartsSegment({ editor }: EditorProps): ReactElement {
  const parts = useStore(editor, ({ draft }) => draft.parts);
  const { isSearchable, query, setQuery, matchingParts } = usePartSearch(parts);
  const addPart = useAddPart(editor);
  const { hasLargeText } = useScreenLayout();

  const header = (
    <View style={styles.header}>
      {isSearchable ? (
        <SearchField label="Search your parts" value={query} onChangeText={setQuery} />
      ) : null}
      {matchingParts.length > 0 ? (
        <AppText variant="captionStrong" color="textSecondary" style={styles.summary}>
          {describeParts(matchingParts)}
        </AppText>
      ) : null}
    </View>
  );

  return (
    <>
      {parts.length === 0 ? (
        <EmptyList
          editor={editor}
          title="No parts yet"
          message="Pick from the brick library, or name the parts of any other kit."
          error={NO_PARTS_MESSAGE}
        />
      ) : (
        <EditorList
          editor={editor}
          rows={matchingParts}
          getRowId={(part) => part.id}
          renderRow={({ item }) => <PartRow editor={editor} part={item} />}
          header={header}
          emptyState={
            <EmptyState
              illustration={<EmptyStateIllustration name="search" isCompact />}
              title="No parts match"
              message="Try a name, color or code."
            />
          }
        />
      )}
      <BottomBar direction="row">
        <Button
          label="Add part"
          icon={Plus}
          onPress={() => {
            setQuery('');
            addPart();
          }}
          style={styles.button}
        />
        {parts.length > 0 && !hasLargeText ? (
          <Button
            label="Next: Steps"
            variant="secondary"
            trailingIcon={ArrowRight}
            onPress={() => editor.setState({ segment: 'steps' })}
            style={styles.button}
          />
        ) : null}
      </BottomBar>
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.sm },
  summary: { paddingHorizontal: spacing.xs },
  button: { flexGrow: 1, flexShrink: 1 },
});
