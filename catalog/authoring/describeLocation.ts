import { getExtent } from './footprint';
import type { Axis, Piece, Side } from './types';

/** A center nearer than this share of the group's half size to its middle is on neither side. */
const MIDDLE_SHARE = 1 / 3;

const SIDE_ORDER: readonly Side[] = ['back', 'front', 'left', 'right'];

/** Keyed by the sides that a step's pieces are on, in `SIDE_ORDER`. */
const PHRASES: Readonly<Record<string, string>> = {
  '': 'in the middle',
  back: 'at the back',
  front: 'at the front',
  left: 'on the left',
  right: 'on the right',
  'back front': 'at the back and the front',
  'back left': 'at the back and on the left',
  'back right': 'at the back and on the right',
  'front left': 'on the left and at the front',
  'front right': 'on the right and at the front',
  'left right': 'on both sides',
  'back front left': 'around the left half',
  'back front right': 'around the right half',
  'back left right': 'at the back and on both sides',
  'front left right': 'on both sides and at the front',
  'back front left right': 'all the way around',
};

function measureRange(pieces: readonly Piece[], axis: Axis): { center: number; radius: number } {
  const extents = pieces.map(getExtent);
  const sizeKey = axis === 'x' ? 'sizeX' : 'sizeZ';
  const minimum = Math.min(...extents.map((extent) => extent[axis]));
  const maximum = Math.max(...extents.map((extent) => extent[axis] + extent[sizeKey]));
  return { center: (minimum + maximum) / 2, radius: (maximum - minimum) / 2 };
}

/** From -1 at the group's left or back edge to 1 at its right or front edge. */
function measureOffset(pieces: readonly Piece[], group: readonly Piece[], axis: Axis): number {
  const { center, radius } = measureRange(group, axis);
  return (measureRange(pieces, axis).center - center) / radius;
}

function findSide(pieces: readonly Piece[], group: readonly Piece[]): Side | undefined {
  const offsetX = measureOffset(pieces, group, 'x');
  const offsetZ = measureOffset(pieces, group, 'z');
  if (Math.max(Math.abs(offsetX), Math.abs(offsetZ)) < MIDDLE_SHARE) {
    return undefined;
  }
  if (Math.abs(offsetX) > Math.abs(offsetZ)) {
    return offsetX < 0 ? 'left' : 'right';
  }
  return offsetZ < 0 ? 'back' : 'front';
}

/** Says where `pieces` are within `group`, as a phrase that can end a sentence. */
export function describeLocation(pieces: readonly Piece[], group: readonly Piece[]): string {
  const sides = new Set(pieces.map((piece) => findSide([piece], group)));
  return PHRASES[SIDE_ORDER.filter((side) => sides.has(side)).join(' ')];
}
