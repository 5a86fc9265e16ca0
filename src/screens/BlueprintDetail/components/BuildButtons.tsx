import ListChecks from 'lucide-react-native/icons/list-checks';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/shared/Button';
import { useBuildProgress } from '@/hooks/useBuildProgress';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { useScreenLayout } from '@/hooks/useScreenLayout';
import { spacing } from '@/theme/theme';
import type { BuildSession } from '@/types/records';

const MAIN_BUTTON_LABELS: Record<BuildSession['state'], string> = {
  not_started: 'Start Build',
  in_progress: 'Resume Build',
  paused: 'Resume Build',
  completed: 'Build again',
};

/** Side by side where both fit; otherwise the main button is on top. */
export function BuildButtons({ blueprintId }: { blueprintId: string }): ReactElement {
  const navigation = useRootNavigation();
  const { state } = useBuildProgress(blueprintId);
  const { isNarrow } = useScreenLayout();
  return (
    <View style={styles.row}>
      <Button
        label={MAIN_BUTTON_LABELS[state]}
        icon={isNarrow ? undefined : Play}
        onPress={() => navigation.navigate('BuildSteps', { blueprintId })}
        style={styles.button}
      />
      <Button
        label="Parts Checklist"
        variant="secondary"
        icon={isNarrow ? undefined : ListChecks}
        onPress={() => navigation.navigate('PartsChecklist', { blueprintId })}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row-reverse', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, paddingHorizontal: spacing.sm },
});
