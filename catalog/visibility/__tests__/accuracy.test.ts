import { decodeStep } from '@/services/diagram/viewEncoding';
import { getLastStepIndex } from '@/services/diagram/pieces';
import { MAX_ELEMENT_COUNT } from '@/services/diagram/stepCost';
import { buildModelPaths, buildStepPaths } from '@/services/diagram/stepPaths';
import { VIEW_INDEXES } from '@/types/geometry';
import { measureStepAccuracy, MIN_ACCURACY } from '@test/diagram/compareImages';
import { compilePieces, createPiece } from '@test/diagram/compilePieces';
import { createRandomPieces, INTERLOCKED_GROUPS } from '@test/diagram/randomPieces';

describe.each([1, 2, 3])('a random assembly of every part, seed %i', (seed) => {
  let geometry;
  beforeAll(() => {
    geometry = compilePieces(createRandomPieces(seed));
  });

  it('spends no path on a separate foreground when its 27 colors exceed the element limit', () => {
    const stepPaths = buildStepPaths(geometry, 0, getLastStepIndex(geometry));

    expect(stepPaths.length).toBeGreaterThan(MAX_ELEMENT_COUNT);
    expect(stepPaths.filter(({ isNew }) => !isNew).length).toBeLessThanOrEqual(
      buildModelPaths(geometry, 0).length,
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
});

describe('a cycle in the draw order', () => {
  function listClippedRecords(pieces) {
    return decodeStep(compilePieces(pieces).views[0], pieces.length).filter(({ clip }) => clip);
  }

  it('is broken by drawing part of a face again', () => {
    expect(listClippedRecords(INTERLOCKED_GROUPS['a tile through an arch'])).not.toHaveLength(0);
  });

  it('does not occur in a staggered stack of bricks', () => {
    expect(
      listClippedRecords([createPiece('3001', [0, 0, 0]), createPiece('3001', [1, 3, 1])]),
    ).toHaveLength(0);
  });
});
