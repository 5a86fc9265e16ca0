import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { spacing } from '@/theme/theme';

import { AppText } from './AppText';

interface CaptionedRowProps {
  /** Opposite `children`, or below them when both don't fit on one line. */
  caption?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function CaptionedRow({ caption, style, children }: CaptionedRowProps): ReactElement {
  return (
    <View style={[styles.row, style]}>
      {children}
      {caption ? (
        <AppText variant="caption" color="textSecondary">
          {caption}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
