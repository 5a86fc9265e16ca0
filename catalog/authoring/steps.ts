import { groupBy } from '@/utils/collections';

import { describeLocation } from './describeLocation';
import { flattenGroup, getExtent, listIndexes } from './footprint';
import { CORNER_CODES } from './partFamilies';
import { translateGroup } from './transforms';
import type { Group, Piece, Position, StageSource, StepSource } from './types';

export const MAX_STEP_PIECE_COUNT = 10;
export const MAX_STEP_KIND_COUNT = 4;
const MAX_SPLIT_PIECE_COUNT = 6;

const CONTINUING_VERBS = ['Continue', 'Extend', 'Keep going with', 'Add to', 'Carry on with'];

const ORDINALS = (
  'first second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth thirteenth ' +
  'fourteenth fifteenth sixteenth seventeenth eighteenth nineteenth twentieth'
).split(' ');

/** The words that tell one of a group's steps from the others. */
export interface StepWords {
  /** "Build" for a level done in one step; otherwise "Start", "Continue" and so on to "Finish". */
  verb: string;
  /** The level within the group: "first", "second" and so on. */
  ordinal: string;
  /** Such as "at the back and on the left". */
  location: string;
  levelIndex: number;
  isTopLevel: boolean;
}

export function countKinds(pieces: readonly Piece[]): number {
  return new Set(pieces.map(({ code, color }) => `${code} ${color}`)).size;
}

export function stage(
  name: string,
  ...steps: readonly (StepSource | readonly StepSource[])[]
): StageSource {
  return { name, steps: steps.flat() };
}

/** Exactly one step. Its pieces are placed in the order given. */
export function step(text: string, ...groups: readonly Group[]): StepSource {
  return { text, pieces: flattenGroup(groups) };
}

export function translateSteps(steps: readonly StepSource[], offset: Position): StepSource[] {
  return steps.map(({ text, pieces }) => step(text, translateGroup(pieces, offset)));
}

function getCenterZ(piece: Piece): number {
  return piece.z + getExtent(piece).sizeZ / 2;
}

function compareBuildOrder(first: Piece, second: Piece): number {
  return first.y - second.y || getCenterZ(first) - getCenterZ(second) || first.x - second.x;
}

function splitEvenly(pieces: readonly Piece[], chunkCount: number): Piece[][] {
  const getBoundary = (index: number): number => Math.ceil((index * pieces.length) / chunkCount);
  return listIndexes(chunkCount).map((index) =>
    pieces.slice(getBoundary(index), getBoundary(index + 1)),
  );
}

function needsSplitting(pieces: readonly Piece[]): boolean {
  // Where four corner slopes meet, the nearest one hides the farthest from every view.
  const isRoofPeak = pieces.length === 4 && pieces.every(({ code }) => code === CORNER_CODES.slope);
  return isRoofPeak || countKinds(pieces) > MAX_STEP_KIND_COUNT;
}

function splitLevel(pieces: readonly Piece[]): Piece[][] {
  let chunks = splitEvenly(pieces, Math.ceil(pieces.length / MAX_SPLIT_PIECE_COUNT));
  while (chunks.some(needsSplitting)) {
    chunks = splitEvenly(pieces, chunks.length + 1);
  }
  return chunks;
}

function selectVerb(chunkIndex: number, chunkCount: number): string {
  if (chunkIndex === 0) {
    return chunkCount === 1 ? 'Build' : 'Start';
  }
  return chunkIndex === chunkCount - 1
    ? 'Finish'
    : CONTINUING_VERBS[(chunkIndex - 1) % CONTINUING_VERBS.length];
}

function splitByLevel(
  formatText: (words: StepWords) => string,
  pieces: readonly Piece[],
): StepSource[] {
  const levels = [...groupBy(pieces, ({ y }) => y).values()];
  if (levels.length > ORDINALS.length) {
    throw new Error(`splitSteps got ${levels.length} levels; the limit is ${ORDINALS.length}.`);
  }
  return levels.flatMap((level, levelIndex) =>
    splitLevel(level).map((chunk, chunkIndex, chunks) => {
      const text = formatText({
        verb: selectVerb(chunkIndex, chunks.length),
        ordinal: ORDINALS[levelIndex],
        location: describeLocation(chunk, level),
        levelIndex,
        isTopLevel: levelIndex === levels.length - 1,
      });
      return step(text, chunk);
    }),
  );
}

/**
 * Several even steps, from the bottom up and from back to front. An array gives one step for each
 * of its sentences. A function gives as many steps as each level needs.
 */
export function splitSteps(
  text: readonly string[] | ((words: StepWords) => string),
  ...groups: readonly Group[]
): StepSource[] {
  const pieces = flattenGroup(groups).sort(compareBuildOrder);
  return typeof text === 'function'
    ? splitByLevel(text, pieces)
    : splitEvenly(pieces, text.length).map((chunk, index) => step(text[index], chunk));
}
