import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Touchable } from '@/components/shared/Touchable';
import { useScreenLayout } from '@/hooks/useScreenLayout';
import { useStyles } from '@/hooks/useStyles';
import { describeUnassignedCount } from '@/services/editor/assignments';
import { formatPartName } from '@/services/editor/partEdits';
import { radii, spacing, type Theme } from '@/theme/theme';

import { useStepPart, type StepPartProps } from '../../hooks/useStepPart';
import { Stepper } from '../fields/Stepper';
import { PartSummary } from '../PartSummary';
import { UnassignedCount } from './UnassignedCount';

/** It has no text input, since the picker's list can't scroll one clear of the keyboard. */
export const PartPickerRow = memo(function PartPickerRow(props: StepPartProps): ReactElement {
  const { part } = props;
  const styles = useStyles(createStyles);
  const { hasLargeText } = useScreenLayout();
  const { quantity, unassignedCount, setQuantity } = useStepPart(props);
  const partName = formatPartName(part);
  const isSelected = quantity > 0;

  return (
    <View style={[styles.frame, !hasLargeText && styles.row, isSelected && styles.selectedFrame]}>
      <Touchable
        role="checkbox"
        label={`${partName}, ${describeUnassignedCount(unassignedCount)}`}
        aria-checked={isSelected}
        onPress={() => setQuantity(isSelected ? 0 : Math.max(unassignedCount, 1))}
        style={[styles.row, !hasLargeText && styles.inlineSummary]}
      >
        <PartSummary part={part}>
          <UnassignedCount count={unassignedCount} />
        </PartSummary>
      </Touchable>
      <Stepper subject={partName} quantity={quantity} minQuantity={0} onChange={setQuantity}>
        <AppText
          variant="subheading"
          color={isSelected ? 'accent' : 'textSecondary'}
          isCentered
          style={styles.quantity}
        >
          {quantity}
        </AppText>
      </Stepper>
    </View>
  );
});

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    frame: {
      gap: spacing.xs,
      marginHorizontal: spacing.sm,
      marginBottom: spacing.xs,
      padding: 6,
      borderWidth: 2,
      borderRadius: radii.card,
      borderColor: colors.card,
    },
    selectedFrame: { borderColor: colors.accent },
    row: { flexDirection: 'row', alignItems: 'center' },
    inlineSummary: { flex: 1 },
    quantity: { minWidth: 34, paddingHorizontal: spacing.xs },
  });
