import { memo, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { TouchableCard } from '@/components/shared/Card';
import { useBuildProgress } from '@/hooks/useBuildProgress';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { useWorkshop } from '@/hooks/useWorkshop';
import { countPieces } from '@/services/lookups';
import { describeProgress } from '@/services/progress';
import { spacing } from '@/theme/theme';
import type { Blueprint } from '@/types/records';
import { formatCount, formatMinutes } from '@/utils/format';
import { CATEGORY_LABELS, DIFFICULTY_LABELS } from '@/utils/labels';

import { BlueprintCover } from './BlueprintCover';
import { DifficultyBadge } from './DifficultyBadge';
import { FavoriteButton } from './FavoriteButton';
import { ProgressBadge } from './ProgressBadge';

const COVER_INSET_POINTS = 6;

export const BlueprintCard = memo(function BlueprintCard({
  blueprint,
}: {
  blueprint: Blueprint;
}): ReactElement {
  const { id: blueprintId, title, category, difficulty, estMinutes } = blueprint;
  const navigation = useRootNavigation();
  const progress = useBuildProgress(blueprintId);
  const pieceCount = useWorkshop((data) => countPieces(data, blueprintId));
  const facts = [formatCount(pieceCount, 'piece'), formatMinutes(estMinutes)];
  const label = [
    title,
    CATEGORY_LABELS[category],
    DIFFICULTY_LABELS[difficulty],
    ...facts,
    describeProgress(progress),
  ].join(', ');

  function openDetail(): void {
    Keyboard.dismiss();
    navigation.navigate('BlueprintDetail', { blueprintId });
  }

  // The favorite button is a sibling of the card, because screen readers skip nested controls.
  return (
    <View style={styles.container}>
      <TouchableCard label={label} onPress={openDetail} style={styles.card}>
        <View style={styles.cover}>
          <BlueprintCover blueprintId={blueprintId} category={category} />
          <ProgressBadge progress={progress} />
        </View>
        <View style={styles.details}>
          <AppText variant="bodyStrong" numberOfLines={2}>
            {title}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {facts.join(' · ')}
          </AppText>
          <View style={styles.tags}>
            <DifficultyBadge difficulty={difficulty} />
            <AppText variant="caption" color="textSecondary" style={styles.category}>
              {CATEGORY_LABELS[category]}
            </AppText>
          </View>
        </View>
      </TouchableCard>
      <FavoriteButton
        blueprintId={blueprintId}
        label={`Favorite ${title}`}
        variant="plain"
        style={styles.favorite}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  card: { flexGrow: 1, padding: COVER_INSET_POINTS },
  cover: { alignItems: 'flex-start', aspectRatio: 1.22, padding: COVER_INSET_POINTS },
  details: { flexGrow: 1, padding: spacing.xs, paddingTop: spacing.sm },
  tags: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.xs,
    marginTop: 'auto',
    paddingTop: spacing.sm,
  },
  category: { fontSize: 11 },
  favorite: { position: 'absolute', top: 2, right: 2 },
});
