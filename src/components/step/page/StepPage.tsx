import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useScreenLayout, type ScreenLayout } from '@/hooks/useScreenLayout';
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

/** Depends on the window and never on the step, so the picture keeps its size. */
function getDetailsHeight({ height, isTablet, isShort, hasLargeText }: ScreenLayout): number {
  if (hasLargeText) {
    return height * 0.3;
  }
  if (isShort) {
    return height * 0.26;
  }
  return isTablet ? 196 : 208;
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
  const screenLayout = useScreenLayout();

  function changeCamera(nextCamera: Camera): void {
    setCamera(nextCamera);
    onViewChange?.();
  }

  const cameraProps = { camera, onCameraChange: changeCamera };

  return (
    <SwipeArea isEnabled={!isZoomed(camera.zoom)} style={styles.page} {...swipeHandlers}>
      {geometry ? (
        <PictureCard>
          {(viewport) => (
            <DiagramPicture
              geometry={geometry}
              stepIndex={stepIndex}
              viewport={viewport}
              {...cameraProps}
            />
          )}
        </PictureCard>
      ) : null}
      {imageUri ? (
        <PictureCard>
          {(viewport) => <PhotoPicture imageUri={imageUri} viewport={viewport} {...cameraProps} />}
        </PictureCard>
      ) : null}
      {geometry || imageUri ? (
        <View style={{ height: getDetailsHeight(screenLayout) }}>
          <StepDetails key={stepId} text={text} parts={parts} />
        </View>
      ) : (
        <TextStep key={stepId} stepIndex={stepIndex} text={text} parts={parts} />
      )}
    </SwipeArea>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
});
