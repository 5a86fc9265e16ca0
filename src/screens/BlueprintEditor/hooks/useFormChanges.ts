import { useEffect, useEffectEvent } from 'react';
import type { FieldValues, UseFormSubscribe } from 'react-hook-form';

/** Calls `onChange` with a copy of the form's input on every change, without rendering. */
export function useFormChanges<Input extends FieldValues>(
  { subscribe }: { subscribe: UseFormSubscribe<Input> },
  onChange: (input: Input) => void,
): void {
  const handleChange = useEffectEvent(onChange);
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => handleChange({ ...values }),
      }),
    [subscribe],
  );
}
