import { memo, type ReactElement } from 'react';
import { useStore } from 'zustand';

import type { EditorProps } from '../editorStore';
import type { DetailsForm } from '../hooks/useDetailsForm';
import { useDraftAutosave } from '../hooks/useDraftAutosave';
import { useEditorActions } from '../hooks/useEditorActions';
import { useStepActions } from '../hooks/useStepActions';
import { useStepPhotos } from '../hooks/useStepPhotos';
import { DetailsSegment } from './details/DetailsSegment';
import { EditorHeader } from './EditorHeader';
import { EditorSheets } from './EditorSheets';
import { LeaveDialog } from './LeaveDialog';
import { PartsSegment } from './parts/PartsSegment';
import { StepsSegment } from './steps/StepsSegment';

interface EditorContentProps extends EditorProps {
  detailsForm: DetailsForm;
  onReset: () => void;
}

/** Memoized, because `useForm` renders its owner again after mounting and on each submit. */
export const EditorContent = memo(function EditorContent({
  editor,
  detailsForm,
  onReset,
}: EditorContentProps): ReactElement {
  const segment = useStore(editor, (state) => state.segment);
  const flushDraft = useDraftAutosave(editor);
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
          onKeepDraft={flushDraft}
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
});
