import Flame from 'lucide-react-native/icons/flame';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { useScreenLayout } from '@/hooks/useScreenLayout';
import { useTheme } from '@/hooks/useTheme';
import { spacing } from '@/theme/theme';
import { formatCount } from '@/utils/format';

const PHONE_PICTURE_SIZE_POINTS = 96;
const TABLET_PICTURE_SIZE_POINTS = 148;

interface StreakHeroProps {
  dayCount: number;
  message: string;
  renderPicture: (size: number) => ReactNode;
  footer: ReactNode;
}

/** The layout of the streak tile, with or without a current streak. */
export function StreakHero({
  dayCount,
  message,
  renderPicture,
  footer,
}: StreakHeroProps): ReactElement {
  const { colors, tones } = useTheme();
  const { isTablet, hasLargeText } = useScreenLayout();
  return (
    <Card style={[styles.card, { backgroundColor: colors.hero }]}>
      <View style={[styles.summary, hasLargeText && !isTablet && styles.stackedSummary]}>
        <View style={styles.text}>
          <View style={styles.dayCount}>
            {dayCount > 0 ? (
              <Flame size={28} color={tones.orange.solid} fill={tones.orange.solid} />
            ) : (
              <Flame size={28} color={colors.onHeroSecondary} />
            )}
            <AppText variant="title" color="onHero" style={styles.text}>
              {formatCount(dayCount, 'day')}
            </AppText>
          </View>
          <AppText color="onHero">{message}</AppText>
        </View>
        {renderPicture(isTablet ? TABLET_PICTURE_SIZE_POINTS : PHONE_PICTURE_SIZE_POINTS)}
      </View>
      {footer}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: spacing.md },
  summary: { flexDirection: 'row', flexGrow: 1, alignItems: 'center', gap: spacing.md },
  stackedSummary: { flexDirection: 'column-reverse', alignItems: 'stretch' },
  text: { flexGrow: 1, flexShrink: 1 },
  dayCount: { flexDirection: 'row', alignItems: 'center', gap: 6, marginBottom: 2 },
});
