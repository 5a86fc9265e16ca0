import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DifficultyBadge } from '@/components/blueprint/DifficultyBadge';
import { AppText } from '@/components/shared/AppText';
import { useStyles } from '@/hooks/useStyles';
import { spacing, type Theme } from '@/theme/theme';
import type { Blueprint } from '@/types/records';
import { CATEGORY_LABELS } from '@/utils/labels';

export function BlueprintTags({ blueprint }: { blueprint: Blueprint }): ReactElement {
  const { category, difficulty, source } = blueprint;
  const styles = useStyles(createStyles);
  return (
    <View style={styles.tags}>
      <DifficultyBadge difficulty={difficulty} style={styles.badge} />
      <AppText variant="caption" color="textSecondary">
        {CATEGORY_LABELS[category]}
        {source === 'user' ? ' · My\u00A0blueprint' : null}
      </AppText>
    </View>
  );
}

const createStyles = ({ colors, isDark }: Theme) =>
  StyleSheet.create({
    tags: {
      flexShrink: 1,
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      columnGap: spacing.sm,
    },
    // In the light theme the badge's tint is close to the backdrop's.
    badge: isDark ? {} : { paddingVertical: 2, borderWidth: 2, borderColor: colors.card },
  });
