import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DifficultyBadge } from '@/components/blueprint/DifficultyBadge';
import { AppText } from '@/components/shared/AppText';
import { useScreenLayout } from '@/hooks/useScreenLayout';
import { useWorkshop } from '@/hooks/useWorkshop';
import { findOpenSession } from '@/services/lookups';
import { spacing } from '@/theme/theme';
import { MAX_TITLE_FONT_SCALE } from '@/theme/typography';
import type { Blueprint } from '@/types/records';
import { CATEGORY_LABELS } from '@/utils/labels';

/** A longer title would take more than two lines in the largest text variant. */
const MAX_LARGE_TITLE_LENGTH = 36;

/** The description helps to choose a model, so an open session gives its space to the bench note. */
export function BlueprintHeading({ blueprint }: { blueprint: Blueprint }): ReactElement {
  const { title, description, category, difficulty, source } = blueprint;
  const hasOpenSession = useWorkshop((data) => findOpenSession(data, blueprint.id) !== undefined);
  const isTitleCompact = useScreenLayout().isShort || title.length > MAX_LARGE_TITLE_LENGTH;
  return (
    <View style={styles.container}>
      <View style={styles.tags}>
        <DifficultyBadge difficulty={difficulty} />
        <AppText variant="caption" color="textSecondary">
          {CATEGORY_LABELS[category]}
          {source === 'user' ? ' · My blueprint' : null}
        </AppText>
      </View>
      <AppText
        role="heading"
        variant={isTitleCompact ? 'figure' : 'title'}
        maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
      >
        {title}
      </AppText>
      {description && !hasOpenSession ? (
        <AppText color="textSecondary">{description}</AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs },
  tags: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
});
