import type { Point } from '@/services/diagram/space';
import { memoizeByReference } from '@/utils/collections';

import { isClosed, type Contour, type Ellipse } from '../projection/contour';
import { listEdges } from '../shapes/mesh';
import {
  COLLINEARITY_TOLERANCE,
  convertToLdu,
  createPolygon,
  subtractPolygons,
  type Polygon,
} from './polygons';

type Edge = readonly [start: Point, end: Point];

/** The same for both directions of an edge. */
function getEdgeKey([start, end]: Edge): string {
  return `${start.x + end.x} ${start.y + end.y} ${Math.abs(end.x - start.x)}`;
}

/** The ellipse of each polygon edge that stands for a segment of an arc, by `getEdgeKey`. */
function indexArcs(contours: readonly Contour[]): Map<string, Ellipse> {
  const ellipsesByEdge = new Map<string, Ellipse>();
  for (const contour of contours) {
    // Equal faces share their ellipses, and an arc must not continue onto a circle that it touches.
    const copyEllipse = memoizeByReference((ellipse: Ellipse) => ({ ...ellipse }));
    listEdges(createPolygon(contour)).forEach((edge, index) => {
      const { ellipse } = contour[index];
      if (ellipse) {
        ellipsesByEdge.set(getEdgeKey(edge), copyEllipse(ellipse));
      }
    });
  }
  return ellipsesByEdge;
}

/** A seam is the closing edge of an open contour, which is not stroked. */
function listSeams(contours: readonly Contour[]): Edge[] {
  return contours
    .filter((contour) => !isClosed(contour))
    .map(createPolygon)
    .map((polygon) => [polygon[polygon.length - 1], polygon[0]]);
}

function isOnLine({ x, y }: Point, [start, end]: Edge): boolean {
  const crossProduct = (end.x - start.x) * (y - start.y) - (end.y - start.y) * (x - start.x);
  const distance = Math.abs(crossProduct) / Math.hypot(end.x - start.x, end.y - start.y);
  return distance < COLLINEARITY_TOLERANCE;
}

/** The runs of edges between seams. They close along one line, so they still fill `polygon`. */
function splitAtSeams(polygon: Polygon, seams: readonly Edge[]): Edge[][] {
  const runs: Edge[][] = [[]];
  for (const edge of listEdges(polygon)) {
    if (seams.some((seam) => edge.every((point) => isOnLine(point, seam)))) {
      runs.push([]);
    } else {
      runs[runs.length - 1].push(edge);
    }
  }
  if (runs.length === 1) {
    return runs;
  }
  const wrappingRun = [...runs[runs.length - 1], ...runs[0]];
  return [wrappingRun, ...runs.slice(1, -1)].filter((run) => run.length > 0);
}

/** What is left of `subject` outside `subtrahend`, with the arcs of both and the seams of `subject`. */
export function subtractContours(
  subject: readonly Contour[],
  subtrahend: readonly Contour[],
): Contour[] {
  const polygons = subtractPolygons(subject.map(createPolygon), subtrahend.map(createPolygon));
  if (polygons.length === 0) {
    return [];
  }
  const seams = listSeams(subject);
  const ellipsesByEdge = indexArcs([...subtrahend, ...subject]);
  return polygons
    .flatMap((polygon) => splitAtSeams(polygon, seams))
    .map((edges) => [
      ...edges.map((edge) => {
        const { x, y } = convertToLdu(edge[0]);
        return { x, y, ellipse: ellipsesByEdge.get(getEdgeKey(edge)) };
      }),
      convertToLdu(edges[edges.length - 1][1]),
    ]);
}
