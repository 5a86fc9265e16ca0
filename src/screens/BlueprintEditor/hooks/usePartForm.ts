import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, type FieldErrors, type UseFormReturn } from 'react-hook-form';

import { partFormSchema, type PartValues } from '@/services/editor/formSchemas';
import { createPartInput, upsertPart } from '@/services/editor/partEdits';
import { hasSameFields } from '@/services/editor/recordChanges';
import { addStepPart } from '@/services/editor/stepEdits';
import type { PartInput } from '@/types/draft';
import type { Part } from '@/types/records';

import { updateDraft, type EditorStore } from '../editorStore';
import { useFormChanges } from './useFormChanges';

const LIBRARY_FIELD_NAMES = ['colorHex', 'quantity'] as const;
const CUSTOM_FIELD_NAMES = ['name', 'code', ...LIBRARY_FIELD_NAMES] as const;

export type PartFormMethods = UseFormReturn<PartInput, unknown, PartValues>;

interface PartForm {
  form: PartFormMethods;
  /** The input of an untouched sheet. */
  initialInput: PartInput;
  /** Calls `onSubmitted` with the added, edited or merged part, unless the form shows an error. */
  submitPart: (onSubmitted: (part: Part) => void) => Promise<void>;
}

/** Changed input is part of the draft, as `pendingPart`, until it is submitted or discarded. */
export function usePartForm(editor: EditorStore, partId: string, isCustomPart: boolean): PartForm {
  const [initialInput] = useState(() => createPartInput(editor.getState().draft, partId));
  const [defaultValues] = useState(
    () => editor.getState().draft.pendingPart?.input ?? initialInput,
  );
  const form = useForm({
    resolver: zodResolver(partFormSchema),
    defaultValues,
    // The built-in focus follows the order of mounting, and includes unmounted fields.
    shouldFocusError: false,
  });

  useFormChanges(form, (input) => {
    const pendingPart = hasSameFields(input, initialInput) ? undefined : { partId, input };
    updateDraft(editor, (draft) => ({ ...draft, pendingPart }));
  });

  function focusFirstError(errors: FieldErrors<PartInput>): void {
    const fieldNames = isCustomPart ? CUSTOM_FIELD_NAMES : LIBRARY_FIELD_NAMES;
    const invalidFieldName = fieldNames.find((name) => errors[name]);
    if (invalidFieldName) {
      form.setFocus(invalidFieldName);
    }
  }

  /** A part that is created from a step's part picker is meant for that step. */
  function assignToPickerStep(part: Part, quantity: number): void {
    const stepId = editor.getState().partPickerStepId;
    if (stepId) {
      updateDraft(editor, (draft) => addStepPart(draft, { stepId, partId: part.id, quantity }));
    }
  }

  function submitPart(onSubmitted: (part: Part) => void): Promise<void> {
    return form.handleSubmit((values) => {
      const { draft, editedPartId } = editor.getState();
      // A double tap must not merge the quantity twice.
      if (editedPartId !== partId) {
        return;
      }
      const result = upsertPart(draft, partId, values);
      if ('error' in result) {
        form.setError('root', { message: result.error });
        return;
      }
      editor.setState({
        draft: { ...result.draft, pendingPart: undefined },
        scrollRequest: { rowId: result.part.id },
      });
      assignToPickerStep(result.part, values.quantity);
      onSubmitted(result.part);
    }, focusFirstError)();
  }

  return { form, initialInput, submitPart };
}
