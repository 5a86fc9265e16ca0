import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { getLastStepIndex } from '@/services/diagram/pieces';
import { MAX_ELEMENT_COUNT, MAX_PATH_BYTE_COUNT } from '@/services/diagram/stepCost';
import { VIEW_INDEXES } from '@/types/geometry';
import { measureStepAccuracy, MIN_ACCURACY } from '@test/diagram/compareImages';
import { measureWorstCost } from '@test/diagram/measureWorstCost';

const GEOMETRY_DIRECTORY = path.join(__dirname, '../../../assets/catalog/geometry');

describe.each(readdirSync(GEOMETRY_DIRECTORY))('%s', (fileName) => {
  const geometry = JSON.parse(readFileSync(path.join(GEOMETRY_DIRECTORY, fileName), 'utf8'));

  it.each(VIEW_INDEXES)('matches the z-buffer in a sampled step of view %i', (viewIndex) => {
    const stepIndex = Math.ceil(getLastStepIndex(geometry) * (1 - viewIndex / 4));

    expect(measureStepAccuracy(geometry, viewIndex, stepIndex)).toBeGreaterThanOrEqual(
      MIN_ACCURACY,
    );
  });

  it('stays within the element and byte limits in every step and view', () => {
    const { elementCount, pathByteCount } = measureWorstCost(geometry);

    expect(elementCount).toBeLessThanOrEqual(MAX_ELEMENT_COUNT);
    expect(pathByteCount).toBeLessThanOrEqual(MAX_PATH_BYTE_COUNT);
  });
});
