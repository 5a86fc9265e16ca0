import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/shared/Button';
import { SheetFooter } from '@/components/shared/overlay/SheetFooter';
import { SheetScrollView } from '@/components/shared/overlay/SheetScrollView';
import { createPositionFormSchema } from '@/services/editor/formSchemas';

import { FormTextField } from '../fields/FormTextField';

interface PositionFormProps {
  stepCount: number;
  /** `position` starts at 1. */
  onSubmit: (position: number) => void;
}

export function PositionForm({ stepCount, onSubmit }: PositionFormProps): ReactElement {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(createPositionFormSchema(stepCount)),
    defaultValues: { position: '' },
  });
  const submitPosition = handleSubmit(({ position }) => onSubmit(position));

  return (
    <>
      <SheetScrollView>
        <FormTextField
          control={control}
          name="position"
          label="New position"
          hint={`1 to ${stepCount}`}
          inputMode="numeric"
          autoFocus
          onSubmitEditing={() => submitPosition()}
        />
      </SheetScrollView>
      <SheetFooter>
        <Button label="Move step" onPress={() => submitPosition()} style={styles.button} />
      </SheetFooter>
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
