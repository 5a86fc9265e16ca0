import ListChecks from 'lucide-react-native/icons/list-checks';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/shared/Button';
import { FieldError } from '@/components/shared/FieldError';
import { useBuildProgress } from '@/hooks/useBuildProgress';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { useScreenLayout } from '@/hooks/useScreenLayout';
import { useWorkshop } from '@/hooks/useWorkshop';
import { isBuildable } from '@/services/buildability';
import { spacing } from '@/theme/theme';
import type { BuildSession } from '@/types/records';

const MAIN_BUTTON_LABELS: Record<BuildSession['state'], string> = {
  not_started: 'Start Build',
  in_progress: 'Resume Build',
  paused: 'Resume Build',
  completed: 'Build again',
};

export function BuildButtons({ blueprintId }: { blueprintId: string }): ReactElement {
  const navigation = useRootNavigation();
  const { state } = useBuildProgress(blueprintId);
  const canBuild = useWorkshop((data) => isBuildable(data, blueprintId));
  const { isShort, hasLargeText } = useScreenLayout();
  const isSingleRow = isShort && !hasLargeText;

  return (
    <>
      {canBuild ? null : (
        <FieldError message="This blueprint needs at least one part and one step. Edit it to add them." />
      )}
      <View style={[styles.buttons, isSingleRow && styles.row]}>
        <Button
          label={MAIN_BUTTON_LABELS[state]}
          icon={isSingleRow ? undefined : Play}
          disabled={!canBuild}
          onPress={() => navigation.navigate('BuildSteps', { blueprintId })}
          style={isSingleRow ? styles.rowButton : undefined}
        />
        <Button
          label="Parts Checklist"
          variant="secondary"
          icon={isSingleRow ? undefined : ListChecks}
          disabled={!canBuild}
          onPress={() => navigation.navigate('PartsChecklist', { blueprintId })}
          style={isSingleRow ? styles.rowButton : undefined}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: spacing.sm },
  row: { flexDirection: 'row-reverse' },
  rowButton: { flex: 1, paddingHorizontal: spacing.sm },
});
