import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { useStyles } from '@/hooks/useStyles';
import { radii, spacing, type Theme } from '@/theme/theme';

import { Touchable, type TouchableProps } from './Touchable';

export function Card({ style, ...viewProps }: ViewProps): ReactElement {
  const styles = useStyles(createStyles);
  return <View style={[styles.card, style]} {...viewProps} />;
}

export function TouchableCard({ style, ...touchableProps }: TouchableProps): ReactElement {
  const styles = useStyles(createStyles);
  return <Touchable style={[styles.card, style]} {...touchableProps} />;
}

const createStyles = ({ colors, shadow }: Theme) =>
  StyleSheet.create({
    card: {
      padding: spacing.lg,
      borderRadius: radii.card,
      backgroundColor: colors.card,
      boxShadow: shadow,
    },
  });
