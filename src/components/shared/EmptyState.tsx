import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/theme';

import { AppText } from './AppText';
import { Button } from './Button';

interface EmptyStateProps {
  illustration: ReactNode;
  title: string;
  message: string;
  action?: { label: string; onPress: () => void };
}

/** Centers itself in the free space of a scroll view whose content has `flexGrow: 1`. */
export function EmptyState({
  illustration,
  title,
  message,
  action,
}: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      {illustration}
      <AppText role="heading" variant="heading" isCentered style={styles.title}>
        {title}
      </AppText>
      <AppText color="textSecondary" isCentered style={styles.message}>
        {message}
      </AppText>
      {action ? (
        <Button label={action.label} onPress={() => action.onPress()} style={styles.action} />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.xl },
  title: { marginTop: spacing.lg },
  message: { maxWidth: 320, marginTop: spacing.xs },
  action: { marginTop: spacing.xl, paddingHorizontal: spacing.xxl },
});
