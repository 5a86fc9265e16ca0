import { getLastStepIndex } from '@/services/diagram/pieces';
import { VIEW_INDEXES } from '@/types/geometry';
import {
  measureOutlineAccuracy,
  measureStepAccuracy,
  MIN_ACCURACY,
} from '@test/diagram/compareImages';
import { compilePieces } from '@test/diagram/compilePieces';
import { createRandomPieces, INTERLOCKED_GROUPS } from '@test/diagram/randomPieces';

const MIN_OUTLINE_ACCURACY = 0.999;

describe.each([1, 2, 3])('a random assembly of every part, seed %i', (seed) => {
  let geometry;
  beforeAll(() => {
    geometry = compilePieces(createRandomPieces(seed));
  });

  it.each(VIEW_INDEXES)('draws no outline across a surface, in view %i', (viewIndex) => {
    expect(measureOutlineAccuracy(geometry, viewIndex)).toBeGreaterThanOrEqual(
      MIN_OUTLINE_ACCURACY,
    );
  });

  it.each(VIEW_INDEXES)('matches the z-buffer when finished, in view %i', (viewIndex) => {
    expect(
      measureStepAccuracy(geometry, viewIndex, getLastStepIndex(geometry)),
    ).toBeGreaterThanOrEqual(MIN_ACCURACY);
  });

  it.each(VIEW_INDEXES)(
    'matches the z-buffer behind glass in a middle step, in view %i',
    (viewIndex) => {
      const accuracy = measureStepAccuracy(geometry, viewIndex, 5 * seed + viewIndex, {
        omitsGlass: true,
      });

      expect(accuracy).toBeGreaterThanOrEqual(MIN_ACCURACY);
    },
  );
});

describe('interlocked pieces', () => {
  it.each(Object.entries(INTERLOCKED_GROUPS))('draws %s correctly in every view', (_, pieces) => {
    const geometry = compilePieces(pieces);

    const accuracies = VIEW_INDEXES.map((viewIndex) =>
      measureStepAccuracy(geometry, viewIndex, pieces.length),
    );

    expect(Math.min(...accuracies)).toBeGreaterThanOrEqual(MIN_ACCURACY);
  });

  it.each(Object.entries(INTERLOCKED_GROUPS))('draws no stray outline on %s', (_, pieces) => {
    const geometry = compilePieces(pieces.map((piece) => ({ ...piece, stepIndex: 1 })));

    const accuracies = VIEW_INDEXES.map((viewIndex) => measureOutlineAccuracy(geometry, viewIndex));

    expect(Math.min(...accuracies)).toBeGreaterThanOrEqual(MIN_OUTLINE_ACCURACY);
  });
});
