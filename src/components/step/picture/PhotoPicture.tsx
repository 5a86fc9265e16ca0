import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { StepPhoto } from '@/components/blueprint/StepPhoto';
import { getZoomLimits, toggleZoom, type Zoom } from '@/services/viewport/zoom';

import type { PictureProps } from './PictureCard';
import { PictureToolbar, ZoomButton } from './PictureToolbar';
import { ZoomView } from './ZoomView';

interface PhotoPictureProps extends PictureProps {
  imageUri: string;
}

export function PhotoPicture({
  imageUri,
  viewport,
  camera,
  onCameraChange,
}: PhotoPictureProps): ReactElement {
  const limits = getZoomLimits(viewport);
  const center = { x: viewport.width / 2, y: viewport.height / 2 };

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
          style={StyleSheet.absoluteFill}
        />
      </ZoomView>
      <PictureToolbar>
        <ZoomButton
          isZoomedIn={camera.zoom.scale > 1}
          onPress={() => changeZoom(toggleZoom(camera.zoom, center, limits))}
        />
      </PictureToolbar>
    </>
  );
}
