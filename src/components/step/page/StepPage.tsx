import { memo, type ReactElement } from 'react';

import type { StepContent } from '@/services/stepViewer/stepContent';
import { isZoomed } from '@/services/viewport/zoom';
import type { ModelGeometry } from '@/types/geometry';

import { useCamera } from '../picture/useCamera';
import { DiagramStep } from './DiagramStep';
import { PhotoStep } from './PhotoStep';
import { SwipeArea, type SwipeHandlers } from './SwipeArea';
import { TextStep } from './TextStep';

interface StepPageProps extends SwipeHandlers {
  step: StepContent;
  geometry?: ModelGeometry;
  onActivity?: () => void;
}

export const StepPage = memo(function StepPage({
  step,
  geometry,
  onActivity,
  ...swipeHandlers
}: StepPageProps): ReactElement {
  const cameraProps = useCamera(step.index, onActivity);

  function renderStep(): ReactElement {
    if (geometry) {
      return <DiagramStep step={step} geometry={geometry} {...cameraProps} />;
    }
    if (step.imageUri) {
      return <PhotoStep step={step} imageUri={step.imageUri} {...cameraProps} />;
    }
    return <TextStep step={step} />;
  }

  return (
    <SwipeArea isEnabled={!isZoomed(cameraProps.camera.zoom)} {...swipeHandlers}>
      {renderStep()}
    </SwipeArea>
  );
});
