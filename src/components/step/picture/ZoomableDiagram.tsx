import { memo, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { StepDiagram } from '@/components/diagram/StepDiagram';
import { useWorkshop } from '@/hooks/useWorkshop';
import { getSettings } from '@/services/lookups';
import { describeStep } from '@/services/stepWords/describeStep';
import type { DiagramLayout } from '@/services/viewport/camera';
import type { StepView } from '@/services/viewport/framing';
import { isZoomed, zoomViewBox, type Zoom } from '@/services/viewport/zoom';

import { ZoomView } from './ZoomView';

interface ZoomableDiagramProps extends StepView {
  layout: DiagramLayout;
  zoom: Zoom;
  onZoomChange: (zoom: Zoom) => void;
}

interface DiagramRegionProps extends Omit<ZoomableDiagramProps, 'onZoomChange'> {
  animatesNewPieces?: boolean;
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
    <View accessible role="img" aria-label={`Diagram. ${words}`} style={styles.viewport}>
      <ZoomView
        zoom={zoom}
        limits={layout.zoomLimits}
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

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
});
