import { addVectors, AXES, type Vector } from '@/services/diagram/space';

import type { Axis } from '../authoring/types';

export interface Box {
  minimum: Vector;
  maximum: Vector;
}

/** Absorbs floating-point error, so that faces in contact do not count as overlapping. */
export const TOLERANCE_LDU = 0.01;

function createVector(getValue: (dimension: keyof Vector) => number): Vector {
  return { x: getValue('x'), y: getValue('y'), z: getValue('z') };
}

export function getCrossAxis(axis: Axis): Axis {
  return axis === 'x' ? 'z' : 'x';
}

export function areClose(first: number, second: number): boolean {
  return Math.abs(first - second) < TOLERANCE_LDU;
}

export function createCenteredBox(center: Vector, halfSize: Vector): Box {
  return {
    minimum: createVector((dimension) => center[dimension] - halfSize[dimension]),
    maximum: createVector((dimension) => center[dimension] + halfSize[dimension]),
  };
}

export function getBoundingBox(boxes: readonly Box[]): Box {
  return {
    minimum: createVector((dimension) => Math.min(...boxes.map((box) => box.minimum[dimension]))),
    maximum: createVector((dimension) => Math.max(...boxes.map((box) => box.maximum[dimension]))),
  };
}

export function doBoxesOverlap(first: Box, second: Box): boolean {
  return AXES.every(
    (dimension) =>
      first.minimum[dimension] < second.maximum[dimension] - TOLERANCE_LDU &&
      second.minimum[dimension] < first.maximum[dimension] - TOLERANCE_LDU,
  );
}

export function translateBox({ minimum, maximum }: Box, offset: Vector): Box {
  return { minimum: addVectors(minimum, offset), maximum: addVectors(maximum, offset) };
}
