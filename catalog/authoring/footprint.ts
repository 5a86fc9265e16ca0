import type { Cell } from '@/types/partLibrary';

import { getPartSpec } from '../data/partSpecs';
import type { Axis, Piece, Side, Size } from './types';

export interface Footprint {
  sizeX: number;
  sizeZ: number;
}

/** A box on the grid: x and z in studs, y in plates. */
export interface Extent extends Footprint {
  x: number;
  y: number;
  z: number;
  heightPlates: number;
}

export function listIndexes(count: number): number[] {
  return Array.from({ length: count }, (_, index) => index);
}

export function parseSize(size: Size): Footprint {
  const [sizeX, sizeZ] = size.split('x').map(Number);
  if (![sizeX, sizeZ].every((length) => Number.isInteger(length) && length > 0)) {
    throw new Error(`size "${size}" must be two positive integers.`);
  }
  return { sizeX, sizeZ };
}

/** The axis that points out of `side`. */
export function getSideAxis(side: Side): Axis {
  return side === 'left' || side === 'right' ? 'x' : 'z';
}

export function rotateFootprint({ sizeX, sizeZ }: Footprint, turnCount: number): Footprint {
  return turnCount % 2 === 0 ? { sizeX, sizeZ } : { sizeX: sizeZ, sizeZ: sizeX };
}

export function listCells({ sizeX, sizeZ }: Footprint, originX = 0, originZ = 0): Cell[] {
  return listIndexes(sizeZ).flatMap((z) =>
    listIndexes(sizeX).map((x): Cell => [originX + x, originZ + z]),
  );
}

export function getExtent({ code, x, y, z, quarterTurnCount }: Piece): Extent {
  const spec = getPartSpec(code);
  return { x, y, z, heightPlates: spec.heightPlates, ...rotateFootprint(spec, quarterTurnCount) };
}

/** Maps a cell of the unrotated part to the model's grid. */
export function locateCell(piece: Piece, [x, z]: Cell): Cell {
  const { sizeX, sizeZ } = getPartSpec(piece.code);
  const [offsetX, offsetZ] = [
    [x, z],
    [z, sizeX - 1 - x],
    [sizeX - 1 - x, sizeZ - 1 - z],
    [sizeZ - 1 - z, x],
  ][piece.quarterTurnCount];
  return [piece.x + offsetX, piece.z + offsetZ];
}
