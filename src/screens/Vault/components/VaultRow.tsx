import Heart from 'lucide-react-native/icons/heart';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CoverCard } from '@/components/blueprint/CoverCard';
import { AppText } from '@/components/shared/AppText';
import { IconButton } from '@/components/shared/IconButton';
import { ProgressBar } from '@/components/shared/ProgressBar';
import { useRootNavigation } from '@/hooks/useRootNavigation';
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
  const navigation = useRootNavigation();
  const removeFavorite = useRemoveFavorite();
  const status = describeStatus(item);

  return (
    <View style={styles.container}>
      <CoverCard
        blueprintId={blueprint.id}
        category={blueprint.category}
        label={`${blueprint.title}, ${status}, ${progress.percent}%`}
        onPress={() => navigation.navigate('BlueprintDetail', { blueprintId: blueprint.id })}
      >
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
      </CoverCard>
      {/* A sibling of the card, because a screen reader can't reach a control inside another. */}
      <IconButton
        label={`Remove ${blueprint.title} from Vault`}
        icon={Heart}
        variant="plain"
        color="favorite"
        isIconFilled
        onPress={() => removeFavorite(item.favorite)}
        style={[styles.removeButton, { backgroundColor: colors.card }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  title: { marginRight: MIN_TARGET_POINTS - spacing.sm },
  progress: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginTop: 6 },
  progressBar: { flex: 1 },
  removeButton: { position: 'absolute', top: spacing.xs, right: spacing.xs },
});
