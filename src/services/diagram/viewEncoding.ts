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

function encodeForeground({ firstStepIndex, lastStepIndex }: StepRange): number {
  return (
    WordType.Foreground |
    packField(FOREGROUND_STEP, firstStepIndex) |
    packField(FOREGROUND_STEP_COUNT, lastStepIndex - firstStepIndex + 1)
  );
}

function decodeForeground(word: number): StepRange {
  const firstStepIndex = unpackField(FOREGROUND_STEP, word);
  return {
    firstStepIndex,
    lastStepIndex: firstStepIndex + unpackField(FOREGROUND_STEP_COUNT, word) - 1,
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
  return [faceWord, ...record.foregroundRanges.map(encodeForeground), ...clipWords];
}

function decodeFace(pieceWord: number, faceWord: number): FaceRecord {
  return {
    placementIndex: unpackField(PLACEMENT, pieceWord),
    firstStepIndex: unpackField(FIRST_STEP, pieceWord),
    faceIndex: unpackField(FACE, faceWord),
    lastStepIndex: unpackField(LAST_STEP, faceWord),
    layerIndex: unpackField(LAYER, faceWord),
    foregroundRanges: [],
  };
}

/** The face word at `faceWordIndex`, with the optional words that follow it. */
function decodeRecord(view: CompiledView, pieceWord: number, faceWordIndex: number): FaceRecord {
  const record = decodeFace(pieceWord, view[faceWordIndex]);
  for (let index = faceWordIndex + 1; index < view.length; index += 1) {
    const word = view[index];
    const type = unpackField(WORD_TYPE, word);
    if (type === WordType.Foreground) {
      record.foregroundRanges.push(decodeForeground(word));
    } else if (type === WordType.Clip) {
      record.clip = decodeClip(word);
    } else {
      break;
    }
  }
  return record;
}

/** Regroups the records by piece. Their order has no meaning, since layers give the draw order. */
export function encodeView(records: readonly FaceRecord[]): CompiledView {
  return [...groupBy(records, encodePiece)].flatMap(([pieceWord, pieceRecords]) => [
    pieceWord,
    ...pieceRecords.flatMap(encodeFace),
  ]);
}

/** The records that include `stepIndex`. A large view has ten times as many, which stay packed. */
export function decodeStep(view: CompiledView, stepIndex: number): FaceRecord[] {
  // The loop runs for every word, so it compares packed fields instead of calling `unpackField`.
  const typeMask = WORD_TYPE.mask;
  const lastStepMask = LAST_STEP.mask << LAST_STEP.shift;
  const minLastStep = stepIndex << LAST_STEP.shift;
  const { Piece, Face } = WordType;

  const records: FaceRecord[] = [];
  let pieceWord = 0;
  let isPlaced = false;
  for (let index = 0; index < view.length; index += 1) {
    const word = view[index];
    const type = word & typeMask;
    if (type === Piece) {
      pieceWord = word;
      isPlaced = unpackField(FIRST_STEP, word) <= stepIndex;
    } else if (isPlaced && type === Face && (word & lastStepMask) >= minLastStep) {
      records.push(decodeRecord(view, pieceWord, index));
    }
  }
  return records;
}
