import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DifficultyBadge } from '@/components/blueprint/DifficultyBadge';
import { AppText } from '@/components/shared/AppText';
import { spacing } from '@/theme/theme';
import type { Blueprint } from '@/types/records';
import { CATEGORY_LABELS } from '@/utils/labels';

/** A longer title would take more than two lines in the largest text variant. */
const MAX_LARGE_TITLE_LENGTH = 36;

export function BlueprintHeading({ blueprint }: { blueprint: Blueprint }): ReactElement {
  const { title, category, difficulty, source } = blueprint;
  return (
    <View style={styles.container}>
      <View style={styles.tags}>
        <DifficultyBadge difficulty={difficulty} />
        <AppText variant="caption" color="textSecondary">
          {CATEGORY_LABELS[category]}
          {source === 'user' ? ' · My blueprint' : null}
        </AppText>
      </View>
      <AppText role="heading" variant={title.length > MAX_LARGE_TITLE_LENGTH ? 'figure' : 'title'}>
        {title}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs },
  tags: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
});
