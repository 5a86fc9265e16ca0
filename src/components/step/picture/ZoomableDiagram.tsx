import { memo, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { StepDiagram } from '@/components/diagram/StepDiagram';
import { useWorkshop } from '@/hooks/useWorkshop';
import { getSettings } from '@/services/lookups';
import { describeStep } from '@/services/stepWords/describeStep';
import type { DiagramLayout } from '@/services/viewport/camera';
import type { StepView } from '@/services/viewport/framing';
import { zoomViewBox, type Zoom } from '@/services/viewport/zoom';

import { ZoomView } from './ZoomView';

interface DiagramRegionProps extends StepView {
  layout: DiagramLayout;
  zoom: Zoom;
}

interface ZoomableDiagramProps extends DiagramRegionProps {
  onZoomChange: (zoom: Zoom) => void;
}

/** Its accessible name is the step in words, so a screen reader needs no switch to get them. */
export function ZoomableDiagram({
  zoom,
  onZoomChange,
  ...regionProps
}: ZoomableDiagramProps): ReactElement {
  const { geometry, stepIndex, layout } = regionProps;
  const words = useMemo(() => describeStep(geometry, stepIndex).join(' '), [geometry, stepIndex]);
  return (
    <View accessible role="img" aria-label={`Diagram. ${words}`} style={StyleSheet.absoluteFill}>
      <ZoomView
        zoom={zoom}
        limits={layout.zoomLimits}
        onZoomChange={onZoomChange}
        renderRegion={(drawnZoom) => <DiagramRegion {...regionProps} zoom={drawnZoom} />}
      />
    </View>
  );
}

const DiagramRegion = memo(function DiagramRegion({
  layout: { viewBox, zoomLimits },
  zoom,
  ...view
}: DiagramRegionProps): ReactElement {
  const fadesEarlierPieces = useWorkshop((data) => getSettings(data).fadesEarlierPieces);
  const { viewport } = zoomLimits;
  return (
    <StepDiagram
      {...view}
      {...viewport}
      viewBox={zoomViewBox(viewBox, zoom, viewport)}
      fadesEarlierPieces={fadesEarlierPieces}
      animatesNewPieces
    />
  );
});
