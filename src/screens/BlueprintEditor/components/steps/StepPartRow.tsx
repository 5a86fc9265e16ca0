import { memo, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/shared/AppText';
import { FieldError } from '@/components/shared/FieldError';
import { useScreenLayout } from '@/hooks/useScreenLayout';
import { useStyles } from '@/hooks/useStyles';
import {
  countUnassignedPieces,
  describeUnassignedCount,
  getAssignedQuantity,
} from '@/services/editor/assignments';
import { quantityFieldSchema } from '@/services/editor/formSchemas';
import { formatPartName } from '@/services/editor/partEdits';
import { setStepPart } from '@/services/editor/stepEdits';
import { radii, spacing, type Theme } from '@/theme/theme';
import type { Part } from '@/types/records';

import { updateDraft, type StepProps } from '../../editorStore';
import { QuantityInput } from '../fields/QuantityInput';
import { Stepper } from '../fields/Stepper';
import { PartSummary } from '../PartSummary';

interface StepPartRowProps extends StepProps {
  part: Part;
  /** A row of the part picker has no text input, since its list can't scroll one into view. */
  isInPicker?: boolean;
}

/** The quantity of one part in one step, and how many of it remain unassigned. */
export const StepPartRow = memo(function StepPartRow({
  editor,
  stepId,
  part,
  isInPicker = false,
}: StepPartRowProps): ReactElement {
  const styles = useStyles(createStyles);
  const { hasLargeText } = useScreenLayout();
  const quantity = useStore(editor, ({ draft }) => getAssignedQuantity(draft, stepId, part.id));
  const unassignedCount = useStore(editor, ({ draft }) => countUnassignedPieces(draft, part));
  const error = useStore(editor, ({ quantityError }) =>
    !isInPicker && quantityError?.partId === part.id ? quantityError : undefined,
  );
  const quantityAtFocusRef = useRef(quantity);
  const partName = formatPartName(part);

  function changeQuantity(nextQuantity: number): void {
    editor.setState({ quantityError: undefined });
    const stepPart = { stepId, partId: part.id, quantity: nextQuantity };
    updateDraft(editor, (draft) => setStepPart(draft, stepPart));
  }

  function changeText(text: string): void {
    const result = quantityFieldSchema.safeParse(text);
    if (result.success) {
      changeQuantity(result.data);
    } else {
      // The valid prefix of "1000" has set the quantity to 100 by now.
      changeQuantity(quantityAtFocusRef.current);
      const [{ message }] = result.error.issues;
      editor.setState({ quantityError: { partId: part.id, text, message } });
    }
  }

  return (
    <View
      style={[
        styles.field,
        isInPicker && styles.pickerField,
        isInPicker && quantity > 0 && styles.selectedField,
      ]}
    >
      <View style={!hasLargeText && styles.row}>
        <PartSummary part={part} status={describeUnassignedCount(unassignedCount)} />
        <Stepper subject={partName} quantity={quantity} minQuantity={0} onChange={changeQuantity}>
          {isInPicker ? (
            <AppText
              variant="subheading"
              color={quantity > 0 ? 'accent' : 'textSecondary'}
              isCentered
              style={styles.quantity}
            >
              {quantity}
            </AppText>
          ) : (
            <QuantityInput
              label={`Quantity of ${partName}`}
              value={error?.text ?? String(quantity)}
              onFocus={() => {
                quantityAtFocusRef.current = quantity;
              }}
              onChangeText={changeText}
              error={error?.message}
            />
          )}
        </Stepper>
      </View>
      {error ? <FieldError message={error.message} /> : null}
    </View>
  );
});

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    field: { gap: spacing.xs },
    pickerField: {
      marginHorizontal: spacing.sm,
      marginBottom: spacing.xs,
      padding: 6,
      borderWidth: 2,
      borderRadius: radii.card,
      borderColor: colors.card,
    },
    selectedField: { borderColor: colors.accent },
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
    quantity: { minWidth: 34, paddingHorizontal: 2 },
  });
