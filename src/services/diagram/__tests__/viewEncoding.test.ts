import { decodeStep, encodeView } from '../viewEncoding';

const smallestRecord = {
  firstStepIndex: 0,
  lastStepIndex: 0,
  layerIndex: 0,
  placementIndex: 0,
  shade: 0,
  startXIndex: 0,
  startYIndex: 0,
  commandsIndex: 0,
};
const largestRecord = {
  firstStepIndex: 1023,
  lastStepIndex: 1023,
  layerIndex: 1023,
  placementIndex: 4095,
  shade: 3,
  startXIndex: 32767,
  startYIndex: 32767,
  commandsIndex: 32767,
};
const allPlacements = new Array(4096).fill(true);

describe('view encoding', () => {
  it.each([
    ['smallest', smallestRecord],
    ['largest', largestRecord],
  ])('restores the %s value of every field', (_, { firstStepIndex, lastStepIndex, ...record }) => {
    const view = encodeView([{ ...record, firstStepIndex, lastStepIndex }]);

    expect(decodeStep(view, lastStepIndex, allPlacements)).toEqual([record]);
  });

  it('decodes a record from its first step to its last', () => {
    const view = encodeView([{ ...largestRecord, firstStepIndex: 2, lastStepIndex: 3 }]);

    const recordCounts = [1, 2, 3, 4].map(
      (stepIndex) => decodeStep(view, stepIndex, allPlacements).length,
    );

    expect(recordCounts).toEqual([0, 1, 1, 0]);
  });

  it('decodes only the selected placements', () => {
    const selectedRecord = { ...smallestRecord, placementIndex: 1 };

    const view = encodeView([smallestRecord, selectedRecord]);

    expect(decodeStep(view, 0, [false, true])).toMatchObject([{ placementIndex: 1 }]);
  });

  it('stores two integers for a block and two for each of its records', () => {
    const records = [0, 1, 2].map((commandsIndex) => ({ ...largestRecord, commandsIndex }));

    expect(encodeView(records)).toHaveLength(8);
  });

  it('uses only non-negative 32-bit integers', () => {
    const words = encodeView([largestRecord]);

    expect(words).toEqual([...Int32Array.from(words, Math.abs)]);
  });

  it('rejects a value that overflows its field', () => {
    expect(() => encodeView([{ ...largestRecord, placementIndex: 4096 }])).toThrow(
      'placementIndex is 4096, but a compiled view stores 0 to 4095.',
    );
  });
});
