import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PartThumbnail } from '@/components/blueprint/PartThumbnail';
import { AppText } from '@/components/shared/AppText';
import { Checkbox } from '@/components/shared/Checkbox';
import { useScreenLayout } from '@/hooks/useScreenLayout';
import { useStyles } from '@/hooks/useStyles';
import { useDispatch, useWorkshop } from '@/hooks/useWorkshop';
import type { PartItem } from '@/services/checklist/checklistItems';
import { togglePartCheck } from '@/services/checklist/partChecks';
import { getReadyChecks } from '@/services/checklist/readyChecks';
import { findPart } from '@/services/lookups';
import { radii, spacing, type Theme } from '@/theme/theme';
import { formatCount } from '@/utils/format';
import { preventDimensionBreaks } from '@/utils/text';

const PICTURE_SIZE_POINTS = 56;
const NARROW_PICTURE_SIZE_POINTS = 46;

function describePart({ part, colorName }: PartItem, totalQuantity: number): string {
  return [
    part.name,
    colorName,
    formatCount(part.quantity, 'piece'),
    totalQuantity > part.quantity && `${totalQuantity} in the whole model`,
    part.code && `code ${part.code}`,
  ]
    .filter(Boolean)
    .join(', ');
}

/** Subscribes to its own check, so that checking it renders neither the list nor another row. */
export function PartRow({ item }: { item: PartItem }): ReactElement {
  const { part, colorName, isLastInGroup } = item;
  const { blueprintId, id: partId } = part;
  const styles = useStyles(createStyles);
  const dispatch = useDispatch();
  const { isNarrow, hasLargeText } = useScreenLayout();
  const isReady = useWorkshop((data) => getReadyChecks(data, blueprintId).has(partId));
  const totalQuantity = useWorkshop((data) => (findPart(data, partId) ?? part).quantity);

  return (
    <View style={[styles.card, isLastInGroup && styles.cardEnd]}>
      <View style={styles.divider} />
      <Checkbox
        label={describePart(item, totalQuantity)}
        isChecked={isReady}
        onPress={() => dispatch(togglePartCheck, { blueprintId, partId })}
        style={[styles.row, isNarrow && styles.narrowRow]}
      >
        <PartThumbnail
          code={part.code}
          colorHex={part.colorHex}
          size={isNarrow ? NARROW_PICTURE_SIZE_POINTS : PICTURE_SIZE_POINTS}
        />

        <View style={[styles.content, !hasLargeText && styles.inlineContent]}>
          <View style={styles.shrinking}>
            <AppText variant="bodyStrong">{preventDimensionBreaks(part.name)}</AppText>
            <View style={styles.details}>
              <View style={[styles.swatch, { backgroundColor: part.colorHex }]} />
              <AppText variant="caption" color="textSecondary" style={styles.shrinking}>
                {part.code ? `${colorName} · ${part.code}` : colorName}
              </AppText>
            </View>
          </View>
          <View style={!hasLargeText && styles.inlineQuantity}>
            <AppText variant="subheading">{`×${part.quantity}`}</AppText>
            {totalQuantity > part.quantity ? (
              <AppText variant="caption" color="textSecondary">{`of ${totalQuantity}`}</AppText>
            ) : null}
          </View>
        </View>
      </Checkbox>
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    card: { paddingHorizontal: spacing.lg, backgroundColor: colors.card },
    cardEnd: {
      paddingBottom: spacing.sm,
      borderBottomLeftRadius: radii.card,
      borderBottomRightRadius: radii.card,
    },
    divider: { height: 1, backgroundColor: colors.divider },
    row: { paddingVertical: spacing.sm },
    narrowRow: { gap: spacing.sm },
    content: { flex: 1 },
    inlineContent: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'space-between',
      gap: spacing.sm,
    },
    inlineQuantity: { alignItems: 'flex-end' },
    shrinking: { flexShrink: 1, minWidth: 0 },
    details: { flexDirection: 'row', alignItems: 'center', gap: 6 },
    swatch: {
      width: 12,
      height: 12,
      borderWidth: StyleSheet.hairlineWidth,
      borderRadius: radii.pill,
      borderColor: colors.outline,
    },
  });
