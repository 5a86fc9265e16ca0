import { compilePieces, createPiece } from '@test/diagram/compilePieces';
import { INTERLOCKED_GROUPS } from '@test/diagram/randomPieces';

import { buildMovingGroups } from '../pieceMotion';

function listStartOffsets(pieces) {
  const [base, ...newPieces] = pieces;
  const geometry = compilePieces([base, ...newPieces.map((piece) => ({ ...piece, stepIndex: 2 }))]);
  return buildMovingGroups(geometry, 0, 2).map(({ startOffset }) => startOffset);
}

describe('buildMovingGroups', () => {
  it('lowers all bricks of a step together', () => {
    const pieces = [0, 1, 2].map((x) => createPiece('3005', [x, 0, 0]));

    expect(listStartOffsets(pieces)).toEqual([{ x: 0, y: -35 }]);
  });

  it('moves each wheel with its tire from its own side of the holder', () => {
    expect(listStartOffsets(INTERLOCKED_GROUPS['small wheels on a holder'])).toEqual([
      { x: -28, y: -14 },
      { x: 28, y: 14 },
    ]);
  });

  it('moves a pin along its hole from the side where it sticks out', () => {
    const [holedBrick, , frontPin] = INTERLOCKED_GROUPS['pins in a holed brick'];

    expect(listStartOffsets([holedBrick, frontPin])).toEqual([{ x: -28, y: 14 }]);
  });

  it('draws the faces of a moving piece that earlier pieces will hide', () => {
    const geometry = compilePieces([
      createPiece('3008', [0, 0, 1]),
      createPiece('3070', [2, 0, 0]),
    ]);

    expect(buildMovingGroups(geometry, 0, 2)[0].paths).toHaveLength(3);
  });
});
