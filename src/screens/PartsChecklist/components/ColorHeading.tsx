import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { CaptionedRow } from '@/components/shared/CaptionedRow';
import { useStyles } from '@/hooks/useStyles';
import type { ColorItem } from '@/services/checklist/checklistItems';
import { radii, spacing, type Theme } from '@/theme/theme';
import { formatCount } from '@/utils/format';

/** The top of a color's card, which its rows continue. */
export function ColorHeading({ colorName, partCount }: ColorItem): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <CaptionedRow caption={formatCount(partCount, 'part')} style={styles.heading}>
      <AppText role="heading" variant="subheading">
        {colorName}
      </AppText>
    </CaptionedRow>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    heading: {
      marginTop: spacing.md,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.md,
      borderTopLeftRadius: radii.card,
      borderTopRightRadius: radii.card,
      backgroundColor: colors.card,
    },
  });
