import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { listUsedParts, type Instructions } from '@/services/stepViewer/instructions';
import type { Camera } from '@/services/viewport/camera';
import { isZoomed } from '@/services/viewport/zoom';

import { DiagramPicture } from '../picture/DiagramPicture';
import { PhotoPicture } from '../picture/PhotoPicture';
import { PictureCard } from '../picture/PictureCard';
import { StepDetails } from './StepDetails';
import { SwipeArea, type SwipeHandlers } from './SwipeArea';
import { TextStep } from './TextStep';
import { useCamera } from './useCamera';

interface StepPageProps extends SwipeHandlers {
  instructions: Instructions;
  stepIndex: number;
  onViewChange?: () => void;
}

export function StepPage({
  instructions,
  stepIndex,
  onViewChange,
  ...swipeHandlers
}: StepPageProps): ReactElement {
  const { steps, geometry } = instructions;
  const { id: stepId, text, imageUri } = steps[stepIndex - 1];
  const parts = useMemo(() => listUsedParts(instructions, stepId), [instructions, stepId]);
  const [camera, setCamera] = useCamera(stepIndex);

  function changeCamera(nextCamera: Camera): void {
    setCamera(nextCamera);
    onViewChange?.();
  }

  const cameraProps = { camera, onCameraChange: changeCamera };

  return (
    <SwipeArea isEnabled={!isZoomed(camera.zoom)} style={styles.page} {...swipeHandlers}>
      {geometry ? (
        <PictureCard>
          {(size) => (
            <DiagramPicture
              geometry={geometry}
              stepIndex={stepIndex}
              size={size}
              {...cameraProps}
            />
          )}
        </PictureCard>
      ) : null}
      {imageUri ? (
        <PictureCard>
          {(size) => <PhotoPicture imageUri={imageUri} size={size} {...cameraProps} />}
        </PictureCard>
      ) : null}
      {geometry || imageUri ? (
        <StepDetails key={stepId} text={text} parts={parts} />
      ) : (
        <TextStep key={stepId} stepIndex={stepIndex} text={text} parts={parts} />
      )}
    </SwipeArea>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
});
