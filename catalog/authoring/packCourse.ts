import type { Cell } from '@/types/partLibrary';
import { sumBy } from '@/utils/collections';

import type { Color } from '../data/colorSpecs';
import { getPartSpec } from '../data/partSpecs';
import { type Footprint, getExtent, listCells, locateCell, rotateFootprint } from './footprint';
import {
  calculateIsolationPenalty,
  calculatePenalty,
  type CourseGrid,
  getCellKey,
  KEY_STRIDE,
  PIECE_PENALTY,
} from './packingPenalties';
import { FAMILIES } from './partFamilies';
import { createPiece } from './parts';
import { selectMinimum } from './selectMinimum';
import type { Piece } from './types';

export type FillFamily = 'brick' | 'plate' | 'tile';

export interface CourseCell {
  x: number;
  z: number;
  color: Color;
}

interface Course {
  family: FillFamily;
  y: number;
  cells: readonly CourseCell[];
  maxLength: number;
  /** The pieces that the course is pressed onto. */
  supports: readonly Piece[];
}

interface Shape extends Footprint {
  code: string;
  turnCount: number;
  offsets: readonly Cell[];
  knownColors: readonly Color[];
}

interface PackingContext extends CourseGrid {
  y: number;
  shapes: readonly Shape[];
}

interface Candidate {
  piece: Piece;
  cellKeys: readonly number[];
  penalty: number;
}

/** Row by row and column by column, from each corner: the weights of x and z in the sort key. */
const SCAN_ORDERS = [1, -1].flatMap((signX) =>
  [1, -1].flatMap((signZ) => [
    [signX, signZ * KEY_STRIDE],
    [signX * KEY_STRIDE, signZ],
  ]),
);

function listShapes({ family, maxLength }: Course): Shape[] {
  return FAMILIES[family]
    .filter((spec) => spec.sizeX <= maxLength)
    .flatMap((spec) =>
      (spec.sizeX === spec.sizeZ ? [0] : [0, 1]).map((turnCount) => {
        const footprint = rotateFootprint(spec, turnCount);
        return { ...spec, ...footprint, turnCount, offsets: listCells(footprint) };
      }),
    );
}

function indexSupportStuds({ supports, y }: Course): Map<number, Piece> {
  return new Map(
    supports
      .filter((piece) => piece.y + getExtent(piece).heightPlates === y)
      .flatMap((piece) =>
        getPartSpec(piece.code).topStudCells.map(
          (cell) => [getCellKey(...locateCell(piece, cell)), piece] as const,
        ),
      ),
  );
}

/** Every piece that covers the cell, and otherwise only empty cells of its color. */
function listCandidates(
  { x, z, color }: CourseCell,
  emptyCells: ReadonlyMap<number, Color>,
  context: PackingContext,
): Candidate[] {
  const candidates: Candidate[] = [];
  const shapes = context.shapes.filter((shape) => shape.knownColors.includes(color));
  for (const { code, turnCount, offsets } of shapes) {
    for (const [offsetX, offsetZ] of offsets) {
      const left = x - offsetX;
      const back = z - offsetZ;
      const cellKeys = offsets.map((offset) => getCellKey(left + offset[0], back + offset[1]));
      if (cellKeys.every((key) => emptyCells.get(key) === color)) {
        const piece = createPiece(code, color, [left, context.y, back], turnCount);
        candidates.push({ piece, cellKeys, penalty: calculatePenalty(cellKeys, context) });
      }
    }
  }
  return candidates;
}

function packGreedily(cells: readonly CourseCell[], context: PackingContext): Candidate[] {
  const emptyCells = new Map(context.colorsByCell);
  const packing: Candidate[] = [];
  for (const cell of cells) {
    if (emptyCells.has(getCellKey(cell.x, cell.z))) {
      // A 1 × 1 part exists in every family and color, so there is always a candidate.
      const best = selectMinimum(
        listCandidates(cell, emptyCells, context),
        ({ cellKeys, penalty }) =>
          penalty + calculateIsolationPenalty(cellKeys, emptyCells, context) - cellKeys.length,
      );
      best.cellKeys.forEach((key) => emptyCells.delete(key));
      packing.push(best);
    }
  }
  return packing;
}

/** Covers the cells with few pieces, each on a stud and across the seams below where possible. */
export function packCourse(course: Course): Piece[] {
  const context: PackingContext = {
    y: course.y,
    shapes: listShapes(course),
    colorsByCell: new Map(course.cells.map(({ x, z, color }) => [getCellKey(x, z), color])),
    supportsByCell: indexSupportStuds(course),
  };
  const isOnStud = ({ x, z }: CourseCell): boolean => context.supportsByCell.has(getCellKey(x, z));
  const packings = SCAN_ORDERS.map(([weightX, weightZ]) => {
    const cells = [...course.cells].sort(
      (first, second) => (first.x - second.x) * weightX + (first.z - second.z) * weightZ,
    );
    // Overhanging cells go first, while the studs that they must reach are still free.
    return packGreedily([...cells.filter((cell) => !isOnStud(cell)), ...cells], context);
  });
  const bestPacking = selectMinimum(packings, (packing) =>
    sumBy(packing, ({ penalty }) => PIECE_PENALTY + penalty),
  );
  return bestPacking.map(({ piece }) => piece);
}
