import { sumBy } from '@/utils/collections';

import type { Color } from '../data/colorSpecs';
import type { Piece } from './types';

/** The cells of a course and the studs under them, by cell key. */
export interface CourseGrid {
  colorsByCell: ReadonlyMap<number, Color>;
  supportsByCell: ReadonlyMap<number, Piece>;
}

// Penalties are in cells of area, so that they can be weighed against a piece's size.
export const PIECE_PENALTY = 4;
const SINGLE_CELL_PENALTY = 1;
const ALIGNED_SEAM_PENALTY = 5;
const ISOLATED_CELL_PENALTY = 100;
const UNSUPPORTED_PENALTY = 1000;

export const KEY_STRIDE = 4096;
const NEIGHBOR_KEY_OFFSETS = [1, -1, KEY_STRIDE, -KEY_STRIDE];

export function getCellKey(x: number, z: number): number {
  return z * KEY_STRIDE + x;
}

function listNeighborKeys(key: number): number[] {
  return NEIGHBOR_KEY_OFFSETS.map((offset) => key + offset);
}

/** Counts the edges of a piece, inside the course, that lie directly over a seam. */
function countAlignedSeams(cellKeys: readonly number[], grid: CourseGrid): number {
  const { colorsByCell, supportsByCell } = grid;
  const ownKeys = new Set(cellKeys);
  return sumBy(
    cellKeys.filter((key) => supportsByCell.has(key)),
    (key) =>
      listNeighborKeys(key).filter(
        (neighborKey) =>
          !ownKeys.has(neighborKey) &&
          colorsByCell.has(neighborKey) &&
          supportsByCell.has(neighborKey) &&
          supportsByCell.get(neighborKey) !== supportsByCell.get(key),
      ).length,
  );
}

export function calculatePenalty(cellKeys: readonly number[], grid: CourseGrid): number {
  const { supportsByCell } = grid;
  const isSupported = supportsByCell.size === 0 || cellKeys.some((key) => supportsByCell.has(key));
  return (
    countAlignedSeams(cellKeys, grid) * ALIGNED_SEAM_PENALTY +
    (isSupported ? 0 : UNSUPPORTED_PENALTY) +
    (cellKeys.length === 1 ? SINGLE_CELL_PENALTY : 0)
  );
}

/** Whether a straight run of empty cells of one color leads from `startKey` to a stud. */
function canReachStud(
  startKey: number,
  blockedKeys: readonly number[],
  emptyCells: ReadonlyMap<number, Color>,
  { supportsByCell }: CourseGrid,
): boolean {
  const color = emptyCells.get(startKey);
  const isFree = (key: number): boolean =>
    emptyCells.get(key) === color && !blockedKeys.includes(key);
  return NEIGHBOR_KEY_OFFSETS.some((offset) => {
    let key = startKey;
    while (isFree(key) && !supportsByCell.has(key)) {
      key += offset;
    }
    return isFree(key);
  });
}

/** Penalizes a piece for each neighboring cell that it leaves with no straight run to a stud. */
export function calculateIsolationPenalty(
  cellKeys: readonly number[],
  emptyCells: ReadonlyMap<number, Color>,
  grid: CourseGrid,
): number {
  const isolatedKeys = cellKeys
    .flatMap(listNeighborKeys)
    .filter((key) => emptyCells.has(key) && !cellKeys.includes(key))
    .filter((key) => canReachStud(key, [], emptyCells, grid))
    .filter((key) => !canReachStud(key, cellKeys, emptyCells, grid));
  return isolatedKeys.length * ISOLATED_CELL_PENALTY;
}
