import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/shared/Card';
import { FieldError } from '@/components/shared/FieldError';
import { Touchable } from '@/components/shared/Touchable';
import { useStyles } from '@/hooks/useStyles';
import { spacing, type Theme } from '@/theme/theme';

interface EditorRowProps {
  label: string;
  onPress: () => void;
  /** A button at the end of the row. */
  action: ReactNode;
  error?: string;
  children: ReactNode;
}

/** A collapsed part or step. Tapping it opens its sheet. */
export function EditorRow({
  label,
  onPress,
  action,
  error,
  children,
}: EditorRowProps): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <Card style={[styles.card, error !== undefined && styles.invalidCard]}>
      <View style={styles.row}>
        <Touchable label={label} onPress={onPress} style={styles.content}>
          {children}
        </Touchable>
        {action}
      </View>
      {error ? (
        <View style={styles.error}>
          <FieldError message={error} />
        </View>
      ) : null}
    </Card>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    card: { marginBottom: spacing.sm, padding: 0, borderWidth: 2, borderColor: colors.card },
    invalidCard: { borderColor: colors.danger },
    row: { flexDirection: 'row', alignItems: 'center' },
    content: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingLeft: 10,
      paddingVertical: spacing.sm,
    },
    error: { paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
  });
