import { useMemo, useState, type ReactElement } from 'react';

import type { Bounds, Size } from '@/services/diagram/rectangle';
import { DEFAULT_CAMERA, getDiagramLayout, turnView } from '@/services/viewport/camera';
import { toggleZoom, type Zoom } from '@/services/viewport/zoom';
import { spacing } from '@/theme/theme';
import type { ModelGeometry } from '@/types/geometry';

import { DiagramButtons, WordsButton } from './DiagramButtons';
import type { PictureProps } from './PictureCard';
import { PictureToolbar, TOOLBAR_INSET_POINTS } from './PictureToolbar';
import { StepWords } from './StepWords';
import { BADGE_INSET_POINTS, ViewBadge } from './ViewBadge';
import { ZoomableDiagram } from './ZoomableDiagram';

interface DiagramPictureProps extends PictureProps {
  geometry: ModelGeometry;
  stepIndex: number;
}

function getUncoveredArea({ width, height }: Size): Bounds {
  return {
    x: spacing.lg,
    y: BADGE_INSET_POINTS,
    width: width - 2 * spacing.lg,
    height: height - BADGE_INSET_POINTS - TOOLBAR_INSET_POINTS - spacing.xs,
  };
}

/** A bundled step as a diagram or, until that is switched off again, in words. */
export function DiagramPicture({
  geometry,
  stepIndex,
  viewport,
  camera,
  onCameraChange,
}: DiagramPictureProps): ReactElement {
  const [showsWords, setShowsWords] = useState(false);
  const { quarterTurnCount, showsWholeModel, zoom } = camera;
  const viewIndex = turnView(geometry.stepViewIndexes[stepIndex - 1], quarterTurnCount);
  const layout = useMemo(() => {
    const area = getUncoveredArea(viewport);
    return getDiagramLayout({ geometry, stepIndex, viewIndex, showsWholeModel, viewport, area });
  }, [geometry, stepIndex, viewIndex, showsWholeModel, viewport]);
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
      <PictureToolbar leading={<WordsButton isExpanded={showsWords} onPress={toggleWords} />}>
        {showsWords ? null : (
          <DiagramButtons
            camera={camera}
            onCameraChange={onCameraChange}
            onToggleZoom={() =>
              changeZoom(toggleZoom(zoom, layout.newPiecesCenter, layout.zoomLimits))
            }
          />
        )}
      </PictureToolbar>
    </>
  );
}
