import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PartThumbnail } from '@/components/blueprint/PartThumbnail';
import { AppText } from '@/components/shared/AppText';
import { useScreenLayout } from '@/hooks/useScreenLayout';
import { useStyles } from '@/hooks/useStyles';
import type { PartItem } from '@/services/checklist/checklistItems';
import { radii, spacing, type Theme } from '@/theme/theme';
import { typography } from '@/theme/typography';
import { preventDimensionBreaks } from '@/utils/text';

const PICTURE_SIZE_POINTS = 56;
const NARROW_PICTURE_SIZE_POINTS = 46;
const SWATCH_SIZE_POINTS = 12;
/** Of a part's name and code together. */
const MAX_INLINE_TEXT_LENGTH = 56;

/** The content of a row that a check doesn't change. */
export const PartDetails = memo(function PartDetails({
  part,
  colorName,
  quantity,
}: Pick<PartItem, 'part' | 'colorName' | 'quantity'>): ReactElement {
  const styles = useStyles(createStyles);
  const { isNarrow, isTablet, hasLargeText, fontScale } = useScreenLayout();
  const hasLongText = part.name.length + (part.code?.length ?? 0) > MAX_INLINE_TEXT_LENGTH;
  // Beside the picture, large text would break inside words, and long text would be a tall column.
  const isStacked = hasLargeText || (hasLongText && !isTablet);
  // Centered on the first line of a caption that may wrap.
  const swatchStyle = {
    marginTop: (typography.caption.lineHeight * fontScale - SWATCH_SIZE_POINTS) / 2,
    backgroundColor: part.colorHex,
  };

  const picture = (
    <PartThumbnail
      code={part.code}
      colorHex={part.colorHex}
      size={isNarrow ? NARROW_PICTURE_SIZE_POINTS : PICTURE_SIZE_POINTS}
    />
  );
  const names = (
    <View style={isStacked ? styles.stackedNames : styles.flexible}>
      <AppText variant="bodyStrong">{preventDimensionBreaks(part.name)}</AppText>
      <View style={styles.colorRow}>
        <View style={[styles.swatch, swatchStyle]} />
        <AppText variant="caption" color="textSecondary" style={styles.flexible}>
          {part.code ? `${colorName}\u00A0· ${part.code}` : colorName}
        </AppText>
      </View>
    </View>
  );
  const quantities = (
    <>
      <AppText variant="subheading">{`×${quantity}`}</AppText>
      {quantity < part.quantity ? (
        <AppText variant="caption" color="textSecondary">{`of ${part.quantity}`}</AppText>
      ) : null}
    </>
  );

  return isStacked ? (
    <View style={styles.flexible}>
      <View style={styles.pictureRow}>
        {picture}
        {quantities}
      </View>
      {names}
    </View>
  ) : (
    <>
      {picture}
      {names}
      <View style={styles.quantityColumn}>{quantities}</View>
    </>
  );
});

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    flexible: { flex: 1, minWidth: 0 },
    pictureRow: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      columnGap: spacing.md,
    },
    stackedNames: { marginTop: spacing.xs },
    quantityColumn: { alignItems: 'flex-end' },
    colorRow: { flexDirection: 'row', gap: 6 },
    swatch: {
      width: SWATCH_SIZE_POINTS,
      height: SWATCH_SIZE_POINTS,
      borderWidth: StyleSheet.hairlineWidth,
      borderRadius: radii.pill,
      borderColor: colors.outline,
    },
  });
