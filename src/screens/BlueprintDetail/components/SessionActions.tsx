import CircleX from 'lucide-react-native/icons/circle-x';
import RefreshCcw from 'lucide-react-native/icons/refresh-ccw';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TextButton } from '@/components/shared/TextButton';
import { useConfirm } from '@/hooks/useConfirm';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { useStyles } from '@/hooks/useStyles';
import { useDispatch } from '@/hooks/useWorkshop';
import { discardBuild, restartBuild } from '@/services/sessions/lifecycle';
import { spacing, type Theme } from '@/theme/theme';

export function SessionActions({ blueprintId }: { blueprintId: string }): ReactElement {
  const styles = useStyles(createStyles);
  const navigation = useRootNavigation();
  const dispatch = useDispatch();
  const confirm = useConfirm();

  async function confirmRestart(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Start over?',
      message:
        "You'll go back to step 1 with no parts checked. The steps you've done still count in Stats.",
      confirmLabel: 'Start over',
      isDestructive: true,
    });
    if (isConfirmed && (await dispatch(restartBuild, { blueprintId }))) {
      navigation.navigate('BuildSteps', { blueprintId });
    }
  }

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Discard this build?',
      message:
        "Your progress and checked parts will be cleared. The steps you've done still count in Stats.",
      confirmLabel: 'Discard build',
      isDestructive: true,
    });
    if (isConfirmed) {
      await dispatch(discardBuild, { blueprintId });
    }
  }

  return (
    <View style={styles.row}>
      <TextButton label="Start over" icon={RefreshCcw} onPress={confirmRestart} />
      <TextButton label="Discard build" icon={CircleX} color="danger" onPress={confirmDiscard} />
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'space-around',
      marginBottom: -spacing.md,
      borderTopWidth: 1,
      borderColor: colors.divider,
    },
  });
