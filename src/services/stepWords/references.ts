import { formatHeight, formatStuds } from './measurements';
import { type HorizontalAxis, type Piece, SIDE_NAMES } from './pieces';

/** The piece with the greatest score is the furthest in that direction. */
const DIRECTION_SCORES = {
  up: (piece: Piece) => piece.y.max,
  down: (piece: Piece) => -piece.y.min,
  left: (piece: Piece) => -piece.x.min,
  right: (piece: Piece) => piece.x.max,
  back: (piece: Piece) => -piece.z.min,
  front: (piece: Piece) => piece.z.max,
};

type Direction = keyof typeof DIRECTION_SCORES;

/** In order of preference. A determiner fits a piece that alone is furthest in its directions. */
const DETERMINERS: Record<string, readonly Direction[]> = {
  the: [],
  'the highest': ['up'],
  'the leftmost': ['left'],
  'the rightmost': ['right'],
  'the rearmost': ['back'],
  'the frontmost': ['front'],
  'the lowest': ['down'],
  'the back left': ['back', 'left'],
  'the back right': ['back', 'right'],
  'the front left': ['front', 'left'],
  'the front right': ['front', 'right'],
};

function filterFurthestPieces(
  pieces: readonly Piece[],
  directions: readonly Direction[],
): readonly Piece[] {
  return directions.reduce((remainingPieces, direction) => {
    const getScore = DIRECTION_SCORES[direction];
    const maxScore = Math.max(...pieces.map(getScore));
    return remainingPieces.filter((piece) => getScore(piece) === maxScore);
  }, pieces);
}

function findDeterminer(anchor: Piece, candidates: readonly Piece[]): string | undefined {
  return Object.keys(DETERMINERS).find((determiner) => {
    const matches = filterFurthestPieces(candidates, DETERMINERS[determiner]);
    return matches.length === 1 && matches[0] === anchor;
  });
}

/** A noun phrase that identifies `anchor` without measuring, if there is one. */
export function findShortReference(
  anchor: Piece,
  builtPieces: readonly Piece[],
  stepIndex: number,
): string | undefined {
  if (anchor === builtPieces.at(-1)) {
    return `the ${anchor.name} you just added`;
  }
  // Color can't be felt, so it never serves to tell pieces apart.
  const samePartPieces = builtPieces.filter((piece) => piece.part === anchor.part);
  const determiner = findDeterminer(anchor, samePartPieces);
  if (determiner) {
    return `${determiner} ${anchor.name}`;
  }
  // A builder remembers where the pieces of these two steps went, and those of no earlier step.
  const stepName = ['this step', 'the previous step'].at(stepIndex - anchor.stepIndex);
  const stepPieces = samePartPieces.filter((piece) => piece.stepIndex === anchor.stepIndex);
  const stepDeterminer = findDeterminer(anchor, stepPieces);
  return stepName && stepDeterminer
    ? `${stepDeterminer} ${anchor.name} from ${stepName}`
    : undefined;
}

function measureFromModelSide(
  anchor: Piece,
  pieces: readonly Piece[],
  axis: HorizontalAxis | 'y',
): number {
  return anchor[axis].min - Math.min(...pieces.map((piece) => piece[axis].min));
}

function describeMeasuredReference(anchor: Piece, builtPieces: readonly Piece[]): string {
  const gridPieces = builtPieces.filter((piece) => !piece.isSideMounted);
  const [fromLeft, fromBack] = (['x', 'z'] as const).map((axis) => {
    const studCount = measureFromModelSide(anchor, gridPieces, axis);
    const side = `the model's far ${SIDE_NAMES[axis].min}`;
    return studCount === 0 ? `at ${side}` : `${formatStuds(studCount)} in from ${side}`;
  });
  const plateCount = measureFromModelSide(anchor, gridPieces, 'y');
  const height =
    plateCount === 0 ? 'at the bottom' : `${formatHeight(plateCount)} above the bottom`;
  const exclusion =
    gridPieces.length < builtPieces.length ? ', not counting wheels, pins or axles' : '';
  return `the ${anchor.name} that starts ${fromLeft}, ${fromBack}, and ${height}${exclusion}`;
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
