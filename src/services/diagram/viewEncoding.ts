import type { CompiledView } from '@/types/geometry';
import { groupBy } from '@/utils/collections';

import type { HalfPlane } from './halfPlane';

/** An instruction to draw one face in a range of steps. */
export interface FaceRecord {
  placementIndex: number;
  /** The index in the part's shape. */
  faceIndex: number;
  /** Faces of one layer can be drawn in any order, so those of one paint are joined. */
  layerIndex: number;
  firstStepIndex: number;
  lastStepIndex: number;
  /** The later steps in which this face has to be drawn after the new pieces. */
  foregroundStepIndexes: readonly number[];
  /** Set where only part of the face is drawn, to break a cycle in the draw order. */
  clip?: HalfPlane;
}

interface BitField {
  name: string;
  shift: number;
  mask: number;
}

function createBitField(name: string, shift: number, bitCount: number): BitField {
  return { name, shift, mask: 2 ** bitCount - 1 };
}

/** A piece word applies to the face words after it; the other two, to the face word before them. */
const WordType = { Piece: 0, Face: 1, Foreground: 2, Clip: 3 } as const;

// No word uses the sign bit: Hermes stores an int32 literal in 4 bytes, and any other number in 8.
const WORD_TYPE = createBitField('wordType', 0, 2);

const PLACEMENT = createBitField('placementIndex', 2, 12);
const FIRST_STEP = createBitField('firstStepIndex', 14, 10);

const FACE = createBitField('faceIndex', 2, 7);
const LAST_STEP = createBitField('lastStepIndex', 9, 10);
const LAYER = createBitField('layerIndex', 19, 10);

const FOREGROUND_STEP = createBitField('foregroundStepIndex', 2, 10);
const FOREGROUND_STEP_COUNT = createBitField('foregroundStepCount', 12, 10);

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

/** One word for each run of consecutive steps. */
function encodeForeground(stepIndexes: readonly number[]): number[] {
  const lastIndexes = stepIndexes.filter((stepIndex) => !stepIndexes.includes(stepIndex + 1));
  return stepIndexes
    .filter((stepIndex) => !stepIndexes.includes(stepIndex - 1))
    .map(
      (firstIndex, runIndex) =>
        WordType.Foreground |
        packField(FOREGROUND_STEP, firstIndex) |
        packField(FOREGROUND_STEP_COUNT, lastIndexes[runIndex] - firstIndex + 1),
    );
}

function decodeForeground(word: number): number[] {
  const firstIndex = unpackField(FOREGROUND_STEP, word);
  return Array.from(
    { length: unpackField(FOREGROUND_STEP_COUNT, word) },
    (_, index) => firstIndex + index,
  );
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

function encodePiece({ placementIndex, firstStepIndex }: FaceRecord): number {
  return (
    WordType.Piece | packField(PLACEMENT, placementIndex) | packField(FIRST_STEP, firstStepIndex)
  );
}

function encodeFace(record: FaceRecord): number[] {
  const faceWord =
    WordType.Face |
    packField(FACE, record.faceIndex) |
    packField(LAST_STEP, record.lastStepIndex) |
    packField(LAYER, record.layerIndex);
  const clipWords = record.clip ? [encodeClip(record.clip)] : [];
  return [faceWord, ...encodeForeground(record.foregroundStepIndexes), ...clipWords];
}

function decodeFace(pieceWord: number, faceWord: number): FaceRecord {
  return {
    placementIndex: unpackField(PLACEMENT, pieceWord),
    firstStepIndex: unpackField(FIRST_STEP, pieceWord),
    faceIndex: unpackField(FACE, faceWord),
    lastStepIndex: unpackField(LAST_STEP, faceWord),
    layerIndex: unpackField(LAYER, faceWord),
    foregroundStepIndexes: [],
  };
}

/** Regroups the records by piece. Their order has no meaning, since layers give the draw order. */
export function encodeView(records: readonly FaceRecord[]): CompiledView {
  return [...groupBy(records, encodePiece)].flatMap(([pieceWord, pieceRecords]) => [
    pieceWord,
    ...pieceRecords.flatMap(encodeFace),
  ]);
}

export function decodeView(view: CompiledView): FaceRecord[] {
  const records: FaceRecord[] = [];
  let pieceWord = 0;
  for (const word of view) {
    const record = records[records.length - 1];
    switch (unpackField(WORD_TYPE, word)) {
      case WordType.Piece:
        pieceWord = word;
        break;
      case WordType.Face:
        records.push(decodeFace(pieceWord, word));
        break;
      case WordType.Foreground:
        record.foregroundStepIndexes = record.foregroundStepIndexes.concat(decodeForeground(word));
        break;
      case WordType.Clip:
        record.clip = decodeClip(word);
        break;
    }
  }
  return records;
}
