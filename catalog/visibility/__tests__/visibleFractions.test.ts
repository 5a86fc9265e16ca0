import { createAssembly, createPiece, GLASS } from '@test/diagram/compilePieces';
import { INTERLOCKED_GROUPS } from '@test/diagram/randomPieces';

import { measureVisibleFractions } from '../visibleFractions';

const FRONT_RIGHT = 0;
const BACK_LEFT = 2;
const wall = createPiece('3008', [0, 0, 1]);
const tileBehindWall = createPiece('3070', [2, 0, 0]);

describe('measureVisibleFractions', () => {
  it('gives 0 for a piece behind an earlier wall', () => {
    expect(measureVisibleFractions(createAssembly([wall, tileBehindWall]), FRONT_RIGHT)).toEqual([
      1, 0,
    ]);
  });

  it('gives 1 for that piece from the opposite corner', () => {
    expect(measureVisibleFractions(createAssembly([wall, tileBehindWall]), BACK_LEFT)).toEqual([
      1, 1,
    ]);
  });

  it('ignores the pieces of later steps', () => {
    expect(measureVisibleFractions(createAssembly([tileBehindWall, wall]), FRONT_RIGHT)).toEqual([
      1, 1,
    ]);
  });

  it('counts a later piece of the same step', () => {
    const assembly = createAssembly([tileBehindWall, { ...wall, stepIndex: 1 }]);

    expect(measureVisibleFractions(assembly, FRONT_RIGHT)).toEqual([0, 1]);
  });

  it('sees through a transparent piece', () => {
    const assembly = createAssembly([{ ...wall, colorHex: GLASS }, tileBehindWall]);

    expect(measureVisibleFractions(assembly, FRONT_RIGHT)).toEqual([1, 1]);
  });

  it('does not count the part of a wheel that its tire covers', () => {
    const pieces = INTERLOCKED_GROUPS['a wide wheel on a holder'].map((piece) => ({
      ...piece,
      stepIndex: 1,
    }));

    const [, wheelFraction] = measureVisibleFractions(createAssembly(pieces), FRONT_RIGHT);

    expect(wheelFraction).toBeCloseTo(1);
  });
});
