import ListChecks from 'lucide-react-native/icons/list-checks';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/shared/Button';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { useScreenLayout } from '@/hooks/useScreenLayout';
import { useWorkshop } from '@/hooks/useWorkshop';
import { getBuildProgress } from '@/services/progress';
import { spacing } from '@/theme/theme';
import type { BuildSession } from '@/types/records';

const MAIN_BUTTON_LABELS: Record<BuildSession['state'], string> = {
  not_started: 'Start Build',
  in_progress: 'Resume Build',
  paused: 'Resume Build',
  completed: 'Build again',
};

/** Stacked, with the main button on top. A short screen has them side by side while both fit. */
export function BuildButtons({ blueprintId }: { blueprintId: string }): ReactElement {
  const navigation = useRootNavigation();
  const mainLabel = useWorkshop(
    (data) => MAIN_BUTTON_LABELS[getBuildProgress(data, blueprintId).state],
  );
  const { isNarrow, isShort } = useScreenLayout();
  const hasIcons = !isNarrow && !isShort;
  return (
    <View style={[styles.container, isShort && styles.row]}>
      <Button
        label={mainLabel}
        icon={hasIcons ? Play : undefined}
        onPress={() => navigation.navigate('BuildSteps', { blueprintId })}
        style={isShort ? styles.rowButton : undefined}
      />
      <Button
        label="Parts Checklist"
        variant="secondary"
        icon={hasIcons ? ListChecks : undefined}
        onPress={() => navigation.navigate('PartsChecklist', { blueprintId })}
        style={isShort ? styles.rowButton : undefined}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  row: { flexDirection: 'row-reverse', flexWrap: 'wrap' },
  rowButton: { flexGrow: 1, minWidth: '48%', paddingHorizontal: spacing.sm },
});
