import { memo, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { TouchableCard } from '@/components/shared/Card';
import { useBuildProgress } from '@/hooks/useBuildProgress';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { useScreenLayout } from '@/hooks/useScreenLayout';
import { useStyles } from '@/hooks/useStyles';
import { useWorkshop } from '@/hooks/useWorkshop';
import { countPieces } from '@/services/lookups';
import { describeProgress } from '@/services/progress';
import { radii, spacing, type Theme } from '@/theme/theme';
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
  const styles = useStyles(createStyles);
  const navigation = useRootNavigation();
  const { hasLargeText } = useScreenLayout();
  const progress = useBuildProgress(blueprintId);
  const pieceCount = useWorkshop((data) => countPieces(data, blueprintId));
  const piecesText = formatCount(pieceCount, 'piece');
  const timeText = formatMinutes(estMinutes);
  const label = [
    title,
    CATEGORY_LABELS[category],
    DIFFICULTY_LABELS[difficulty],
    piecesText,
    timeText,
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
        <View style={[styles.cover, hasLargeText && styles.wideCover]}>
          <BlueprintCover blueprintId={blueprintId} category={category} hasBadges />
          <ProgressBadge progress={progress} />
          <View style={styles.favoriteBackground} />
        </View>
        <View style={styles.details}>
          <AppText variant="badge" color="textSecondary">
            {CATEGORY_LABELS[category]}
          </AppText>
          <AppText variant="bodyStrong" numberOfLines={2}>
            {title}
          </AppText>
          <AppText variant="caption" color="textSecondary" style={styles.pieces}>
            {piecesText}
          </AppText>
          <View style={styles.tags}>
            <DifficultyBadge difficulty={difficulty} />
            <AppText variant="caption" color="textSecondary">
              {timeText}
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

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    container: { flexGrow: 1 },
    card: { flexGrow: 1, padding: COVER_INSET_POINTS },
    cover: { alignItems: 'flex-start', aspectRatio: 1.1, padding: COVER_INSET_POINTS },
    wideCover: { aspectRatio: 1.8 },
    details: { flexGrow: 1, padding: spacing.xs, paddingTop: spacing.sm },
    pieces: { marginBottom: spacing.xs },
    // In a narrow card the time wraps upward, so that the badges of a row stay aligned.
    tags: {
      flexDirection: 'row',
      flexWrap: 'wrap-reverse',
      alignItems: 'center',
      justifyContent: 'space-between',
      gap: spacing.xs,
      marginTop: 'auto',
    },
    favorite: { position: 'absolute', top: spacing.xs, right: spacing.xs },
    // Concentric with the favorite button. It keeps the icon's contrast on any photo.
    favoriteBackground: {
      position: 'absolute',
      top: spacing.xs,
      right: spacing.xs,
      width: 32,
      height: 32,
      borderRadius: radii.pill,
      backgroundColor: colors.card,
    },
  });
