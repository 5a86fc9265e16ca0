import Layers2 from 'lucide-react-native/icons/layers-2';
import Maximize from 'lucide-react-native/icons/maximize';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TextInitial from 'lucide-react-native/icons/text-initial';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useStyles } from '@/hooks/useStyles';
import { useDispatch, useWorkshop } from '@/hooks/useWorkshop';
import { getSettings } from '@/services/lookups';
import { setPieceFading } from '@/services/settings';
import { NO_ZOOM } from '@/services/viewport/zoom';
import { spacing, type Theme } from '@/theme/theme';

import type { CameraProps } from './PictureCard';
import { ToolbarButton } from './ToolbarButton';

export const TOOLBAR_HEIGHT_POINTS = 48;

interface DiagramButtonsProps extends CameraProps {
  disabled: boolean;
  onToggleZoom: () => void;
}

interface DiagramToolbarProps extends Omit<DiagramButtonsProps, 'disabled'> {
  showsWords: boolean;
  onToggleWords: () => void;
}

export function DiagramToolbar({
  showsWords,
  onToggleWords,
  ...buttonsProps
}: DiagramToolbarProps): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.toolbar}>
      <DiagramButtons disabled={showsWords} {...buttonsProps} />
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
}

function DiagramButtons({
  camera,
  disabled,
  onCameraChange,
  onToggleZoom,
}: DiagramButtonsProps): ReactElement {
  const dispatch = useDispatch();
  const fadesEarlierPieces = useWorkshop((data) => getSettings(data).fadesEarlierPieces);
  const { quarterTurnCount, showsWholeModel, zoom } = camera;
  const isZoomedIn = zoom.scale > 1;

  function toggleFading(): void {
    void dispatch(setPieceFading, { fadesEarlierPieces: !fadesEarlierPieces });
    // `camera` is unchanged, but the tap counts toward active time like any other.
    onCameraChange(camera);
  }

  function turnModel(direction: 1 | -1): void {
    onCameraChange({ ...camera, quarterTurnCount: quarterTurnCount + direction, zoom: NO_ZOOM });
  }

  function toggleWholeModel(): void {
    onCameraChange({ ...camera, showsWholeModel: !showsWholeModel, zoom: NO_ZOOM });
  }

  return (
    <>
      <ToolbarButton
        label="Turn left"
        caption="Turn"
        icon={RotateCw}
        disabled={disabled}
        onPress={() => turnModel(1)}
      />
      <ToolbarButton
        label="Turn right"
        caption="Turn"
        icon={RotateCcw}
        disabled={disabled}
        onPress={() => turnModel(-1)}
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
      <ToolbarButton
        label="Fade earlier pieces"
        caption="Fade"
        icon={Layers2}
        role="switch"
        aria-checked={fadesEarlierPieces}
        isActive={fadesEarlierPieces}
        disabled={disabled}
        onPress={toggleFading}
      />
    </>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    toolbar: {
      flexDirection: 'row',
      justifyContent: 'center',
      height: TOOLBAR_HEIGHT_POINTS,
      paddingHorizontal: spacing.xs,
      borderTopWidth: 1,
      borderTopColor: colors.divider,
      backgroundColor: colors.card,
    },
  });
