import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { StepPhoto } from '@/components/blueprint/StepPhoto';
import { IconButton } from '@/components/shared/IconButton';
import { getZoomLimits, toggleZoom, type Zoom } from '@/services/viewport/zoom';
import { spacing } from '@/theme/theme';

import type { PictureProps } from './PictureCard';
import { ZoomView } from './ZoomView';

interface PhotoPictureProps extends PictureProps {
  imageUri: string;
}

export function PhotoPicture({
  imageUri,
  size,
  camera,
  onCameraChange,
}: PhotoPictureProps): ReactElement {
  const [missingImageUri, setMissingImageUri] = useState<string>();
  const limits = getZoomLimits(size);
  const center = { x: size.width / 2, y: size.height / 2 };
  const isZoomedIn = camera.zoom.scale > 1;

  function changeZoom(zoom: Zoom): void {
    onCameraChange({ ...camera, zoom });
  }

  return (
    <>
      <ZoomView zoom={camera.zoom} limits={limits} onZoomChange={changeZoom}>
        <StepPhoto
          imageUri={imageUri}
          contentFit="contain"
          isZoomable
          onMissing={() => setMissingImageUri(imageUri)}
          style={StyleSheet.absoluteFill}
        />
      </ZoomView>
      {imageUri === missingImageUri ? null : (
        <IconButton
          label={isZoomedIn ? 'Zoom out' : 'Zoom in'}
          icon={isZoomedIn ? ZoomOut : ZoomIn}
          onPress={() => changeZoom(toggleZoom(camera.zoom, center, limits))}
          style={styles.zoomButton}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  zoomButton: { position: 'absolute', right: spacing.sm, bottom: spacing.sm },
});
