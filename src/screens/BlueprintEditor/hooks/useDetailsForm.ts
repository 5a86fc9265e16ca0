import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';

import {
  detailsFormSchema,
  type DetailsInput,
  type DetailsValues,
} from '@/services/editor/formSchemas';

import { updateDraft, type EditorStore } from '../editorStore';
import { useFormChanges } from './useFormChanges';

export type DetailsForm = UseFormReturn<DetailsInput, unknown, DetailsValues>;
export type DetailsFieldProps = Pick<DetailsForm, 'control'>;

export function useDetailsForm(editor: EditorStore): DetailsForm {
  const { title, category, difficulty, estMinutes } = editor.getInitialState().draft;
  const form = useForm({
    resolver: zodResolver(detailsFormSchema),
    defaultValues: { title, category, difficulty, estMinutes },
    mode: 'onChange',
    // Save can be tapped on another segment, where the fields aren't mounted.
    shouldFocusError: false,
  });
  useFormChanges(form, (input) => updateDraft(editor, (draft) => ({ ...draft, ...input })));
  return form;
}
