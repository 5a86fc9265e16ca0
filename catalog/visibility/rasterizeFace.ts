import { enclosePoints } from '@/services/diagram/rectangle';
import {
  getDotProduct,
  projectVector,
  TOWARD_VIEWER,
  unprojectPoint,
  type Point,
} from '@/services/diagram/space';
import { groupBy, memoizeByReference } from '@/utils/collections';

import type { FaceTemplate } from '../projection/faceTemplate';
import type { PositionedFace } from '../projection/partFaces';
import { calculateNormal, listEdges, type Facet } from '../shapes/mesh';

/** Consecutive pixels of one row. A pixel is one projected LDU wide, and is sampled at its center. */
export interface Run {
  row: number;
  startColumn: number;
  /** Exclusive. */
  endColumn: number;
}

/** The viewer looks down, so of two points on one line of sight the higher one is nearer. */
interface FacetRun extends Run {
  startHeight: number;
  heightPerColumn: number;
}

/** A face's pixels, relative to `column`, `row` and `height`. */
export interface FaceRaster {
  runsByRow: ReadonlyMap<number, readonly FacetRun[]>;
  column: number;
  row: number;
  height: number;
}

/** Returns the function that gives the height at which a line of sight meets the facet's plane. */
function createHeightFunction(facet: Facet): (point: Point) => number {
  const normal = calculateNormal(facet);
  const planeOffset = getDotProduct(normal, facet.flat()[0]);
  const heightPerOffset = TOWARD_VIEWER.y / getDotProduct(normal, TOWARD_VIEWER);
  return (point) => (planeOffset - getDotProduct(normal, unprojectPoint(point))) * heightPerOffset;
}

function findCrossings(edges: readonly [Point, Point][], y: number): number[] {
  return edges
    .filter(([start, end]) => start.y <= y !== end.y <= y)
    .map(([start, end]) => start.x + ((y - start.y) * (end.x - start.x)) / (end.y - start.y))
    .sort((first, second) => first - second);
}

/** `sample` is the center of pixel (0, 0), in the facet's projected coordinates. */
function rasterizeFacet(facet: Facet, sample: Point): FacetRun[] {
  const loops = facet.map((loop) => loop.map(projectVector));
  const edges = loops.flatMap(listEdges);
  const bounds = enclosePoints(loops.flat());
  const getHeight = createHeightFunction(facet);
  const heightPerColumn = getHeight({ x: 1, y: 0 }) - getHeight({ x: 0, y: 0 });
  const runs: FacetRun[] = [];
  for (let row = Math.floor(bounds.y); row <= bounds.y + bounds.height + 1; row += 1) {
    const y = row + sample.y;
    const columns = findCrossings(edges, y).map((x) => Math.ceil(x - sample.x));
    for (let index = 0; index < columns.length; index += 2) {
      const startColumn = columns[index];
      const startHeight = getHeight({ x: startColumn + sample.x, y });
      runs.push({ row, startColumn, endColumn: columns[index + 1], startHeight, heightPerColumn });
    }
  }
  return runs.filter((run) => countPixels(run) > 0);
}

function rasterizeTemplate(template: FaceTemplate, sample: Point): FaceRaster['runsByRow'] {
  const runs = template.frontFacets.flatMap((facet) => rasterizeFacet(facet, sample));
  return groupBy(runs, ({ row }) => row);
}

// Pieces on the stud grid lie on whole pixels, so most templates are rasterized only once.
const getRunCache = memoizeByReference<FaceTemplate, Map<string, FaceRaster['runsByRow']>>(
  () => new Map(),
);

export function rasterizeFace({ template, position }: PositionedFace): FaceRaster {
  const { x, y } = projectVector(position);
  const column = Math.floor(x);
  const row = Math.floor(y);
  const sample = { x: column + 0.5 - x, y: row + 0.5 - y };
  const cache = getRunCache(template);
  const key = `${sample.x} ${sample.y}`;
  const runsByRow = cache.get(key) ?? rasterizeTemplate(template, sample);
  cache.set(key, runsByRow);
  return { runsByRow, column, row, height: position.y };
}

export function countPixels({ startColumn, endColumn }: Run): number {
  return endColumn - startColumn;
}
