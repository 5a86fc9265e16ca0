import { getExtent } from './footprint';
import { flattenGroup, translateGroup } from './transforms';
import type { Group, Piece, Position, StageSource, StepSource } from './types';

export function createStage(
  name: string,
  ...steps: readonly (StepSource | readonly StepSource[])[]
): StageSource {
  return { name, steps: steps.flat() };
}

/** Exactly one step. Its pieces are placed in the order given. */
export function createStep(text: string, ...groups: readonly Group[]): StepSource {
  return { text, pieces: flattenGroup(groups) };
}

export function translateSteps(steps: readonly StepSource[], offset: Position): StepSource[] {
  return steps.map(({ text, pieces }) => createStep(text, translateGroup(pieces, offset)));
}

function getCenterZ(piece: Piece): number {
  return piece.z + getExtent(piece).sizeZ / 2;
}

function compareBuildOrder(first: Piece, second: Piece): number {
  return first.y - second.y || getCenterZ(first) - getCenterZ(second) || first.x - second.x;
}

/** One step per entry of `texts`, of even size, from the bottom up and from back to front. */
export function splitSteps(texts: readonly string[], ...groups: readonly Group[]): StepSource[] {
  const pieces = flattenGroup(groups).sort(compareBuildOrder);
  const getOffset = (index: number): number => Math.ceil((index * pieces.length) / texts.length);
  return texts.map((text, index) =>
    createStep(text, pieces.slice(getOffset(index), getOffset(index + 1))),
  );
}
