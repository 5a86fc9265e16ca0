import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import type { EditorProps } from '../editorStore';
import type { StepActions } from '../hooks/useStepActions';
import type { PickStepPhoto } from '../hooks/useStepPhotos';
import { PartSheet } from './parts/PartSheet';
import { PartPickerSheet } from './steps/PartPickerSheet';
import { StepActionsSheet } from './steps/StepActionsSheet';
import { StepSheet } from './steps/StepSheet';

interface EditorSheetsProps extends EditorProps {
  stepActions: StepActions;
  onPickPhoto: PickStepPhoto;
}

export function EditorSheets({
  editor,
  stepActions,
  onPickPhoto,
}: EditorSheetsProps): ReactElement {
  const actionsStepId = useStore(editor, (state) => state.actionsStepId);
  const editedStepId = useStore(editor, (state) => state.editedStepId);
  const partPickerStepId = useStore(editor, (state) => state.partPickerStepId);
  const editedPartId = useStore(editor, (state) => state.editedPartId);
  return (
    <>
      {actionsStepId ? (
        <StepActionsSheet editor={editor} stepId={actionsStepId} actions={stepActions} />
      ) : null}
      {editedStepId ? (
        <StepSheet
          editor={editor}
          stepId={editedStepId}
          actions={stepActions}
          onPickPhoto={onPickPhoto}
        />
      ) : null}
      {partPickerStepId ? <PartPickerSheet editor={editor} stepId={partPickerStepId} /> : null}
      {editedPartId ? <PartSheet editor={editor} partId={editedPartId} /> : null}
    </>
  );
}
