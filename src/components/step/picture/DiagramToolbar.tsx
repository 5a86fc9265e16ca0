import Layers2 from 'lucide-react-native/icons/layers-2';
import Maximize from 'lucide-react-native/icons/maximize';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TextInitial from 'lucide-react-native/icons/text-initial';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { useStyles } from '@/hooks/useStyles';
import { useDispatch, useWorkshop } from '@/hooks/useWorkshop';
import { getSettings } from '@/services/lookups';
import { setPieceFading } from '@/services/settings';
import { NO_ZOOM } from '@/services/viewport/zoom';
import { spacing, type Theme } from '@/theme/theme';

import { ToolbarButton } from './ToolbarButton';
import type { CameraProps } from './useCamera';

interface DiagramToolbarProps extends CameraProps {
  showsWords: boolean;
  onToggleZoom: () => void;
  onToggleWords: () => void;
}

interface CameraButtonsProps extends CameraProps {
  disabled: boolean;
  onToggleZoom: () => void;
}

export const DiagramToolbar = memo(function DiagramToolbar({
  showsWords,
  onToggleWords,
  ...cameraProps
}: DiagramToolbarProps): ReactElement {
  const styles = useStyles(createStyles);
  const dispatch = useDispatch();
  const fadesEarlierPieces = useWorkshop((data) => getSettings(data).fadesEarlierPieces);

  const toggleFading = useLatestCallback(() => {
    void dispatch(setPieceFading, { fadesEarlierPieces: !fadesEarlierPieces });
    // The camera is unchanged, but the tap counts toward active time like any other.
    cameraProps.onCameraChange({});
  });

  return (
    <View style={styles.toolbar}>
      <CameraButtons disabled={showsWords} {...cameraProps} />
      <ToolbarButton
        label="Fade earlier pieces"
        caption="Fade"
        icon={Layers2}
        role="switch"
        aria-checked={fadesEarlierPieces}
        isActive={fadesEarlierPieces}
        disabled={showsWords}
        onPress={toggleFading}
      />
      <ToolbarButton
        label="In words"
        caption="Words"
        icon={TextInitial}
        aria-expanded={showsWords}
        isActive={showsWords}
        onPress={onToggleWords}
      />
    </View>
  );
});

function CameraButtons({
  camera: { quarterTurnCount, showsWholeModel, zoom },
  disabled,
  onCameraChange,
  onToggleZoom,
}: CameraButtonsProps): ReactElement {
  const isZoomedIn = zoom.scale > 1;
  const turnLeft = useLatestCallback(() =>
    onCameraChange({ quarterTurnCount: quarterTurnCount + 1, zoom: NO_ZOOM }),
  );
  const turnRight = useLatestCallback(() =>
    onCameraChange({ quarterTurnCount: quarterTurnCount - 1, zoom: NO_ZOOM }),
  );
  const toggleWholeModel = useLatestCallback(() =>
    onCameraChange({ showsWholeModel: !showsWholeModel, zoom: NO_ZOOM }),
  );

  return (
    <>
      <ToolbarButton
        label="Turn left"
        caption="Turn"
        icon={RotateCw}
        disabled={disabled}
        onPress={turnLeft}
      />
      <ToolbarButton
        label="Turn right"
        caption="Turn"
        icon={RotateCcw}
        disabled={disabled}
        onPress={turnRight}
      />
      <ToolbarButton
        label={isZoomedIn ? 'Zoom out' : 'Zoom in'}
        caption="Zoom"
        icon={isZoomedIn ? ZoomOut : ZoomIn}
        isActive={isZoomedIn}
        disabled={disabled}
        onPress={onToggleZoom}
      />
      <ToolbarButton
        label="Show whole model"
        caption="Whole"
        icon={Maximize}
        aria-selected={showsWholeModel}
        isActive={showsWholeModel}
        disabled={disabled}
        onPress={toggleWholeModel}
      />
    </>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    toolbar: {
      flexDirection: 'row',
      justifyContent: 'center',
      paddingHorizontal: spacing.xs,
      borderTopWidth: 1,
      borderTopColor: colors.divider,
      backgroundColor: colors.card,
    },
  });
