import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { FieldLabel } from '@/components/shared/FieldLabel';
import { quantityFieldSchema } from '@/services/editor/formSchemas';

import type { PartFormMethods } from '../../hooks/usePartForm';
import { QuantityInput } from '../fields/QuantityInput';
import { Stepper } from '../fields/Stepper';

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
        quantity={quantityFieldSchema.safeParse(value).data ?? 0}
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
