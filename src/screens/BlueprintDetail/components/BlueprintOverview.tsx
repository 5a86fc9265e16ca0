import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { useScreenLayout } from '@/hooks/useScreenLayout';
import { useWorkshop } from '@/hooks/useWorkshop';
import { findOpenSession } from '@/services/lookups';
import { spacing } from '@/theme/theme';
import type { Blueprint } from '@/types/records';

import { BlueprintCards } from './BlueprintCards';
import { BlueprintHero } from './BlueprintHero';

export function BlueprintOverview({ blueprint }: { blueprint: Blueprint }): ReactElement {
  const { isShort, hasLargeText } = useScreenLayout();
  const hasOpenSession = useWorkshop((data) => findOpenSession(data, blueprint.id) !== undefined);
  // The description helps to choose a model, so an open session gives its space to the bench note.
  const description =
    blueprint.description && !hasOpenSession ? (
      <AppText color="textSecondary">{blueprint.description}</AppText>
    ) : null;
  // Where the content overflows, the cards stay in view and the description is scrolled to.
  const isDescriptionLast = isShort || hasLargeText;
  const isHeroCompact = isShort && hasOpenSession;

  return (
    <ScrollView contentContainerStyle={[styles.content, isShort && styles.shortContent]}>
      <BlueprintHero blueprint={blueprint} isCompact={isHeroCompact} />
      {isDescriptionLast ? null : description}
      <BlueprintCards blueprint={blueprint} />
      {isDescriptionLast ? description : null}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xs,
  },
  shortContent: { gap: spacing.sm },
});
