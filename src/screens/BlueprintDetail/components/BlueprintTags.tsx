import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DifficultyBadge } from '@/components/blueprint/DifficultyBadge';
import { AppText } from '@/components/shared/AppText';
import { spacing } from '@/theme/theme';
import type { Blueprint } from '@/types/records';
import { CATEGORY_LABELS } from '@/utils/labels';

export function BlueprintTags({ blueprint }: { blueprint: Blueprint }): ReactElement {
  const { category, difficulty, source } = blueprint;
  return (
    <View style={styles.tags}>
      <DifficultyBadge difficulty={difficulty} />
      <AppText variant="caption" color="textSecondary">
        {CATEGORY_LABELS[category]}
        {source === 'user' ? ' · My\u00A0blueprint' : null}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tags: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
});
