import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useRootNavigation } from '@/hooks/useRootNavigation';
import { MIN_TARGET_POINTS, spacing } from '@/theme/theme';
import { MAX_TITLE_FONT_SCALE } from '@/theme/typography';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface ScreenHeaderProps {
  title?: string;
  subtitle?: string;
  /** Replaces the back button. */
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** The header of a pushed screen. */
export function ScreenHeader({
  title,
  subtitle,
  leading,
  trailing,
}: ScreenHeaderProps): ReactElement {
  const navigation = useRootNavigation();
  return (
    <View style={styles.header}>
      {leading ?? (
        <IconButton label="Go back" icon={ChevronLeft} onPress={() => navigation.goBack()} />
      )}
      <View style={styles.titles}>
        {title ? (
          <AppText
            role="heading"
            variant="heading"
            isCentered
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
          >
            {title}
          </AppText>
        ) : null}
        {subtitle ? (
          <AppText
            variant="caption"
            color="textSecondary"
            isCentered
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
          >
            {subtitle}
          </AppText>
        ) : null}
      </View>
      <View style={styles.trailing}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  titles: { flex: 1 },
  trailing: { flexDirection: 'row', gap: spacing.sm, minWidth: MIN_TARGET_POINTS },
});
