import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { FieldLabel } from '@/components/shared/FieldLabel';
import { quantityFieldSchema } from '@/services/editor/formSchemas';
import { MAX_PART_QUANTITY } from '@/types/records';

import type { PartFormMethods } from '../../hooks/usePartForm';
import { QuantityInput } from '../fields/QuantityInput';
import { Stepper } from '../fields/Stepper';

/** Invalid text counts as one beyond the nearer limit, so that one tap makes it valid. */
function parseStepperQuantity(text: string): number {
  const fallback = Number(text) > MAX_PART_QUANTITY ? MAX_PART_QUANTITY + 1 : 0;
  return quantityFieldSchema.safeParse(text).data ?? fallback;
}

export function QuantityField({ control }: Pick<PartFormMethods, 'control'>): ReactElement {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name: 'quantity' });
  return (
    <View style={styles.row}>
      <FieldLabel label="Quantity" />
      <Stepper
        subject="quantity"
        quantity={parseStepperQuantity(value)}
        minQuantity={1}
        onChange={(quantity) => onChange(String(quantity))}
      >
        <QuantityInput
          ref={ref}
          label="Quantity"
          value={value}
          onChangeText={onChange}
          error={error?.message}
        />
      </Stepper>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
});
