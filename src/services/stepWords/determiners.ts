import type { Piece } from './pieces';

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

/** Whether `piece` is ahead of `other` in one of `directions`, and behind it in none. */
function isFurther(piece: Piece, other: Piece, directions: readonly Direction[]): boolean {
  const differences = directions.map(
    (direction) => DIRECTION_SCORES[direction](piece) - DIRECTION_SCORES[direction](other),
  );
  return Math.max(...differences) > 0 && Math.min(...differences) >= 0;
}

/** The words before a name that single out `anchor` among `candidates`, such as "the leftmost". */
export function findDeterminer(anchor: Piece, candidates: readonly Piece[]): string | undefined {
  if (!candidates.includes(anchor)) {
    return undefined;
  }
  // A recent piece is the likeliest counterexample, so starting from the end exits early.
  const latestFirst = [...candidates].reverse();
  return Object.keys(DETERMINERS).find((determiner) =>
    latestFirst.every(
      (other) => other === anchor || isFurther(anchor, other, DETERMINERS[determiner]),
    ),
  );
}
