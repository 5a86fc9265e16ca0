import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BlueprintCover } from '@/components/blueprint/BlueprintCover';
import { BrickIllustration } from '@/components/illustration/BrickIllustration';
import { AppText } from '@/components/shared/AppText';
import { Touchable } from '@/components/shared/Touchable';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { useStyles } from '@/hooks/useStyles';
import { useTheme } from '@/hooks/useTheme';
import { useWorkshop } from '@/hooks/useWorkshop';
import { findBlueprint } from '@/services/lookups';
import { findLastKnownTitle, type CurrentStreak } from '@/services/stats/streaks';
import { spacing, type Theme } from '@/theme/theme';
import { formatCount } from '@/utils/format';
import { abbreviateName } from '@/utils/text';

import { StreakHero } from './StreakHero';

const STEP_NEEDED_STATUS = { Icon: Hourglass, text: 'Today still needs a step' };
const STEP_COMPLETED_STATUS = { Icon: CircleCheck, text: "You've built today" };

function formatMessage(title: string | undefined): string {
  return title ? `${title} keeps\u00A0it\u00A0going` : 'Kept going by a deleted blueprint';
}

export function StreakTile({ streak }: { streak: CurrentStreak }): ReactElement {
  const { blueprintId, dayCount, needsStepToday } = streak;
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const navigation = useRootNavigation();
  const blueprint = useWorkshop((data) => findBlueprint(data, blueprintId));
  const title = useWorkshop((data) => findLastKnownTitle(data, blueprintId));

  const status = needsStepToday ? STEP_NEEDED_STATUS : STEP_COMPLETED_STATUS;
  const label = `Streak: ${formatCount(dayCount, 'day')}. ${formatMessage(title)}. ${status.text}.`;

  function renderPicture(size: number): ReactElement {
    return blueprint ? (
      <BlueprintCover
        blueprintId={blueprintId}
        category={blueprint.category}
        isOnHero
        style={{ width: size, height: size }}
      />
    ) : (
      <BrickIllustration name="pile" size={size} />
    );
  }

  const footer = (
    <View style={styles.status}>
      <status.Icon size={18} color={colors.heroAccent} />
      <AppText variant="captionStrong" color="onHeroSecondary" style={styles.statusText}>
        {status.text}
      </AppText>
      {blueprint ? <ChevronRight size={18} color={colors.onHeroSecondary} /> : null}
    </View>
  );
  const hero = (
    <StreakHero
      dayCount={dayCount}
      message={formatMessage(title && abbreviateName(title))}
      renderPicture={renderPicture}
      footer={footer}
    />
  );

  return blueprint ? (
    <Touchable
      label={label}
      onPress={() => navigation.navigate('BlueprintDetail', { blueprintId })}
      style={styles.tile}
    >
      {hero}
    </Touchable>
  ) : (
    <View accessible aria-label={label} style={styles.tile}>
      {hero}
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    tile: { flexGrow: 1 },
    status: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingTop: spacing.md,
      borderTopWidth: 1,
      borderTopColor: colors.heroTrack,
    },
    statusText: { flex: 1 },
  });
