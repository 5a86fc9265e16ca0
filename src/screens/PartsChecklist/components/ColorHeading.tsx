import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { useStyles } from '@/hooks/useStyles';
import type { ColorItem } from '@/services/checklist/checklistItems';
import { radii, spacing, type Theme } from '@/theme/theme';
import { formatCount } from '@/utils/format';

/** The top of a color's card, which its rows continue. */
export function ColorHeading({ colorName, partCount }: ColorItem): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.heading}>
      <AppText role="heading" variant="subheading" style={styles.name}>
        {colorName}
      </AppText>
      <AppText variant="caption" color="textSecondary">
        {formatCount(partCount, 'part')}
      </AppText>
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    heading: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      marginTop: spacing.md,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.md,
      borderTopLeftRadius: radii.card,
      borderTopRightRadius: radii.card,
      backgroundColor: colors.card,
    },
    name: { flex: 1 },
  });
