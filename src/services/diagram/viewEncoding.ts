import type { CompiledView } from '@/types/geometry';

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

// No word uses the sign bit: Hermes stores an int32 literal in 4 bytes, and any other number in 8.
const PLACEMENT = createBitField('placementIndex', 0, 12);
const FACE = createBitField('faceIndex', 12, 7);
const LAYER = createBitField('layerIndex', 19, 10);
const HAS_CLIP = createBitField('hasClip', 29, 1);

const FIRST_STEP = createBitField('firstStepIndex', 0, 10);
const LAST_STEP = createBitField('lastStepIndex', 10, 10);
const FOREGROUND_COUNT = createBitField('foregroundStepCount', 20, 10);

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

export function encodeView(records: readonly FaceRecord[]): CompiledView {
  return records.flatMap(({ clip, foregroundStepIndexes, ...record }) => {
    const faceWord =
      packField(PLACEMENT, record.placementIndex) |
      packField(FACE, record.faceIndex) |
      packField(LAYER, record.layerIndex) |
      packField(HAS_CLIP, clip ? 1 : 0);
    const stepWord =
      packField(FIRST_STEP, record.firstStepIndex) |
      packField(LAST_STEP, record.lastStepIndex) |
      packField(FOREGROUND_COUNT, foregroundStepIndexes.length);
    const clipWords = clip ? [clip.normalIndex, clip.offset] : [];
    return [faceWord, stepWord, ...foregroundStepIndexes, ...clipWords];
  });
}

export function decodeView(view: CompiledView): FaceRecord[] {
  const records: FaceRecord[] = [];
  let index = 0;
  while (index < view.length) {
    const faceWord = view[index];
    const stepWord = view[index + 1];
    const clipIndex = index + 2 + unpackField(FOREGROUND_COUNT, stepWord);
    const hasClip = unpackField(HAS_CLIP, faceWord) === 1;
    records.push({
      placementIndex: unpackField(PLACEMENT, faceWord),
      faceIndex: unpackField(FACE, faceWord),
      layerIndex: unpackField(LAYER, faceWord),
      firstStepIndex: unpackField(FIRST_STEP, stepWord),
      lastStepIndex: unpackField(LAST_STEP, stepWord),
      foregroundStepIndexes: view.slice(index + 2, clipIndex),
      clip: hasClip ? { normalIndex: view[clipIndex], offset: view[clipIndex + 1] } : undefined,
    });
    index = hasClip ? clipIndex + 2 : clipIndex;
  }
  return records;
}
