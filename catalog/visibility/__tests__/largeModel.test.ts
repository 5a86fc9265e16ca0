import { getLastStepIndex } from '@/services/diagram/pieces';
import { MAX_ELEMENT_COUNT, MAX_PATH_BYTE_COUNT } from '@/services/diagram/stepCost';
import { VIEW_INDEXES } from '@/types/geometry';
import { measureStepAccuracy } from '@test/diagram/compareImages';
import { compilePieces } from '@test/diagram/compilePieces';
import { measureWorstCost } from '@test/diagram/measureWorstCost';
import { createTownPieces } from '@test/diagram/townPieces';

// One missing face is so small in this picture that the general tolerance would accept it.
const MIN_ACCURACY_WITHOUT_HOLES = 0.9999;

describe('a model of 1,200 pieces', () => {
  let geometry;
  beforeAll(() => {
    geometry = compilePieces(createTownPieces());
  });

  it.each(VIEW_INDEXES)('has no missing face in view %i', (viewIndex) => {
    const stepIndex = getLastStepIndex(geometry) - 50 * viewIndex;

    expect(measureStepAccuracy(geometry, viewIndex, stepIndex)).toBeGreaterThanOrEqual(
      MIN_ACCURACY_WITHOUT_HOLES,
    );
  });

  it('stays within the element and byte limits in every step and view', () => {
    const { elementCount, pathByteCount } = measureWorstCost(geometry);

    expect(elementCount).toBeLessThanOrEqual(MAX_ELEMENT_COUNT);
    expect(pathByteCount).toBeLessThanOrEqual(MAX_PATH_BYTE_COUNT);
  });

  it('compiles to fewer than 140 integers per piece', () => {
    expect(geometry.views.flat().length / geometry.placements.length).toBeLessThan(140);
  });
});
