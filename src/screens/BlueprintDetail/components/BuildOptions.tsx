import CircleX from 'lucide-react-native/icons/circle-x';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import RefreshCcw from 'lucide-react-native/icons/refresh-ccw';
import { useState, type ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { IconButton } from '@/components/shared/IconButton';
import { OptionRow } from '@/components/shared/OptionRow';
import { Sheet } from '@/components/shared/overlay/Sheet';
import { SheetScrollView } from '@/components/shared/overlay/SheetScrollView';
import { useConfirm } from '@/hooks/useConfirm';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { useDispatch } from '@/hooks/useWorkshop';
import { discardBuild, restartBuild } from '@/services/sessions/lifecycle';

interface BuildOptionsProps {
  blueprintId: string;
  buttonStyle: StyleProp<ViewStyle>;
}

/** A button and its sheet, for the actions that end an open session without finishing it. */
export function BuildOptions({ blueprintId, buttonStyle }: BuildOptionsProps): ReactElement {
  const navigation = useRootNavigation();
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  async function confirmRestart(): Promise<void> {
    setIsSheetOpen(false);
    const isConfirmed = await confirm({
      title: 'Start over?',
      message:
        "You'll go back to step 1 with no parts checked. The steps you've done still count in Stats.",
      confirmLabel: 'Start over',
      isDestructive: true,
    });
    if (isConfirmed && (await dispatch(restartBuild, { blueprintId })) && navigation.isFocused()) {
      navigation.navigate('BuildSteps', { blueprintId });
    }
  }

  async function confirmDiscard(): Promise<void> {
    setIsSheetOpen(false);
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
    <>
      <IconButton
        label="Build options"
        icon={Ellipsis}
        variant="plain"
        color="accent"
        onPress={() => setIsSheetOpen(true)}
        style={buttonStyle}
      />
      <Sheet title="Build options" isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)}>
        <SheetScrollView>
          <OptionRow
            label="Start over"
            description="Build it again from step 1"
            icon={RefreshCcw}
            onPress={confirmRestart}
          />
          <OptionRow
            label="Discard build"
            description="Stop building and clear your progress"
            icon={CircleX}
            isDestructive
            onPress={confirmDiscard}
          />
        </SheetScrollView>
      </Sheet>
    </>
  );
}
