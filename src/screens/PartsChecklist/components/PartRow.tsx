import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Checkbox } from '@/components/shared/Checkbox';
import { useScreenLayout } from '@/hooks/useScreenLayout';
import { useStyles } from '@/hooks/useStyles';
import { useDispatch, useWorkshop } from '@/hooks/useWorkshop';
import type { PartItem } from '@/services/checklist/checklistItems';
import { togglePartCheck } from '@/services/checklist/partChecks';
import { getReadyChecks } from '@/services/checklist/readyChecks';
import { radii, spacing, type Theme } from '@/theme/theme';
import { formatCount } from '@/utils/format';

import { PartDetails } from './PartDetails';

function describePart({ part, colorName, quantity }: PartItem): string {
  return [
    part.name,
    colorName,
    formatCount(quantity, 'piece'),
    quantity < part.quantity && `${part.quantity} in the whole model`,
    part.code && `code ${part.code}`,
  ]
    .filter(Boolean)
    .join(', ');
}

/** Subscribes to its own check, so that checking it renders neither the list nor another row. */
export const PartRow = memo(function PartRow(item: PartItem): ReactElement {
  const { part, colorName, quantity, isLastInGroup } = item;
  const { blueprintId, id: partId } = part;
  const styles = useStyles(createStyles);
  const dispatch = useDispatch();
  const { isNarrow } = useScreenLayout();
  const isReady = useWorkshop((data) => getReadyChecks(data, blueprintId).has(partId));

  return (
    <View style={[styles.card, isLastInGroup && styles.cardEnd]}>
      <Checkbox
        label={describePart(item)}
        isChecked={isReady}
        onPress={() => dispatch(togglePartCheck, { blueprintId, partId })}
        style={[styles.row, isNarrow && styles.narrowRow]}
      >
        <PartDetails part={part} colorName={colorName} quantity={quantity} />
      </Checkbox>
    </View>
  );
});

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    card: { paddingHorizontal: spacing.lg, backgroundColor: colors.card },
    cardEnd: {
      paddingBottom: spacing.sm,
      borderBottomLeftRadius: radii.card,
      borderBottomRightRadius: radii.card,
    },
    row: { paddingVertical: spacing.sm, borderTopWidth: 1, borderTopColor: colors.divider },
    narrowRow: { gap: spacing.sm },
  });
