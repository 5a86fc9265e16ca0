import { useMemo, useState, type ReactElement } from 'react';

import { DEFAULT_CAMERA, getDiagramLayout, turnView } from '@/services/viewport/camera';
import { toggleZoom, type Zoom } from '@/services/viewport/zoom';
import type { ModelGeometry } from '@/types/geometry';

import { DiagramToolbar, TOOLBAR_HEIGHT_POINTS } from './DiagramToolbar';
import type { PictureProps } from './PictureCard';
import { StepWords } from './StepWords';
import { ViewBadge } from './ViewBadge';
import { ZoomableDiagram } from './ZoomableDiagram';

interface DiagramPictureProps extends PictureProps {
  geometry: ModelGeometry;
  stepIndex: number;
}

/** A bundled step as a diagram or, until that is switched off again, in words. */
export function DiagramPicture({
  geometry,
  stepIndex,
  size,
  camera,
  onCameraChange,
}: DiagramPictureProps): ReactElement {
  const [showsWords, setShowsWords] = useState(false);
  const { quarterTurnCount, showsWholeModel, zoom } = camera;
  const viewIndex = turnView(geometry.stepViewIndexes[stepIndex - 1], quarterTurnCount);
  const layout = useMemo(() => {
    const viewport = { width: size.width, height: size.height - TOOLBAR_HEIGHT_POINTS };
    return getDiagramLayout({ geometry, stepIndex, viewIndex, showsWholeModel, viewport });
  }, [geometry, stepIndex, viewIndex, showsWholeModel, size]);
  const view = { geometry, stepIndex, viewIndex };

  function changeZoom(nextZoom: Zoom): void {
    onCameraChange({ ...camera, zoom: nextZoom });
  }

  function toggleWords(): void {
    setShowsWords(!showsWords);
    onCameraChange(DEFAULT_CAMERA);
  }

  return (
    <>
      {showsWords ? (
        <StepWords key={stepIndex} geometry={geometry} stepIndex={stepIndex} />
      ) : (
        <>
          <ZoomableDiagram {...view} layout={layout} zoom={zoom} onZoomChange={changeZoom} />
          <ViewBadge {...view} showsWholeModel={showsWholeModel} />
        </>
      )}
      <DiagramToolbar
        camera={camera}
        showsWords={showsWords}
        onCameraChange={onCameraChange}
        onToggleZoom={() => changeZoom(toggleZoom(zoom, layout.zoomTarget, layout.zoomLimits))}
        onToggleWords={toggleWords}
      />
    </>
  );
}
