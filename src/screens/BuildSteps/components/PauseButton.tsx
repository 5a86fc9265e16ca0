import Pause from 'lucide-react-native/icons/pause';
import { memo, type ReactElement } from 'react';

import { IconButton } from '@/components/shared/IconButton';
import { useRootNavigation } from '@/hooks/useRootNavigation';

interface PauseButtonProps {
  blueprintId: string;
}

/** Only closes the screen: `useBuildVisit` then pauses the build. */
export const PauseButton = memo(function PauseButton({
  blueprintId,
}: PauseButtonProps): ReactElement {
  const navigation = useRootNavigation();
  return (
    <IconButton
      label="Pause"
      icon={Pause}
      // Not `goBack`: the resume banner opens this screen with no Detail below it.
      onPress={() => navigation.popTo('BlueprintDetail', { blueprintId })}
    />
  );
});
