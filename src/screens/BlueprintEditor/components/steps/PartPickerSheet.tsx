import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { EmptyStateIllustration } from '@/components/illustration/EmptyStateIllustration';
import { AppText } from '@/components/shared/AppText';
import { EmptyState } from '@/components/shared/EmptyState';
import { Sheet } from '@/components/shared/overlay/Sheet';
import { SearchField } from '@/components/shared/SearchField';
import { VirtualList } from '@/components/shared/VirtualList';
import { sortPartsForStep } from '@/services/editor/assignments';
import { findStepRowIndex } from '@/services/editor/stepEdits';
import { spacing } from '@/theme/theme';

import type { StepProps } from '../../editorStore';
import { useAddPart } from '../../hooks/useAddPart';
import { usePartSearch } from '../../hooks/usePartSearch';
import { FormFooter } from '../FormFooter';
import { PartPickerRow } from './PartPickerRow';

interface PartPickerProps extends StepProps {
  onDone: () => void;
}

export function PartPickerSheet({ editor, stepId }: StepProps): ReactElement {
  const rowIndex = useStore(editor, ({ draft }) => findStepRowIndex(draft, stepId));

  function closeSheet(): void {
    editor.setState({ partPickerStepId: undefined });
  }

  return (
    <Sheet isOpen isTall title={`Parts for step ${rowIndex + 1}`} onClose={closeSheet}>
      <PartPicker editor={editor} stepId={stepId} onDone={closeSheet} />
    </Sheet>
  );
}

function PartPicker({ editor, stepId, onDone }: PartPickerProps): ReactElement {
  const addPart = useAddPart(editor);
  const parts = useStore(editor, ({ draft }) => draft.parts);
  // The order follows the step parts at opening, so that no row moves while it is tapped.
  const [stepParts] = useState(() => editor.getState().draft.stepParts);
  const sortedParts = useMemo(
    () => sortPartsForStep({ parts, stepParts }, stepId),
    [parts, stepParts, stepId],
  );
  const { isSearchable, query, setQuery, matchingParts } = usePartSearch(sortedParts);

  return (
    <>
      {isSearchable ? (
        <View style={styles.header}>
          <SearchField
            label="Search your parts"
            surface="inset"
            value={query}
            onChangeText={setQuery}
          />
        </View>
      ) : null}
      <VirtualList
        data={matchingParts}
        renderItem={({ item }) => <PartPickerRow editor={editor} stepId={stepId} part={item} />}
        ListHeaderComponent={
          matchingParts.length > 0 ? (
            <AppText variant="caption" color="textSecondary" style={styles.header}>
              Tap a part to use all that are left. Tap it again to take it out of this step.
            </AppText>
          ) : null
        }
        ListEmptyComponent={
          <EmptyState
            illustration={<EmptyStateIllustration name={query ? 'search' : 'pile'} />}
            title={query ? 'No parts match' : 'No parts yet'}
            message="Tap New part to add one."
          />
        }
        contentContainerStyle={styles.listContent}
      />
      <FormFooter
        addLabel="New part"
        onAdd={() => {
          setQuery('');
          addPart();
        }}
        onDone={onDone}
      />
    </>
  );
}

const styles = StyleSheet.create({
  listContent: { flexGrow: 1 },
  header: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
