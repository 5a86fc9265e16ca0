import type { ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';

import { TextField, type TextFieldProps } from '@/components/shared/TextField';
import { MAX_DRAFT_TEXT_LENGTH } from '@/types/draft';
import { countCodePoints } from '@/utils/text';

const MIN_COUNTED_FRACTION = 0.75;

interface FormTextFieldProps<Input extends FieldValues, Output> extends TextFieldProps {
  control: Control<Input, unknown, Output>;
  name: FieldPathByValue<Input, string>;
  /** Near this length, a character count replaces `hint`. Longer text is an error, but not cut. */
  maxCodePointCount?: number;
}

export function FormTextField<Input extends FieldValues, Output>({
  control,
  name,
  maxCodePointCount = Infinity,
  hint,
  ...textFieldProps
}: FormTextFieldProps<Input, Output>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const codePointCount = countCodePoints(value.trim());
  const isNearLimit = codePointCount >= maxCodePointCount * MIN_COUNTED_FRACTION;
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      maxLength={MAX_DRAFT_TEXT_LENGTH}
      hint={isNearLimit ? `${codePointCount} / ${maxCodePointCount}` : hint}
      error={error?.message}
      {...textFieldProps}
    />
  );
}
