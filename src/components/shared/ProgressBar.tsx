import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import { radii } from '@/theme/theme';

interface ProgressBarProps {
  /** The accessible name. */
  label: string;
  percent: number;
  fillColor?: string;
  trackColor?: string;
  style?: StyleProp<ViewStyle>;
}

export function ProgressBar({
  label,
  percent,
  fillColor,
  trackColor,
  style,
}: ProgressBarProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.floor(percent)}
      style={[styles.track, { backgroundColor: trackColor ?? colors.track }, style]}
    >
      <View
        style={[styles.fill, { width: `${percent}%`, backgroundColor: fillColor ?? colors.accent }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, overflow: 'hidden', borderRadius: radii.pill },
  fill: { height: '100%', borderRadius: radii.pill },
});
