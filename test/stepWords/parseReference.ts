import { LIBRARY_COLORS } from '@/services/partLibrary';

import { isSideMounted } from './shapes';
import { getEdge, matchGrammar, parsePlateCount, parseStudCount, SIDES } from './vocabulary';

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
    [/at the (?:model's far )?(\w+)/, (sideName) => [sideName, 0]],
    [/(.+) in from the model's far (\w+)/, (studs, sideName) => [sideName, parseStudCount(studs)]],
    [/(.+) above the bottom/, (height) => ['bottom', parsePlateCount(height)]],
  ]);
}

function findMatches(text, pieces, stepIndex) {
  const findAmong = (phrase, candidates) => findMatches(phrase, candidates, stepIndex);
  const filterByStep = (index) => pieces.filter((piece) => piece.stepIndex === index);
  return matchGrammar(text, [
    [/(.+) you just added/, (phrase) => findAmong(phrase, pieces.slice(-1))],
    [/(.+) from this step/, (phrase) => findAmong(phrase, filterByStep(stepIndex))],
    [/(.+) from the previous step/, (phrase) => findAmong(phrase, filterByStep(stepIndex - 1))],
    [
      /(.+), not counting wheels, pins or axles/,
      (phrase) =>
        findAmong(
          phrase,
          pieces.filter(({ shape }) => !isSideMounted(shape)),
        ),
    ],
    [
      /(.+) that starts (.+), (.+), and (.+)/,
      (phrase, ...insets) =>
        findAmong(phrase, filterByInsets(pieces, Object.fromEntries(insets.map(parseInset)))),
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
