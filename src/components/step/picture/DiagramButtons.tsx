import Droplet from 'lucide-react-native/icons/droplet';
import DropletOff from 'lucide-react-native/icons/droplet-off';
import Maximize from 'lucide-react-native/icons/maximize';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TextInitial from 'lucide-react-native/icons/text-initial';
import type { ReactElement } from 'react';

import { Chip } from '@/components/shared/Chip';
import { IconButton } from '@/components/shared/IconButton';
import { useScreenLayout } from '@/hooks/useScreenLayout';
import { useTheme } from '@/hooks/useTheme';
import { useDispatch, useWorkshop } from '@/hooks/useWorkshop';
import { getSettings } from '@/services/lookups';
import { setPieceFading } from '@/services/settings';
import { NO_ZOOM } from '@/services/viewport/zoom';

import type { PictureProps } from './PictureCard';
import { ZoomButton } from './PictureToolbar';

interface DiagramButtonsProps extends Omit<PictureProps, 'viewport'> {
  onToggleZoom: () => void;
}

interface WordsButtonProps {
  isExpanded: boolean;
  onPress: () => void;
}

export function DiagramButtons({
  camera,
  onCameraChange,
  onToggleZoom,
}: DiagramButtonsProps): ReactElement {
  const dispatch = useDispatch();
  const fadesEarlierPieces = useWorkshop((data) => getSettings(data).fadesEarlierPieces);
  const { quarterTurnCount, showsWholeModel, zoom } = camera;

  function toggleFading(): void {
    void dispatch(setPieceFading, { fadesEarlierPieces: !fadesEarlierPieces });
    // Nothing moves, but the tap has to be reported like those on the other buttons.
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
      <IconButton
        label="Fade earlier pieces"
        role="switch"
        aria-checked={fadesEarlierPieces}
        icon={fadesEarlierPieces ? Droplet : DropletOff}
        variant="plain"
        onPress={toggleFading}
      />
      <IconButton label="Turn left" icon={RotateCw} variant="plain" onPress={() => turnModel(1)} />
      <IconButton
        label="Turn right"
        icon={RotateCcw}
        variant="plain"
        onPress={() => turnModel(-1)}
      />
      <ZoomButton isZoomedIn={zoom.scale > 1} onPress={onToggleZoom} />
      <IconButton
        label={showsWholeModel ? 'Show this step' : 'Show whole model'}
        icon={Maximize}
        variant={showsWholeModel ? 'accent' : 'plain'}
        onPress={toggleWholeModel}
      />
    </>
  );
}

export function WordsButton({ isExpanded, onPress }: WordsButtonProps): ReactElement {
  const { isNarrow, isTablet, hasLargeText } = useScreenLayout();
  const { isDark } = useTheme();
  const buttonProps = { label: 'In words', 'aria-expanded': isExpanded, onPress };
  if (isNarrow || (hasLargeText && !isTablet)) {
    return (
      <IconButton icon={TextInitial} variant={isExpanded ? 'accent' : 'plain'} {...buttonProps} />
    );
  }
  return <Chip isActive={isExpanded} surface={isDark ? 'card' : 'inset'} {...buttonProps} />;
}
