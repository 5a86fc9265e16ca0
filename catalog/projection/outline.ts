import { groupBy } from '@/utils/collections';

import { listEdges, type Facet, type Vertex } from '../shapes/mesh';

/** Maps the start of each directed edge to its end. */
type EdgeMap = Map<Vertex, Vertex>;

/** An edge that two facets share occurs once in each direction, and is not on the boundary. */
function findBoundaryEdges(facets: readonly Facet[]): EdgeMap {
  const edges = facets.flat().flatMap(listEdges);
  const edgesByStart = groupBy(edges, ([start]) => start);
  return new Map(
    edges.filter(([start, end]) => !edgesByStart.get(end)?.some(([, next]) => next === start)),
  );
}

function joinEdges(edges: EdgeMap): Vertex[][] {
  const remaining = new Map(edges);
  const ends = new Set(edges.values());
  const openStarts = [...edges.keys()].filter((start) => !ends.has(start));
  const polylines: Vertex[][] = [];
  for (const start of [...openStarts, ...edges.keys()]) {
    const polyline = [start];
    for (let next = remaining.get(start); next; next = remaining.get(next)) {
      remaining.delete(polyline[polyline.length - 1]);
      polyline.push(next);
    }
    if (polyline.length > 1) {
      polylines.push(polyline);
    }
  }
  return polylines;
}

/**
 * The part of the outline of `surfaceFacets` that borders `facets`, a subset of them. A closed
 * polyline ends on its first vertex.
 */
export function traceOutline(
  facets: readonly Facet[],
  surfaceFacets: readonly Facet[],
): Vertex[][] {
  // Most surfaces are one facet, whose loops are already its outline.
  if (surfaceFacets.length === 1) {
    return surfaceFacets[0].filter((loop) => loop.length > 0).map((loop) => loop.concat(loop[0]));
  }
  const outline = findBoundaryEdges(surfaceFacets);
  const edges = facets.flat().flatMap(listEdges);
  return joinEdges(new Map(edges.filter(([start, end]) => outline.get(start) === end)));
}
