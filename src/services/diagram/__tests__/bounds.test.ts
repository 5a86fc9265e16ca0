import { createAssembly, createPiece } from '@test/diagram/compilePieces';

import { getModelBounds, getStepBounds } from '../bounds';

const assembly = createAssembly([createPiece('3070', [0, 0, 0]), createPiece('3070', [4, 0, 0])]);

describe('bounds', () => {
  it('encloses the finished model', () => {
    expect(getModelBounds(assembly, 0)).toEqual({ x: -14, y: -7, width: 84, height: 49 });
  });

  it('encloses the model up to a step', () => {
    expect(getModelBounds(assembly, 0, 1)).toEqual({ x: -14, y: -7, width: 28, height: 21 });
  });

  it('encloses only the pieces that a step adds', () => {
    expect(getStepBounds(assembly, 0, 2)).toEqual({ x: 42, y: 21, width: 28, height: 21 });
  });

  it.each([
    ['front right', 0, [1, 1]],
    ['back right', 1, [-1, 1]],
    ['back left', 2, [-1, -1]],
    ['front left', 3, [1, -1]],
  ])('projects the +x direction as seen from the %s', (_, viewIndex, expectedSigns) => {
    const [start, end] = [1, 2].map((stepIndex) => getStepBounds(assembly, viewIndex, stepIndex));

    expect([Math.sign(end.x - start.x), Math.sign(end.y - start.y)]).toEqual(expectedSigns);
  });
});
