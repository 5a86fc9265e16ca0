import { formatStuds } from './measurements';
import {
  getCenter,
  type HorizontalAxis,
  type Interval,
  measureGap,
  type Piece,
  SIDE_NAMES,
} from './pieces';

const HORIZONTAL_AXES: readonly HorizontalAxis[] = ['z', 'x'];

/** `inset` is how far the piece's edge lies inside the anchor's; it is negative for an overhang. */
function findNearestEdge(
  piece: Interval,
  anchor: Interval,
): { end: keyof Interval; inset: number } {
  const minInset = piece.min - anchor.min;
  const maxInset = anchor.max - piece.max;
  // On a tie the overhang wins, because it can be felt and counted.
  const comparison = Math.abs(minInset) - Math.abs(maxInset) || minInset - maxInset;
  return comparison <= 0 ? { end: 'min', inset: minInset } : { end: 'max', inset: maxInset };
}

function describeAxisOffset(piece: Piece, anchor: Piece, axis: HorizontalAxis): string {
  const gap = measureGap(piece[axis], anchor[axis]);
  if (gap >= 0) {
    const side = SIDE_NAMES[axis][piece[axis].min < anchor[axis].min ? 'min' : 'max'];
    return gap === 0
      ? `Start it just past that piece's ${side} edge.`
      : `Leave a gap of ${formatStuds(gap)} past that piece's ${side} edge.`;
  }
  const { end, inset } = findNearestEdge(piece[axis], anchor[axis]);
  const side = SIDE_NAMES[axis][end];
  if (inset === 0) {
    return `Line up their ${side} edges.`;
  }
  return inset > 0
    ? `Leave ${formatStuds(inset)} between it and that piece's ${side} edge.`
    : `Let it stick out ${formatStuds(-inset)} past that piece's ${side} edge.`;
}

/** Sentences that fix the footprint of `piece`, in which "that piece" is `anchor`. */
export function describeOffsets(piece: Piece, anchor: Piece): string {
  const flushSides = HORIZONTAL_AXES.flatMap((axis) => {
    const { end, inset } = findNearestEdge(piece[axis], anchor[axis]);
    return inset === 0 ? SIDE_NAMES[axis][end] : [];
  });
  const isFlush = flushSides.length === HORIZONTAL_AXES.length;
  if (HORIZONTAL_AXES.every((axis) => getCenter(piece[axis]) === getCenter(anchor[axis]))) {
    return isFlush ? 'Line up all their edges.' : 'Center it on that piece.';
  }
  if (isFlush) {
    return `Line up their ${flushSides.join(' and ')} edges.`;
  }
  return HORIZONTAL_AXES.map((axis) => describeAxisOffset(piece, anchor, axis)).join(' ');
}
