import { createBrick, repeatGroup, splitSteps, createStep, translateSteps } from '..';

function createRow(pieceCount) {
  return repeatGroup(createBrick('1x1', 'red', [0, 0, 0]), pieceCount, [0, 0, 1]);
}

function listStepSizes(steps) {
  return steps.map(({ pieces }) => pieces.length);
}

describe('translateSteps', () => {
  it('moves the pieces of a step by the offset', () => {
    const steps = [createStep('One.', createBrick('1x1', 'red', [0, 0, 0]))];
    const expected = [createStep('One.', createBrick('1x1', 'red', [1, 3, 2]))];
    expect(translateSteps(steps, [1, 3, 2])).toEqual(expected);
  });
});

describe('splitSteps', () => {
  it('makes one even step for each sentence', () => {
    expect(listStepSizes(splitSteps(['One.', 'Two.', 'Three.'], createRow(10)))).toEqual([4, 3, 3]);
  });

  it('orders pieces from the bottom up, then from back to front', () => {
    const [back, front] = createRow(2);
    const top = createBrick('1x1', 'red', [0, 3, 0]);
    expect(splitSteps(['One.'], top, front, back)[0].pieces).toEqual([back, front, top]);
  });
});
