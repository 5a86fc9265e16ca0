import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { StepPhoto } from '@/components/blueprint/StepPhoto';
import { BrickIllustration } from '@/components/illustration/BrickIllustration';
import { EmptyState } from '@/components/shared/EmptyState';
import { IconButton } from '@/components/shared/IconButton';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { useScreenLayout } from '@/hooks/useScreenLayout';
import type { Size } from '@/services/diagram/rectangle';
import type { StepContent } from '@/services/stepViewer/stepContent';
import { getZoomLimits, isZoomed, toggleZoom, type Zoom } from '@/services/viewport/zoom';
import { spacing } from '@/theme/theme';

import { StepDetails } from '../details/StepDetails';
import { PictureCard } from '../picture/PictureCard';
import type { CameraProps } from '../picture/useCamera';
import { ZoomView } from '../picture/ZoomView';

/** At the default font size. A lower viewport gets `StepPhoto`'s own small placeholder. */
const MIN_LARGE_PLACEHOLDER_HEIGHT_POINTS = 280;

interface PhotoStepProps extends CameraProps {
  step: StepContent;
  imageUri: string;
}

interface ZoomablePhotoProps extends CameraProps {
  imageUri: string;
  viewport: Size;
}

/** A user's step with a photo. */
export function PhotoStep({ step, ...photoProps }: PhotoStepProps): ReactElement {
  const { size: viewport, onLayout } = useLayoutSize();
  return (
    <>
      <PictureCard onViewportLayout={onLayout}>
        {viewport ? <ZoomablePhoto viewport={viewport} {...photoProps} /> : null}
      </PictureCard>
      <StepDetails step={step} canGrow />
    </>
  );
}

function ZoomablePhoto({
  imageUri,
  viewport,
  camera: { zoom },
  onCameraChange,
}: ZoomablePhotoProps): ReactElement {
  const { fontScale } = useScreenLayout();
  const fitsLargePlaceholder = viewport.height >= MIN_LARGE_PLACEHOLDER_HEIGHT_POINTS * fontScale;
  const [missingImageUri, setMissingImageUri] = useState<string>();
  const limits = useMemo(() => getZoomLimits(viewport), [viewport]);
  const center = { x: viewport.width / 2, y: viewport.height / 2 };

  function changeZoom(nextZoom: Zoom): void {
    onCameraChange({ zoom: nextZoom });
  }

  return (
    <>
      <ZoomView zoom={zoom} limits={limits} onZoomChange={changeZoom}>
        <StepPhoto
          imageUri={imageUri}
          contentFit="contain"
          isZoomable
          placeholder={fitsLargePlaceholder ? <LargePlaceholder /> : undefined}
          onMissing={() => setMissingImageUri(imageUri)}
          style={StyleSheet.absoluteFill}
        />
      </ZoomView>
      {imageUri === missingImageUri ? null : (
        <IconButton
          label={isZoomed(zoom) ? 'Zoom out' : 'Zoom in'}
          icon={isZoomed(zoom) ? ZoomOut : ZoomIn}
          onPress={() => changeZoom(toggleZoom(zoom, center, limits))}
          style={styles.zoomButton}
        />
      )}
    </>
  );
}

function LargePlaceholder(): ReactElement {
  const { isTablet } = useScreenLayout();
  return (
    <EmptyState
      illustration={<BrickIllustration name="search" size={isTablet ? 200 : 120} />}
      title="Photo not found"
      message="Follow the words below, or edit the blueprint to add the photo again."
    />
  );
}

const styles = StyleSheet.create({
  zoomButton: { position: 'absolute', right: spacing.sm, bottom: spacing.sm },
});
