import type { CompiledView } from '@/types/geometry';
import { groupBy } from '@/utils/collections';

import { SHADES, type ShadeIndex } from './shade';

/** Faces of one layer never overlap, so those of one paint are joined. Glass has several layers. */
export const Layer = { Body: 0, Detail: 1, FirstGlass: 2 } as const;

/**
 * Added to the layer of a step's new pieces, so that no neighbor paints over their bold outline.
 * The compiler adds it to that of the glass in front of them.
 */
export const FOREGROUND_LAYER_OFFSET = 512;

/** An instruction to draw one subpath of a face. */
export interface SubpathRecord {
  layerIndex: number;
  placementIndex: number;
  shade: ShadeIndex;
  /** These three entries of `ModelGeometry.pathFragments` make up its path data. */
  startXIndex: number;
  startYIndex: number;
  commandsIndex: number;
}

export interface RangedRecord extends SubpathRecord {
  firstStepIndex: number;
  lastStepIndex: number;
}

interface BitField {
  name: keyof RangedRecord;
  shift: number;
  mask: number;
}

function createBitField(name: BitField['name'], shift: number, bitCount: number): BitField {
  return { name, shift, mask: 2 ** bitCount - 1 };
}

// No word uses the sign bit: Hermes stores an int32 literal in 4 bytes, and any other number in 8.
const FIRST_STEP = createBitField('firstStepIndex', 0, 10);
const LAST_STEP = createBitField('lastStepIndex', 10, 10);
const LAYER = createBitField('layerIndex', 20, 10);

const PLACEMENT = createBitField('placementIndex', 0, 12);
const SHADE = createBitField('shade', 12, 2);
const COMMANDS = createBitField('commandsIndex', 14, 15);

const START_X = createBitField('startXIndex', 0, 15);
const START_Y = createBitField('startYIndex', 15, 15);

/** The fields that a block's records share, and the number of words in the rest of the block. */
const HEADER_WORD_COUNT = 2;
const RECORD_WORD_COUNT = 2;

function packWord(record: RangedRecord, fields: readonly BitField[]): number {
  let word = 0;
  for (const { name, shift, mask } of fields) {
    if (record[name] > mask) {
      throw new RangeError(`${name} is ${record[name]}, but a compiled view stores 0 to ${mask}.`);
    }
    word |= record[name] << shift;
  }
  return word;
}

function unpackField(field: BitField, word: number): number {
  return (word >> field.shift) & field.mask;
}

/** One block for each range of steps and layer. The order of the records has no meaning. */
export function encodeView(records: readonly RangedRecord[]): CompiledView {
  const blocks = groupBy(records, (record) => packWord(record, [FIRST_STEP, LAST_STEP, LAYER]));
  return [...blocks].flatMap(([headerWord, blockRecords]) => {
    const words = blockRecords.flatMap((record) => [
      packWord(record, [PLACEMENT, SHADE, COMMANDS]),
      packWord(record, [START_X, START_Y]),
    ]);
    return [headerWord, words.length, ...words];
  });
}

function decodeRecord(headerWord: number, faceWord: number, startWord: number): SubpathRecord {
  return {
    layerIndex: unpackField(LAYER, headerWord),
    placementIndex: unpackField(PLACEMENT, faceWord),
    shade: SHADES[unpackField(SHADE, faceWord)],
    commandsIndex: unpackField(COMMANDS, faceWord),
    startXIndex: unpackField(START_X, startWord),
    startYIndex: unpackField(START_Y, startWord),
  };
}

function includesStep(headerWord: number, stepIndex: number): boolean {
  return (
    unpackField(FIRST_STEP, headerWord) <= stepIndex &&
    stepIndex <= unpackField(LAST_STEP, headerWord)
  );
}

/** The records of `stepIndex` for the placements whose entry in `selection` is true. */
export function decodeStep(
  view: CompiledView,
  stepIndex: number,
  selection: readonly boolean[],
): SubpathRecord[] {
  const records: SubpathRecord[] = [];
  let headerIndex = 0;
  while (headerIndex < view.length) {
    const startIndex = headerIndex + HEADER_WORD_COUNT;
    const endIndex = startIndex + view[headerIndex + 1];
    if (includesStep(view[headerIndex], stepIndex)) {
      for (let index = startIndex; index < endIndex; index += RECORD_WORD_COUNT) {
        if (selection[unpackField(PLACEMENT, view[index])]) {
          records.push(decodeRecord(view[headerIndex], view[index], view[index + 1]));
        }
      }
    }
    headerIndex = endIndex;
  }
  return records;
}
