import { zodResolver } from '@hookform/resolvers/zod';
import { memo, useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { AccessibilityInfo, Keyboard } from 'react-native';
import { useStore } from 'zustand';

import { Sheet } from '@/components/shared/overlay/Sheet';
import { SheetScrollView } from '@/components/shared/overlay/SheetScrollView';
import { useScreenLayout } from '@/hooks/useScreenLayout';
import { stepFormSchema } from '@/services/editor/formSchemas';
import {
  findDraftStep,
  findStepRowIndex,
  isEmptyNewStep,
  setStepText,
} from '@/services/editor/stepEdits';
import { MAX_STEP_TEXT_LENGTH } from '@/types/records';

import { updateDraft, type StepProps } from '../../editorStore';
import { useFormChanges } from '../../hooks/useFormChanges';
import type { StepActions } from '../../hooks/useStepActions';
import type { PickStepPhoto } from '../../hooks/useStepPhotos';
import { FormTextField } from '../fields/FormTextField';
import { FormFooter } from '../FormFooter';
import { StepAttachments } from './StepAttachments';

/** Keeps the field and its error above the keyboard. Longer text scrolls inside the field. */
const FIELD_TO_WINDOW_HEIGHT_RATIOS = { regularText: 0.14, largeText: 0.2 };

interface StepSheetProps extends StepProps {
  actions: StepActions;
  onPickPhoto: PickStepPhoto;
}

export const StepSheet = memo(function StepSheet(props: StepSheetProps): ReactElement {
  const { editor, stepId, actions } = props;
  const rowIndex = useStore(editor, ({ draft }) => findStepRowIndex(draft, stepId));
  return (
    <Sheet isOpen title={`Step ${rowIndex + 1}`} onClose={() => actions.closeStepSheet(stepId)}>
      <StepForm key={stepId} {...props} />
    </Sheet>
  );
});

/** Edits the draft's step directly, so closing the sheet loses nothing. */
function StepForm({ editor, stepId, actions, onPickPhoto }: StepSheetProps): ReactElement {
  const { height, hasLargeText } = useScreenLayout();
  const fieldHeight =
    height * FIELD_TO_WINDOW_HEIGHT_RATIOS[hasLargeText ? 'largeText' : 'regularText'];
  const [initialText] = useState(() => findDraftStep(editor.getState().draft, stepId)?.text ?? '');
  const form = useForm({
    resolver: zodResolver(stepFormSchema),
    defaultValues: { text: initialText },
    mode: 'onChange',
  });
  useFormChanges(form, ({ text }) =>
    updateDraft(editor, (draft) => setStepText(draft, stepId, text)),
  );

  function closeSheet(): void {
    actions.closeStepSheet(stepId);
  }

  function addNextStep(): void {
    actions.addStep(findStepRowIndex(editor.getState().draft, stepId) + 1);
  }

  function submitStep(onValid: () => void): void {
    const { quantityError } = editor.getState();
    if (quantityError) {
      // The keyboard can hide the row that shows the error.
      Keyboard.dismiss();
      AccessibilityInfo.announceForAccessibility(quantityError.message);
    } else {
      void form.handleSubmit(onValid)();
    }
  }

  function handleDone(): void {
    const { draft, baseline } = editor.getState();
    if (isEmptyNewStep(draft, baseline, stepId)) {
      closeSheet();
    } else {
      submitStep(closeSheet);
    }
  }

  return (
    <>
      <SheetScrollView>
        <FormTextField
          control={form.control}
          name="text"
          label="Instruction"
          placeholder="What goes where?"
          maxCodePointCount={MAX_STEP_TEXT_LENGTH}
          multiline
          autoFocus={initialText === ''}
          style={{ height: fieldHeight, minHeight: fieldHeight }}
        />
        <StepAttachments editor={editor} stepId={stepId} onPickPhoto={onPickPhoto} />
      </SheetScrollView>
      <FormFooter onAdd={() => submitStep(addNextStep)} onDone={handleDone} />
    </>
  );
}
