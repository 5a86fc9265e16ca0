import { decodeStep, encodeView } from '../viewEncoding';

const largestRecord = {
  placementIndex: 4095,
  faceIndex: 127,
  layerIndex: 1023,
  firstStepIndex: 1023,
  lastStepIndex: 1023,
  foregroundRanges: [],
};

describe('view encoding', () => {
  it('restores records with and without optional words', () => {
    const clippedRecord = {
      ...largestRecord,
      firstStepIndex: 2,
      foregroundRanges: [
        { firstStepIndex: 3, lastStepIndex: 5 },
        { firstStepIndex: 9, lastStepIndex: 9 },
      ],
      clip: { normalIndex: 5, offset: -120 },
    };
    const records = [clippedRecord, largestRecord];

    expect(decodeStep(encodeView(records), 1023)).toEqual(records);
  });

  it('decodes a record from its first step to its last', () => {
    const view = encodeView([{ ...largestRecord, firstStepIndex: 2, lastStepIndex: 3 }]);

    const recordCounts = [1, 2, 3, 4].map((stepIndex) => decodeStep(view, stepIndex).length);

    expect(recordCounts).toEqual([0, 1, 1, 0]);
  });

  it("doesn't apply the optional words of a skipped record to the record before it", () => {
    const record = { ...largestRecord, firstStepIndex: 1 };
    const skippedRecord = {
      ...record,
      lastStepIndex: 2,
      foregroundRanges: [{ firstStepIndex: 2, lastStepIndex: 2 }],
      clip: { normalIndex: 5, offset: -120 },
    };

    expect(decodeStep(encodeView([record, skippedRecord]), 3)).toEqual([record]);
  });

  it('stores two integers for a range of steps and one for each of its faces', () => {
    const records = [0, 1, 2].map((faceIndex) => ({ ...largestRecord, faceIndex }));

    expect(encodeView(records)).toHaveLength(5);
  });

  it('uses only 32-bit integers', () => {
    const words = encodeView([largestRecord]);

    expect(words).toEqual([...Int32Array.from(words)]);
  });

  it('rejects a value that overflows its field', () => {
    expect(() => encodeView([{ ...largestRecord, placementIndex: 4096 }])).toThrow(
      'placementIndex is 4096, but a compiled view stores 0 to 4095.',
    );
  });
});
