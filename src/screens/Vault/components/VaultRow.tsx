import Heart from 'lucide-react-native/icons/heart';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CoverCard, isCoverBesideText } from '@/components/blueprint/CoverCard';
import { AppText } from '@/components/shared/AppText';
import { IconButton } from '@/components/shared/IconButton';
import { ProgressBar } from '@/components/shared/ProgressBar';
import { useBuildProgress } from '@/hooks/useBuildProgress';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { useScreenLayout } from '@/hooks/useScreenLayout';
import { useTheme } from '@/hooks/useTheme';
import { describeProgress, type BuildProgress } from '@/services/progress';
import { MIN_TARGET_POINTS, spacing } from '@/theme/theme';
import type { Blueprint, Favorite } from '@/types/records';
import { formatMinutes } from '@/utils/format';

import { useRemoveFavorite } from '../hooks/useRemoveFavorite';

/** The width of "100%", so that the bars of all rows have one length. */
const PERCENT_WIDTH_POINTS = 38;

interface VaultRowProps {
  blueprint: Blueprint;
  favorite: Favorite;
}

function describeStatus(blueprint: Blueprint, progress: BuildProgress): string {
  const status = describeProgress(progress);
  return progress.state === 'not_started'
    ? `${status} · ${formatMinutes(blueprint.estMinutes)}`
    : status;
}

export const VaultRow = memo(function VaultRow({
  blueprint,
  favorite,
}: VaultRowProps): ReactElement {
  const { colors } = useTheme();
  const layout = useScreenLayout();
  const isRow = isCoverBesideText(layout);
  const navigation = useRootNavigation();
  const removeFavorite = useRemoveFavorite();
  const progress = useBuildProgress(blueprint.id);
  const status = describeStatus(blueprint, progress);

  return (
    <View style={styles.container}>
      <CoverCard
        blueprintId={blueprint.id}
        category={blueprint.category}
        hasBadges={!isRow}
        label={`${blueprint.title}, ${status}, ${progress.percent}%`}
        onPress={() => navigation.navigate('BlueprintDetail', { blueprintId: blueprint.id })}
      >
        <AppText variant="subheading" numberOfLines={2} style={isRow ? styles.title : undefined}>
          {blueprint.title}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {status}
        </AppText>
        <View aria-hidden style={styles.progress}>
          <ProgressBar
            label="Progress"
            percent={progress.percent}
            fillColor={progress.state === 'completed' ? colors.success : colors.accent}
            style={styles.progressBar}
          />
          <AppText
            variant="captionStrong"
            style={[styles.percent, { minWidth: PERCENT_WIDTH_POINTS * layout.fontScale }]}
          >
            {progress.percent}%
          </AppText>
        </View>
      </CoverCard>
      {/* A sibling of the card, because a screen reader can't reach a control inside another. */}
      <IconButton
        label={`Remove ${blueprint.title} from Vault`}
        icon={Heart}
        variant={isRow ? 'plain' : 'raised'}
        color="favorite"
        isIconFilled
        onPress={() => removeFavorite(favorite)}
        style={isRow ? styles.buttonBesideTitle : styles.buttonOnCover}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  title: { marginRight: MIN_TARGET_POINTS - spacing.sm },
  progress: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginTop: 6 },
  progressBar: { flex: 1 },
  percent: { textAlign: 'right' },
  buttonBesideTitle: { position: 'absolute', top: spacing.xs, right: spacing.xs },
  buttonOnCover: { position: 'absolute', top: spacing.lg, right: spacing.lg },
});
