import { LIBRARY_COLORS } from '@/services/partLibrary';

import {
  getEdge,
  matchGrammar,
  ORDINALS,
  parsePlateCount,
  parseStudCount,
  SIDES,
} from './vocabulary';

const COLOR_PREFIX = new RegExp(`^(${LIBRARY_COLORS.map(({ name }) => name).join('|')}) `);

const SUPERLATIVE_SIDES = {
  highest: 'top',
  lowest: 'bottom',
  leftmost: 'left',
  rightmost: 'right',
  rearmost: 'back',
  frontmost: 'front',
};

/** Keeps the pieces whose edges lie at `insets` from the outermost edges of `pieces`. */
function filterByInsets(pieces, insets) {
  return Object.entries(insets).reduce((matches, [sideName, inset]) => {
    const getReach = (piece) => SIDES[sideName].sign * getEdge(piece, sideName);
    const maxReach = Math.max(...pieces.map(getReach));
    return matches.filter((piece) => maxReach - getReach(piece) === inset);
  }, pieces);
}

function parseInset(text) {
  return matchGrammar(text, [
    [/at/, () => 0],
    [/(.+) in from/, parseStudCount],
    [/(.+) up from/, parsePlateCount],
  ]);
}

function filterUnderLastPiece(pieces) {
  const upper = pieces.at(-1);
  return pieces.filter(
    (lower) =>
      getEdge(lower, 'top') === upper.y &&
      ['x', 'z'].every(
        (axis) =>
          lower[axis] < upper[axis] + upper.size[axis] &&
          upper[axis] < lower[axis] + lower.size[axis],
      ),
  );
}

function filterByOrdinal(pieces, ordinal, sideName) {
  const edges = pieces
    .map((piece) => getEdge(piece, sideName))
    .sort((first, second) => first - second);
  return pieces.filter((piece) => getEdge(piece, sideName) === edges[ORDINALS.indexOf(ordinal)]);
}

function findMatches(text, pieces, stepIndex) {
  const findAmong = (phrase, candidates) => findMatches(phrase, candidates, stepIndex);
  const filterByStep = (index) => pieces.filter((piece) => piece.stepIndex === index);
  return matchGrammar(text, [
    [
      /(.+) right under the piece you just added/,
      (phrase) => findAmong(phrase, filterUnderLastPiece(pieces)),
    ],
    [
      /(\w+) (.+) from the (left|back)/,
      (ordinal, phrase, sideName) => filterByOrdinal(findAmong(phrase, pieces), ordinal, sideName),
    ],
    [/(.+) you just added/, (phrase) => findAmong(phrase, pieces.slice(-1))],
    [/(.+) from this step/, (phrase) => findAmong(phrase, filterByStep(stepIndex))],
    [/(.+) from the previous step/, (phrase) => findAmong(phrase, filterByStep(stepIndex - 1))],
    [
      /(.+), not counting (.+)/,
      (phrase, kinds) =>
        findAmong(
          phrase,
          pieces.filter(({ part }) => !kinds.includes(part.kind === 'tire' ? 'wheel' : part.kind)),
        ),
    ],
    [
      /(.+) that starts (.+) the model's leftmost edge, (.+) its rearmost edge, and (.+) its bottom/,
      (phrase, left, back, bottom) =>
        findAmong(
          phrase,
          filterByInsets(pieces, {
            left: parseInset(left),
            back: parseInset(back),
            bottom: parseInset(bottom),
          }),
        ),
    ],
    [
      /(back|front) (left|right) (.+)/,
      (zSide, xSide, phrase) =>
        filterByInsets(findAmong(phrase, pieces), { [zSide]: 0, [xSide]: 0 }),
    ],
    [
      /([a-z]+st) (.+)/,
      (word, phrase) => filterByInsets(findAmong(phrase, pieces), { [SUPERLATIVE_SIDES[word]]: 0 }),
    ],
    [/.+/, () => pieces.filter((piece) => text.replace(COLOR_PREFIX, '') === piece.part.name)],
  ]);
}

/** Throws unless exactly one of `pieces` fits `text` by touch, which ignores color. */
export function parseReference(text, pieces, stepIndex) {
  const matches = findMatches(text, pieces, stepIndex);
  if (matches.length !== 1) {
    throw new Error(`"${text}" fits ${matches.length} pieces in step ${stepIndex}.`);
  }
  return matches[0];
}
