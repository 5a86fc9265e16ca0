import Heart from 'lucide-react-native/icons/heart';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BlueprintCover } from '@/components/blueprint/BlueprintCover';
import { AppText } from '@/components/shared/AppText';
import { TouchableCard } from '@/components/shared/Card';
import { IconButton } from '@/components/shared/IconButton';
import { ProgressBar } from '@/components/shared/ProgressBar';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { useScreenLayout } from '@/hooks/useScreenLayout';
import { useTheme } from '@/hooks/useTheme';
import { describeProgress } from '@/services/progress';
import type { VaultItem } from '@/services/vault';
import { MIN_TARGET_POINTS, spacing } from '@/theme/theme';
import { formatMinutes } from '@/utils/format';

import { useRemoveFavorite } from '../hooks/useRemoveFavorite';

function describeStatus({ blueprint, progress }: VaultItem): string {
  const status = describeProgress(progress);
  return progress.state === 'not_started'
    ? `${status} · ${formatMinutes(blueprint.estMinutes)}`
    : status;
}

export function VaultRow({ item }: { item: VaultItem }): ReactElement {
  const { blueprint, progress } = item;
  const { colors } = useTheme();
  const { isNarrow, hasLargeText } = useScreenLayout();
  const navigation = useRootNavigation();
  const removeFavorite = useRemoveFavorite();
  const status = describeStatus(item);

  return (
    <View style={styles.row}>
      <TouchableCard
        label={`${blueprint.title}, ${status}, ${progress.percent}%`}
        onPress={() => navigation.navigate('BlueprintDetail', { blueprintId: blueprint.id })}
        style={[styles.card, !hasLargeText && styles.horizontalCard]}
      >
        <BlueprintCover
          blueprintId={blueprint.id}
          category={blueprint.category}
          style={[styles.cover, isNarrow && styles.smallCover, hasLargeText && styles.wideCover]}
        />
        <View style={styles.details}>
          <AppText variant="subheading" numberOfLines={2} style={styles.title}>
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
            <AppText variant="captionStrong">{progress.percent}%</AppText>
          </View>
        </View>
      </TouchableCard>
      {/* A sibling of the card, because a screen reader can't reach a control inside another. */}
      <IconButton
        label={`Remove ${blueprint.title} from Vault`}
        icon={Heart}
        variant="plain"
        color="favorite"
        isIconFilled
        onPress={() => removeFavorite(item.favorite)}
        style={styles.removeButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: spacing.lg, marginBottom: spacing.md },
  card: { gap: spacing.md, padding: 10 },
  horizontalCard: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.lg },
  cover: { width: 96, height: 96 },
  smallCover: { width: 80, height: 80 },
  wideCover: { width: '100%', height: 128 },
  details: { flexGrow: 1, flexShrink: 1, gap: 2 },
  title: { marginRight: MIN_TARGET_POINTS - spacing.md },
  progress: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginTop: 6 },
  progressBar: { flex: 1 },
  removeButton: { position: 'absolute', top: spacing.sm, right: spacing.sm },
});
