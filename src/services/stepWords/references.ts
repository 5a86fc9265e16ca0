import { isDirectlyAbove } from './connections';
import { findDeterminer } from './determiners';
import { formatHeight, formatStuds, ORDINALS } from './measurements';
import { type HorizontalAxis, measureGap, type Piece, SIDE_NAMES } from './pieces';

/** Indexed by step distance. A builder remembers where the pieces of no earlier step went. */
const RECENT_STEP_NAMES = ['this step', 'the previous step'];

function findOutermostReference(anchor: Piece, candidates: readonly Piece[]): string | undefined {
  const determiner = findDeterminer(anchor, candidates);
  return determiner && `${determiner} ${anchor.name}`;
}

function findSupportReference(
  anchor: Piece,
  candidates: readonly Piece[],
  previousPiece: Piece,
): string | undefined {
  const supports = candidates.filter((piece) => isDirectlyAbove(previousPiece, piece));
  const reference = findOutermostReference(anchor, supports);
  return reference && `${reference} right under the piece you just added`;
}

function findRecentReference(
  anchor: Piece,
  candidates: readonly Piece[],
  stepIndex: number,
): string | undefined {
  const stepName = RECENT_STEP_NAMES.at(stepIndex - anchor.stepIndex);
  const stepPieces = candidates.filter((piece) => piece.stepIndex === anchor.stepIndex);
  const reference = stepName && findOutermostReference(anchor, stepPieces);
  return reference && `${reference} from ${stepName}`;
}

function findOrdinalReference(
  anchor: Piece,
  candidates: readonly Piece[],
  axis: HorizontalAxis,
): string | undefined {
  const isCountable =
    candidates.length <= ORDINALS.length &&
    candidates.every((piece) => piece === anchor || measureGap(piece[axis], anchor[axis]) >= 0);
  if (!isCountable) {
    return undefined;
  }
  const index = candidates.filter((piece) => piece[axis].min < anchor[axis].min).length;
  return `the ${ORDINALS[index]} ${anchor.name} from the ${SIDE_NAMES[axis].min}`;
}

/** A noun phrase that identifies `anchor` without measuring, if there is one. */
export function findShortReference(
  anchor: Piece,
  builtPieces: readonly Piece[],
  stepIndex: number,
): string | undefined {
  const previousPiece = builtPieces[builtPieces.length - 1];
  if (anchor === previousPiece) {
    return `the ${anchor.name} you just added`;
  }
  // Color can't be felt, so it never serves to tell pieces apart.
  const candidates = builtPieces.filter((piece) => piece.part === anchor.part);
  return (
    findOutermostReference(anchor, candidates) ??
    findSupportReference(anchor, candidates, previousPiece) ??
    findRecentReference(anchor, candidates, stepIndex) ??
    findOrdinalReference(anchor, candidates, 'x') ??
    findOrdinalReference(anchor, candidates, 'z')
  );
}

function describeInset(studCount: number): string {
  return studCount === 0 ? 'at' : `${formatStuds(studCount)} in from`;
}

function describeExclusion(builtPieces: readonly Piece[]): string {
  const kinds = ['wheel', 'pin', 'axle'].filter((kind) =>
    builtPieces.some((piece) => piece.part.kind === kind),
  );
  return kinds.length > 0 ? `, not counting ${kinds.map((kind) => `${kind}s`).join(' or ')}` : '';
}

function describeMeasuredReference(anchor: Piece, builtPieces: readonly Piece[]): string {
  const gridPieces = builtPieces.filter((piece) => !piece.isSideMounted);
  const [x, y, z] = (['x', 'y', 'z'] as const).map(
    (axis) => anchor[axis].min - Math.min(...gridPieces.map((piece) => piece[axis].min)),
  );
  const height = y === 0 ? 'at' : `${formatHeight(y)} up from`;
  const location = [
    `${describeInset(x)} the model's leftmost edge`,
    `${describeInset(z)} its rearmost edge`,
    `and ${height} its bottom`,
  ].join(', ');
  return `the ${anchor.name} that starts ${location}${describeExclusion(builtPieces)}`;
}

/** A noun phrase that fits `anchor` and no other piece of `builtPieces`. */
export function describeReference(
  anchor: Piece,
  builtPieces: readonly Piece[],
  stepIndex: number,
): string {
  return (
    findShortReference(anchor, builtPieces, stepIndex) ??
    describeMeasuredReference(anchor, builtPieces)
  );
}
