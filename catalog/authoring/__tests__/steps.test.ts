import { brick, fillHipRoof, fillRing, repeatGroup, splitSteps, step, translateSteps } from '..';

function createRow(pieceCount) {
  return repeatGroup(brick('1x1', 'red', [0, 0, 0]), pieceCount, [0, 0, 1]);
}

function listStepSizes(steps) {
  return steps.map(({ pieces }) => pieces.length);
}

function formatText({ verb, ordinal, location }) {
  return `${verb} the ${ordinal} course ${location}.`;
}

describe('translateSteps', () => {
  it('moves the pieces of a step by the offset', () => {
    const steps = [step('One.', brick('1x1', 'red', [0, 0, 0]))];
    const expected = [step('One.', brick('1x1', 'red', [1, 3, 2]))];
    expect(translateSteps(steps, [1, 3, 2])).toEqual(expected);
  });
});

describe('splitSteps', () => {
  it('makes one even step for each sentence', () => {
    expect(listStepSizes(splitSteps(['One.', 'Two.', 'Three.'], createRow(10)))).toEqual([4, 3, 3]);
  });

  it('orders pieces from the bottom up, then from back to front', () => {
    const [back, front] = createRow(2);
    const top = brick('1x1', 'red', [0, 3, 0]);
    expect(splitSteps(['One.'], top, front, back)[0].pieces).toEqual([back, front, top]);
  });

  it('splits a level into even steps of at most 6 pieces', () => {
    expect(listStepSizes(splitSteps(formatText, createRow(13)))).toEqual([5, 4, 4]);
  });

  it('splits further to keep 4 kinds a step', () => {
    const colors = ['red', 'blue', 'green', 'white', 'black', 'tan'];
    const row = colors.map((color, z) => brick('1x1', color, [0, 0, z]));
    expect(listStepSizes(splitSteps(formatText, row))).toEqual([3, 3]);
  });

  it('splits the four corner slopes of a roof peak', () => {
    expect(listStepSizes(splitSteps(formatText, fillHipRoof('4x4', 'red', [0, 0, 0])))).toEqual([
      2, 2,
    ]);
  });

  it('says which course each step is on, and where', () => {
    const ring = fillRing('brick', '12x12', 'red', [0, 0, 0], { courseCount: 2 });
    expect(splitSteps(formatText, ring).map(({ text }) => text)).toEqual([
      'Start the first course at the back and on both sides.',
      'Finish the first course on both sides and at the front.',
      'Start the second course at the back and on both sides.',
      'Finish the second course on both sides and at the front.',
    ]);
  });
});
