import { getModelBounds } from '@/services/diagram/bounds';
import { getViewBoxScale } from '@/services/diagram/rectangle';
import { createAssembly, createPiece } from '@test/diagram/compilePieces';
import { createTownPieces } from '@test/diagram/townPieces';

import { getStepFrame } from '../framing';

const AREA = { width: 326, height: 270 };
const STUD_WIDTH_LDU = 12;

function createGeometry(pieces, stages = []) {
  const assembly = createAssembly(pieces);
  const stepViewIndexes = new Array(assembly.placements.at(-1).stepIndex).fill(0);
  return { ...assembly, stages, stepViewIndexes };
}

function getFrame(geometry, stepIndex) {
  return getStepFrame({ geometry, stepIndex, viewIndex: 0, area: AREA });
}

function listFrames(geometry) {
  return geometry.stepViewIndexes.map((_, index) => getFrame(geometry, index + 1));
}

describe('a small model', () => {
  const towerPieces = [0, 3, 6].map((y) => createPiece('3001', [0, y, 0]));

  it('is framed whole for every step of a stage', () => {
    const tower = createGeometry(towerPieces);

    expect(listFrames(tower)).toEqual(new Array(3).fill(getModelBounds(tower, 0)));
  });

  it('leaves no room for the pieces of a later stage', () => {
    const tower = createGeometry(towerPieces, [
      { name: 'Base', firstStepIndex: 1, lastStepIndex: 2 },
      { name: 'Top', firstStepIndex: 3, lastStepIndex: 3 },
    ]);

    expect(getFrame(tower, 1)).toEqual(getModelBounds(tower, 0, 2));
  });
});

describe('a model of 1,200 pieces', () => {
  const town = createGeometry(createTownPieces());

  it('draws studs at least 10 points wide in 95% of the steps', () => {
    const frames = listFrames(town);
    const countableFrames = frames.filter(
      (frame) => STUD_WIDTH_LDU * getViewBoxScale(frame, AREA) >= 10,
    );

    expect(countableFrames.length / frames.length).toBeGreaterThan(0.95);
  });

  it('keeps a frame for 8 steps or more on average', () => {
    const frames = listFrames(town).map((frame) => JSON.stringify(frame));
    const changeCount = frames.filter((frame, index) => frame !== frames[index - 1]).length;

    expect(frames.length / changeCount).toBeGreaterThanOrEqual(8);
  });

  it('gives a step the same frame whether it is opened directly or reached in order', () => {
    const directFrame = getFrame(createGeometry(createTownPieces()), 150);

    expect(listFrames(town)[149]).toEqual(directFrame);
  });
});

it('does not crop a model whose studs are countable when it is shown whole', () => {
  const stages = [
    { name: 'Base', firstStepIndex: 1, lastStepIndex: 2 },
    { name: 'Top', firstStepIndex: 3, lastStepIndex: 3 },
  ];
  const positions = [
    [0, 0, 0],
    [20, 0, 0],
    [0, 3, 0],
  ];
  const geometry = createGeometry(
    positions.map((position) => createPiece('3001', position)),
    stages,
  );

  expect(getFrame(geometry, 3)).toEqual(getModelBounds(geometry, 0));
});

it('does not let a widely spread step shrink the step after it', () => {
  const geometry = createGeometry([
    createPiece('3001', [0, 0, 0], { stepIndex: 1 }),
    createPiece('3001', [60, 0, 0], { stepIndex: 1 }),
    createPiece('3001', [0, 3, 0], { stepIndex: 2 }),
  ]);

  expect(STUD_WIDTH_LDU * getViewBoxScale(getFrame(geometry, 2), AREA)).toBeGreaterThan(14);
});
