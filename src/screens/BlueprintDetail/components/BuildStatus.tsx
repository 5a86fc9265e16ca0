import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppIcon } from '@/components/shared/AppIcon';
import { AppText } from '@/components/shared/AppText';
import { ProgressBar } from '@/components/shared/ProgressBar';
import { useBuildProgress } from '@/hooks/useBuildProgress';
import { useTheme } from '@/hooks/useTheme';
import { MIN_TARGET_POINTS, spacing } from '@/theme/theme';

import { BuildOptions } from './BuildOptions';

const OPEN_STATE_LABELS = { in_progress: 'In progress', paused: 'Paused' };

const IDLE_STATES = {
  not_started: { label: 'Not started', icon: CircleDashed, color: 'textSecondary' },
  completed: { label: 'Completed', icon: CircleCheck, color: 'success' },
} as const;

export function BuildStatus({ blueprintId }: { blueprintId: string }): ReactElement {
  const { colors } = useTheme();
  const { state, percent } = useBuildProgress(blueprintId);

  if (state === 'not_started' || state === 'completed') {
    const { label, icon, color } = IDLE_STATES[state];
    return (
      <View style={styles.row}>
        <AppIcon icon={icon} size={18} color={colors[color]} />
        <AppText variant="captionStrong" color={color}>
          {label}
        </AppText>
      </View>
    );
  }

  return (
    <View style={[styles.row, styles.progressRow]}>
      <AppText variant="captionStrong" color="textSecondary" style={styles.label}>
        {OPEN_STATE_LABELS[state]}
      </AppText>
      <ProgressBar label="Build progress" percent={percent} style={styles.progressBar} />
      <AppText variant="captionStrong">{percent}%</AppText>
      <BuildOptions blueprintId={blueprintId} buttonStyle={styles.optionsButton} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: MIN_TARGET_POINTS,
  },
  progressRow: { width: '100%' },
  label: { flexShrink: 1 },
  progressBar: { flex: 1, minWidth: spacing.xxl },
  optionsButton: { marginLeft: -spacing.sm, marginRight: -spacing.md },
});
