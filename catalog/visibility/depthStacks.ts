import { mergeBounds } from '@/services/diagram/rectangle';

import { getFaceBounds } from '../projection/partFaces';
import { rasterizeFace, type FaceRaster, type Run } from './rasterizeFace';
import type { SceneFace } from './sceneFaces';

/** A run of pixels whose lines of sight cross the same faces in the same order. */
export interface DepthStack extends Run {
  /** Indexes into the scene's faces, nearest first. */
  sceneIndexes: readonly number[];
}

/** The fragments of one row, sorted per column. Column `n` starts at index `n * capacity`. */
interface RowBuffer {
  firstColumn: number;
  capacity: number;
  counts: Int32Array;
  heights: Float64Array;
  sceneIndexes: Int32Array;
}

const MAX_FRAGMENTS_PER_PIXEL = 255;

function createRowBuffer(faces: readonly SceneFace[]): RowBuffer {
  const bounds = mergeBounds(faces.map(getFaceBounds));
  const columnCount = Math.ceil(bounds.width) + 2;
  return {
    firstColumn: Math.floor(bounds.x),
    capacity: MAX_FRAGMENTS_PER_PIXEL,
    counts: new Int32Array(columnCount),
    heights: new Float64Array(columnCount * MAX_FRAGMENTS_PER_PIXEL),
    sceneIndexes: new Int32Array(columnCount * MAX_FRAGMENTS_PER_PIXEL),
  };
}

/** Keeps the column sorted lowest first: models are built upward, so few fragments are shifted. */
function insertFragment(
  buffer: RowBuffer,
  column: number,
  height: number,
  sceneIndex: number,
): void {
  const { counts, heights, sceneIndexes, capacity } = buffer;
  const columnIndex = column - buffer.firstColumn;
  if (counts[columnIndex] === capacity) {
    throw new RangeError(`More than ${capacity} faces lie on a line of sight in column ${column}.`);
  }
  const start = columnIndex * capacity;
  let index = start + counts[columnIndex];
  while (index > start && heights[index - 1] > height) {
    heights[index] = heights[index - 1];
    sceneIndexes[index] = sceneIndexes[index - 1];
    index -= 1;
  }
  heights[index] = height;
  sceneIndexes[index] = sceneIndex;
  counts[columnIndex] += 1;
}

function insertFaceRow(
  buffer: RowBuffer,
  raster: FaceRaster,
  row: number,
  sceneIndex: number,
): void {
  for (const run of raster.runsByRow.get(row - raster.row) ?? []) {
    let height = raster.height + run.startHeight;
    for (let column = run.startColumn; column < run.endColumn; column += 1) {
      insertFragment(buffer, raster.column + column, height, sceneIndex);
      height += run.heightPerColumn;
    }
  }
}

function matchesPreviousColumn(
  { counts, sceneIndexes, capacity }: RowBuffer,
  columnIndex: number,
): boolean {
  if (columnIndex === 0 || counts[columnIndex] !== counts[columnIndex - 1]) {
    return false;
  }
  const start = columnIndex * capacity;
  for (let index = start; index < start + counts[columnIndex]; index += 1) {
    if (sceneIndexes[index] !== sceneIndexes[index - capacity]) {
      return false;
    }
  }
  return true;
}

function readColumn({ counts, sceneIndexes, capacity }: RowBuffer, columnIndex: number): number[] {
  const count = counts[columnIndex];
  const nearestFirst = new Array<number>(count);
  for (let depth = 0; depth < count; depth += 1) {
    nearestFirst[depth] = sceneIndexes[columnIndex * capacity + count - 1 - depth];
  }
  return nearestFirst;
}

function readStacks(buffer: RowBuffer, row: number): DepthStack[] {
  const stacks: DepthStack[] = [];
  buffer.counts.forEach((count, columnIndex) => {
    if (count === 0) {
      return;
    }
    if (matchesPreviousColumn(buffer, columnIndex)) {
      stacks[stacks.length - 1].endColumn += 1;
    } else {
      const startColumn = buffer.firstColumn + columnIndex;
      stacks.push({
        row,
        startColumn,
        endColumn: startColumn + 1,
        sceneIndexes: readColumn(buffer, columnIndex),
      });
    }
  });
  return stacks;
}

/** Rasterizes the scene with every fragment kept, so that one pass serves all steps. */
export function buildDepthStacks(faces: readonly SceneFace[]): DepthStack[] {
  const rasters = faces.map(rasterizeFace);
  const sceneIndexesByRow = new Map<number, number[]>();
  rasters.forEach((raster, sceneIndex) => {
    for (const rowOffset of raster.runsByRow.keys()) {
      const sceneIndexes = sceneIndexesByRow.get(raster.row + rowOffset) ?? [];
      sceneIndexes.push(sceneIndex);
      sceneIndexesByRow.set(raster.row + rowOffset, sceneIndexes);
    }
  });
  const buffer = createRowBuffer(faces);
  return [...sceneIndexesByRow].flatMap(([row, sceneIndexes]) => {
    buffer.counts.fill(0);
    for (const sceneIndex of sceneIndexes) {
      insertFaceRow(buffer, rasters[sceneIndex], row, sceneIndex);
    }
    return readStacks(buffer, row);
  });
}
