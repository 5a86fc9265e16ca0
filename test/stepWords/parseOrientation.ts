import { matchGrammar, SIDES } from './vocabulary';

function hasStudAt({ topStudCells }, zSide, xSide) {
  return topStudCells.some(
    ([x, z]) => x === Number(xSide === 'right') && z === Number(zSide === 'front'),
  );
}

function isAlongX(direction) {
  return matchGrammar(direction, [
    [/left (?:to|and) right/, () => true],
    [/front to back|back and front/, () => false],
  ]);
}

/** Whether a turned part fits an orientation clause. */
export function matchesOrientation(shape, clause) {
  const isFacingAlongX = shape.forward[0] !== 0;
  return matchGrammar(clause, [
    [/running (.+)/, (direction) => isAlongX(direction) === shape.sizeX > shape.sizeZ],
    [
      /with its (?:ridge running|pins at the) (.+)/,
      (direction) => isAlongX(direction) !== isFacingAlongX,
    ],
    [/with its holes? running (.+)/, (direction) => isAlongX(direction) === isFacingAlongX],
    [/with its stud at the (\w+) (\w+)/, (zSide, xSide) => hasStudAt(shape, zSide, xSide)],
    [/with its notch at the (\w+) (\w+)/, (zSide, xSide) => !hasStudAt(shape, zSide, xSide)],
    [
      /(?:sloping down|with its overhang|with its side stud) toward the (\w+)/,
      (sideName) => String(shape.forward) === String(SIDES[sideName].vector),
    ],
  ]);
}
