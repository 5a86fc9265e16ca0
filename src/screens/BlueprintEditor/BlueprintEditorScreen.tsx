import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { Screen } from '@/components/shared/Screen';
import { useDependencies } from '@/hooks/useDependencies';
import { useWorkshopStore } from '@/hooks/useWorkshop';
import type { RootScreenProps } from '@/types/navigation';

import { DetailsSegment } from './components/details/DetailsSegment';
import { EditorHeader } from './components/EditorHeader';
import { EditorSheets } from './components/EditorSheets';
import { LeaveDialog } from './components/LeaveDialog';
import { PartsSegment } from './components/parts/PartsSegment';
import { StepsSegment } from './components/steps/StepsSegment';
import { createEditorStore } from './editorStore';
import { useDetailsForm } from './hooks/useDetailsForm';
import { useDraftAutosave } from './hooks/useDraftAutosave';
import { useEditorActions } from './hooks/useEditorActions';
import { useStepActions } from './hooks/useStepActions';
import { useStepPhotos } from './hooks/useStepPhotos';

interface BlueprintEditorProps {
  blueprintId: string | undefined;
  onReset: () => void;
}

/** `blueprintId` is that of a user blueprint or of a stored draft. */
export function BlueprintEditorScreen({ route }: RootScreenProps<'BlueprintEditor'>): ReactElement {
  const { blueprintId } = route.params;
  const [resetCount, setResetCount] = useState(0);
  return (
    <Screen>
      <BlueprintEditor
        key={`${blueprintId}-${resetCount}`}
        blueprintId={blueprintId}
        onReset={() => setResetCount(resetCount + 1)}
      />
    </Screen>
  );
}

function BlueprintEditor({ blueprintId, onReset }: BlueprintEditorProps): ReactElement {
  const { generateId } = useDependencies();
  const workshopStore = useWorkshopStore();
  const [editor] = useState(() =>
    createEditorStore(workshopStore.getState().data, blueprintId ?? generateId()),
  );
  const segment = useStore(editor, (state) => state.segment);
  const flushDraft = useDraftAutosave(editor);
  const detailsForm = useDetailsForm(editor);
  const { submitBlueprint, discardChanges } = useEditorActions(editor, detailsForm);
  const stepActions = useStepActions(editor);
  const pickStepPhoto = useStepPhotos(editor, flushDraft);

  async function resetEditor(): Promise<void> {
    if (await discardChanges()) {
      onReset();
    }
  }

  return (
    <>
      <EditorHeader editor={editor} onSave={submitBlueprint} />
      {segment === 'details' ? (
        <DetailsSegment
          editor={editor}
          control={detailsForm.control}
          onDiscardDraft={resetEditor}
        />
      ) : null}
      {segment === 'parts' ? <PartsSegment editor={editor} /> : null}
      {segment === 'steps' ? (
        <StepsSegment editor={editor} onAddStep={stepActions.addStep} />
      ) : null}
      <EditorSheets editor={editor} stepActions={stepActions} onPickPhoto={pickStepPhoto} />
      <LeaveDialog editor={editor} onKeepDraft={flushDraft} onDiscard={discardChanges} />
    </>
  );
}
