import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TARGET_POINTS, spacing } from '@/theme/theme';

import { AppText } from './AppText';

interface TabHeaderProps {
  title: string;
  trailing?: ReactNode;
}

export function TabHeader({ title, trailing }: TabHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <AppText role="heading" variant="title">
        {title}
      </AppText>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: MIN_TARGET_POINTS + 2 * spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
});
