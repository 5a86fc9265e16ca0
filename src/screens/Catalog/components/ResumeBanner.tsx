import Play from 'lucide-react-native/icons/play';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BlueprintCover } from '@/components/blueprint/BlueprintCover';
import { AppIcon } from '@/components/shared/AppIcon';
import { AppText } from '@/components/shared/AppText';
import { TouchableCard } from '@/components/shared/Card';
import { IconButton } from '@/components/shared/IconButton';
import { ProgressBar } from '@/components/shared/ProgressBar';
import { useBuildProgress } from '@/hooks/useBuildProgress';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { useScreenLayout } from '@/hooks/useScreenLayout';
import { useStyles } from '@/hooks/useStyles';
import { useTheme } from '@/hooks/useTheme';
import { useDispatch, useWorkshop } from '@/hooks/useWorkshop';
import { countUncheckedParts } from '@/services/checklist/readyChecks';
import { describeProgress } from '@/services/progress';
import { dismissBanner } from '@/services/settings';
import { radii, spacing, type Theme } from '@/theme/theme';
import type { Blueprint } from '@/types/records';
import { formatCount } from '@/utils/format';

export function ResumeBanner({ blueprint }: { blueprint: Blueprint }): ReactElement {
  const { id: blueprintId, title, category } = blueprint;
  const navigation = useRootNavigation();
  const dispatch = useDispatch();
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const { hasLargeText } = useScreenLayout();
  const progress = useBuildProgress(blueprintId);
  const uncheckedCount = useWorkshop((data) => countUncheckedParts(data, blueprintId));
  const stepText = describeProgress(progress);
  const partsText = `${formatCount(uncheckedCount, 'part')} unchecked`;

  return (
    <View>
      <TouchableCard
        label={`Resume ${title}, ${stepText}, ${partsText}`}
        onPress={() => navigation.navigate('BuildSteps', { blueprintId })}
        style={styles.banner}
      >
        {hasLargeText ? null : (
          <View style={styles.cover}>
            <BlueprintCover blueprintId={blueprintId} category={category} isOnHero />
            <View style={styles.playBadge}>
              <AppIcon icon={Play} size={12} color={colors.hero} fill={colors.hero} />
            </View>
          </View>
        )}
        <View style={styles.details}>
          <AppText variant="subheading" color="onHero" numberOfLines={2} style={styles.title}>
            {title}
          </AppText>
          <View style={styles.facts}>
            <AppText variant="captionStrong" color="onHero">
              {stepText}
            </AppText>
            <AppText variant="caption" color="onHeroSecondary">
              {partsText}
            </AppText>
          </View>
          <View style={styles.progress}>
            <ProgressBar
              label="Build progress"
              percent={progress.percent}
              fillColor={colors.heroAccent}
              trackColor={colors.heroTrack}
              style={styles.progressBar}
            />
            <AppText variant="captionStrong" color="heroAccent">
              {progress.percent}%
            </AppText>
          </View>
        </View>
      </TouchableCard>
      <IconButton
        label="Dismiss banner"
        icon={X}
        variant="plain"
        color="onHeroSecondary"
        onPress={() => dispatch(dismissBanner, undefined)}
        style={styles.dismiss}
      />
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    banner: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      padding: 10,
      backgroundColor: colors.hero,
    },
    cover: { width: 72, height: 72 },
    playBadge: {
      position: 'absolute',
      right: -6,
      bottom: -6,
      alignItems: 'center',
      justifyContent: 'center',
      width: 30,
      height: 30,
      borderWidth: 3,
      borderRadius: radii.pill,
      borderColor: colors.hero,
      backgroundColor: colors.heroAccent,
    },
    details: { flex: 1, gap: 2, paddingHorizontal: 6 },
    title: { marginRight: spacing.xl },
    facts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
    progress: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    progressBar: { flex: 1 },
    dismiss: { position: 'absolute', top: 0, right: 0 },
  });
