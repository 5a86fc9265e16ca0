import { memo, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { FieldError } from '@/components/shared/FieldError';
import { useScreenLayout } from '@/hooks/useScreenLayout';
import { quantityFieldSchema } from '@/services/editor/formSchemas';
import { formatPartName } from '@/services/editor/partEdits';
import { spacing } from '@/theme/theme';

import { useStepPart, type StepPartProps } from '../../hooks/useStepPart';
import { QuantityInput } from '../fields/QuantityInput';
import { Stepper } from '../fields/Stepper';
import { PartSummary } from '../PartSummary';
import { UnassignedCount } from './UnassignedCount';

/** A part in the step sheet, whose quantity can be typed. */
export const StepPartRow = memo(function StepPartRow(props: StepPartProps): ReactElement {
  const { editor, part } = props;
  const { hasLargeText } = useScreenLayout();
  const { quantity, unassignedCount, setQuantity } = useStepPart(props);
  const error = useStore(editor, ({ quantityError }) =>
    quantityError?.partId === part.id ? quantityError : undefined,
  );
  const quantityAtFocusRef = useRef(quantity);
  const partName = formatPartName(part);

  function changeText(text: string): void {
    const result = quantityFieldSchema.safeParse(text);
    if (result.success) {
      setQuantity(result.data);
    } else {
      // The valid prefix of "1000" has set the quantity to 100 by now.
      setQuantity(quantityAtFocusRef.current);
      const [{ message }] = result.error.issues;
      editor.setState({ quantityError: { partId: part.id, text, message } });
    }
  }

  return (
    <View style={styles.field}>
      <View style={!hasLargeText && styles.row}>
        <PartSummary part={part}>
          <UnassignedCount count={unassignedCount} />
        </PartSummary>
        <Stepper subject={partName} quantity={quantity} minQuantity={0} onChange={setQuantity}>
          <QuantityInput
            label={`Quantity of ${partName}`}
            value={error?.text ?? String(quantity)}
            onFocus={() => {
              quantityAtFocusRef.current = quantity;
            }}
            onChangeText={changeText}
            error={error?.message}
          />
        </Stepper>
      </View>
      {error ? <FieldError message={error.message} /> : null}
    </View>
  );
});

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center' },
});
