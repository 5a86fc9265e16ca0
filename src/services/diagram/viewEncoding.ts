import type { CompiledView } from '@/types/geometry';
import { groupBy } from '@/utils/collections';

import type { HalfPlane } from './halfPlane';

/** Includes both ends. */
export interface StepRange {
  firstStepIndex: number;
  lastStepIndex: number;
}

/** An instruction to draw one face in a range of steps. */
export interface FaceRecord extends StepRange {
  placementIndex: number;
  /** The index in the part's shape. */
  faceIndex: number;
  /** Faces of one layer can be drawn in any order, so those of one paint are joined. */
  layerIndex: number;
  /** The later steps in which this face has to be drawn after the new pieces. */
  foregroundRanges: StepRange[];
  /** Set where only part of the face is drawn, to break a cycle in the draw order. */
  clip?: HalfPlane;
}

export function includesStep(
  { firstStepIndex, lastStepIndex }: StepRange,
  stepIndex: number,
): boolean {
  return firstStepIndex <= stepIndex && stepIndex <= lastStepIndex;
}

interface BitField {
  name: string;
  shift: number;
  mask: number;
}

function createBitField(name: string, shift: number, bitCount: number): BitField {
  return { name, shift, mask: 2 ** bitCount - 1 };
}

/** A range word starts a block. The two optional words apply to the face word before them. */
const WordType = { Range: 0, Face: 1, Foreground: 2, Clip: 3 } as const;

/** The range word, and the number of words in the rest of the block. */
const BLOCK_HEADER_WORD_COUNT = 2;

// No word uses the sign bit: Hermes stores an int32 literal in 4 bytes, and any other number in 8.
const WORD_TYPE = createBitField('wordType', 0, 2);

const FIRST_STEP = createBitField('firstStepIndex', 2, 10);
const LAST_STEP = createBitField('lastStepIndex', 12, 10);

const PLACEMENT = createBitField('placementIndex', 2, 12);
const FACE = createBitField('faceIndex', 14, 7);
const LAYER = createBitField('layerIndex', 21, 10);

const CLIP_NORMAL = createBitField('clip.normalIndex', 2, 3);
const CLIP_OFFSET = createBitField('clip.offset', 5, 20);
const CLIP_OFFSET_BIAS = 2 ** 19;

export const MAX_LAYER_COUNT = LAYER.mask + 1;

function packField({ name, shift, mask }: BitField, value: number): number {
  if (value < 0 || value > mask) {
    throw new RangeError(`${name} is ${value}, but a compiled view stores 0 to ${mask}.`);
  }
  return value << shift;
}

function unpackField({ shift, mask }: BitField, word: number): number {
  return (word >> shift) & mask;
}

function packRange({ firstStepIndex, lastStepIndex }: StepRange): number {
  return packField(FIRST_STEP, firstStepIndex) | packField(LAST_STEP, lastStepIndex);
}

function unpackRange(word: number): StepRange {
  return {
    firstStepIndex: unpackField(FIRST_STEP, word),
    lastStepIndex: unpackField(LAST_STEP, word),
  };
}

function encodeClip({ normalIndex, offset }: HalfPlane): number {
  return (
    WordType.Clip |
    packField(CLIP_NORMAL, normalIndex) |
    packField(CLIP_OFFSET, offset + CLIP_OFFSET_BIAS)
  );
}

function decodeClip(word: number): HalfPlane {
  return {
    normalIndex: unpackField(CLIP_NORMAL, word),
    offset: unpackField(CLIP_OFFSET, word) - CLIP_OFFSET_BIAS,
  };
}

function encodeRecord(record: FaceRecord): number[] {
  const faceWord =
    WordType.Face |
    packField(PLACEMENT, record.placementIndex) |
    packField(FACE, record.faceIndex) |
    packField(LAYER, record.layerIndex);
  const foregroundWords = record.foregroundRanges.map(
    (range) => WordType.Foreground | packRange(range),
  );
  const clipWords = record.clip ? [encodeClip(record.clip)] : [];
  return [faceWord, ...foregroundWords, ...clipWords];
}

function decodeFace(word: number, { firstStepIndex, lastStepIndex }: StepRange): FaceRecord {
  return {
    placementIndex: unpackField(PLACEMENT, word),
    faceIndex: unpackField(FACE, word),
    layerIndex: unpackField(LAYER, word),
    firstStepIndex,
    lastStepIndex,
    foregroundRanges: [],
  };
}

/** Appends a record to `records` for a face word, or adds an optional word to the last record. */
function decodeWord(word: number, range: StepRange, records: FaceRecord[]): void {
  const type = unpackField(WORD_TYPE, word);
  if (type === WordType.Face) {
    records.push(decodeFace(word, range));
  } else if (type === WordType.Foreground) {
    records[records.length - 1].foregroundRanges.push(unpackRange(word));
  } else {
    records[records.length - 1].clip = decodeClip(word);
  }
}

/** One block for each range of steps. Record order has no meaning: layers give the draw order. */
export function encodeView(records: readonly FaceRecord[]): CompiledView {
  return [...groupBy(records, packRange)].flatMap(([packedRange, blockRecords]) => {
    const words = blockRecords.flatMap(encodeRecord);
    return [WordType.Range | packedRange, words.length, ...words];
  });
}

/** The records that include `stepIndex`. Of any other block, only the header is read. */
export function decodeStep(view: CompiledView, stepIndex: number): FaceRecord[] {
  const records: FaceRecord[] = [];
  let headerIndex = 0;
  while (headerIndex < view.length) {
    const range = unpackRange(view[headerIndex]);
    const startIndex = headerIndex + BLOCK_HEADER_WORD_COUNT;
    const endIndex = startIndex + view[headerIndex + 1];
    if (includesStep(range, stepIndex)) {
      for (let index = startIndex; index < endIndex; index += 1) {
        decodeWord(view[index], range, records);
      }
    }
    headerIndex = endIndex;
  }
  return records;
}
