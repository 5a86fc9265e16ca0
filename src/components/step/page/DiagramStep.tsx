import { useMemo, useState, type ReactElement } from 'react';
import useLatestCallback from 'use-latest-callback';

import { useLayoutSize } from '@/hooks/useLayoutSize';
import { useScreenLayout } from '@/hooks/useScreenLayout';
import type { StepContent } from '@/services/stepViewer/stepContent';
import { DEFAULT_CAMERA, getDiagramLayout, turnView } from '@/services/viewport/camera';
import { isZoomed, toggleZoom } from '@/services/viewport/zoom';
import type { ModelGeometry } from '@/types/geometry';

import { StepDetails } from '../details/StepDetails';
import { StepWords } from '../details/StepWords';
import { DiagramToolbar } from '../picture/DiagramToolbar';
import { FrontBadge } from '../picture/FrontBadge';
import { PictureCard } from '../picture/PictureCard';
import type { CameraProps } from '../picture/useCamera';
import { ViewBadge } from '../picture/ViewBadge';
import { ZoomableDiagram } from '../picture/ZoomableDiagram';

interface DiagramStepProps extends CameraProps {
  step: StepContent;
  geometry: ModelGeometry;
}

/** A bundled step as a diagram or, until that is switched off again, in words. */
export function DiagramStep({
  step,
  geometry,
  camera,
  onCameraChange,
}: DiagramStepProps): ReactElement {
  const { hasLargeText } = useScreenLayout();
  const { size: viewport, onLayout } = useLayoutSize();
  const [showsWords, setShowsWords] = useState(false);
  const showsOnlyWords = showsWords && hasLargeText;
  const { quarterTurnCount, showsWholeModel, zoom } = camera;
  const stepIndex = step.index;
  const viewIndex = turnView(geometry.stepViewIndexes[stepIndex - 1], quarterTurnCount);
  const view = { geometry, stepIndex, viewIndex };
  const layout = useMemo(
    () =>
      viewport && getDiagramLayout({ geometry, stepIndex, viewIndex, showsWholeModel, viewport }),
    [geometry, stepIndex, viewIndex, showsWholeModel, viewport],
  );

  const toggleDiagramZoom = useLatestCallback(() => {
    if (layout) {
      onCameraChange({ zoom: toggleZoom(zoom, layout.zoomTarget, layout.zoomLimits) });
    }
  });

  const toggleWords = useLatestCallback(() => {
    setShowsWords(!showsWords);
    onCameraChange(DEFAULT_CAMERA);
  });

  return (
    <>
      <PictureCard
        onViewportLayout={onLayout}
        toolbar={
          <DiagramToolbar
            camera={camera}
            showsWords={showsWords}
            onCameraChange={onCameraChange}
            onToggleZoom={toggleDiagramZoom}
            onToggleWords={toggleWords}
          />
        }
      >
        {showsWords ? (
          <StepWords step={step} geometry={geometry} isTextOnly={showsOnlyWords} />
        ) : null}
        {!showsWords && layout ? (
          <>
            <ZoomableDiagram
              {...view}
              descriptions={step.descriptions}
              layout={layout}
              zoom={zoom}
              onZoomChange={(nextZoom) => onCameraChange({ zoom: nextZoom })}
            />
            <ViewBadge {...view} layout={layout} showsWholeModel={showsWholeModel} />
            {isZoomed(zoom) ? null : <FrontBadge viewIndex={viewIndex} layout={layout} />}
          </>
        ) : null}
      </PictureCard>
      {showsOnlyWords ? null : <StepDetails step={step} />}
    </>
  );
}
