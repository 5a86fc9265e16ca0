import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { StepDiagram } from '@/components/diagram/StepDiagram';
import { useWorkshop } from '@/hooks/useWorkshop';
import { getSettings } from '@/services/lookups';
import type { DiagramLayout } from '@/services/viewport/camera';
import type { StepView } from '@/services/viewport/framing';
import { isZoomed, zoomViewBox, type Zoom } from '@/services/viewport/zoom';

import { ZoomView } from './ZoomView';

interface DiagramRegionProps extends StepView {
  layout: DiagramLayout;
  zoom: Zoom;
  animatesNewPieces?: boolean;
}

interface ZoomableDiagramProps extends Omit<DiagramRegionProps, 'animatesNewPieces'> {
  descriptions: readonly string[];
  onZoomChange: (zoom: Zoom) => void;
}

/** Its accessible name is the step in words, so a screen reader needs no switch to get them. */
export function ZoomableDiagram({
  descriptions,
  zoom,
  onZoomChange,
  ...regionProps
}: ZoomableDiagramProps): ReactElement {
  const label = `Diagram. ${descriptions.join(' ')}`;
  return (
    <View accessible role="img" aria-label={label} style={StyleSheet.absoluteFill}>
      <ZoomView
        zoom={zoom}
        limits={regionProps.layout.zoomLimits}
        onZoomChange={onZoomChange}
        renderRegion={(drawnZoom) => (
          <DiagramRegion {...regionProps} zoom={drawnZoom} animatesNewPieces />
        )}
        renderOverview={(overviewZoom) => <DiagramRegion {...regionProps} zoom={overviewZoom} />}
      />
    </View>
  );
}

const DiagramRegion = memo(function DiagramRegion({
  layout: { viewBox, zoomLimits },
  zoom,
  animatesNewPieces = false,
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
      animatesNewPieces={animatesNewPieces}
      isZoomed={isZoomed(zoom)}
    />
  );
});
