import { Shade } from '@/services/diagram/shade';
import { getDotProduct, type Axis, type Vector } from '@/services/diagram/space';

import {
  calculateNormal,
  createFace,
  listEdges,
  reverseLoop,
  type Circle,
  type Facet,
  type Loop,
  type Shape,
  type Surface,
} from './mesh';

/** Facets that meet at less than about 25° are parts of one curve. */
const MIN_SMOOTH_JOINT_COSINE = 0.9;

/** `[x, y]` across the z axis, `[z, y]` across the x axis and `[x, z]` across the y axis. */
export type SectionPoint = readonly [horizontal: number, vertical: number];

export function createSection(axis: Axis, points: readonly SectionPoint[]): Loop {
  return points.map(([horizontal, vertical]) => {
    const vertexByAxis = {
      x: { x: 0, y: vertical, z: horizontal },
      y: { x: horizontal, y: 0, z: vertical },
      z: { x: horizontal, y: vertical, z: 0 },
    };
    return vertexByAxis[axis];
  });
}

export function createRectangle(left: number, bottom: number, right: number, top: number): Loop {
  return createSection('z', [
    [left, bottom],
    [right, bottom],
    [right, top],
    [left, top],
  ]);
}

function orientCounterclockwise(loop: Loop, axis: Axis): Loop {
  return calculateNormal([loop])[axis] > 0 ? loop : reverseLoop(loop);
}

function moveLoop(loop: Loop, axis: Axis, position: number): Loop {
  const movedCircles = new Map<Circle | undefined, Circle>();
  for (const { circle } of loop) {
    if (circle) {
      movedCircles.set(circle, { ...circle, center: { ...circle.center, [axis]: position } });
    }
  }
  return loop.map((vertex) => ({
    ...vertex,
    [axis]: position,
    circle: movedCircles.get(vertex.circle),
  }));
}

function isSmoothJoint(first: Facet, second: Facet): boolean {
  const [firstNormal, secondNormal] = [first, second].map(calculateNormal);
  return getDotProduct(firstNormal, secondNormal) > MIN_SMOOTH_JOINT_COSINE;
}

/** One surface between each two corners. A curved wall is concave, and so dark. */
function createWalls(loop: Loop, axis: Axis, length: number): Surface[] {
  const movedEdges = listEdges(moveLoop(loop, axis, length));
  const quads = listEdges(loop).map((edge, index) => [
    [...edge, ...reverseLoop(movedEdges[index])],
  ]);
  const walls: Facet[][] = [];
  quads.forEach((quad, index) => {
    if (index > 0 && isSmoothJoint(quads[index - 1], quad)) {
      walls[walls.length - 1].push(quad);
    } else {
      walls.push([quad]);
    }
  });
  return walls.map((facets) => ({ facets, shade: facets.length > 1 ? Shade.Dark : undefined }));
}

/** The inner walls of a hole that runs from 0 to `length` along `axis`. */
export function extrudeHole(hole: Loop, axis: Axis, length: number): Surface[] {
  return createWalls(reverseLoop(orientCounterclockwise(hole, axis)), axis, length);
}

/** A prism from 0 to `length` along `axis`. `holes` are cut out of both ends, and get no walls. */
export function extrudeSection(
  section: Loop,
  axis: Axis,
  length: number,
  holes: readonly Loop[] = [],
): Shape {
  const boundary = orientCounterclockwise(section, axis);
  const loops = [boundary, ...holes.map((hole) => reverseLoop(orientCounterclockwise(hole, axis)))];
  return [
    { facets: [loops.map(reverseLoop)] },
    ...createWalls(boundary, axis, length),
    { facets: [loops.map((loop) => moveLoop(loop, axis, length))] },
  ].map((surface) => createFace(surface));
}

/** `holes` are cut out of the front and the back. */
export function createBox(size: Vector, holes: readonly Loop[] = []): Shape {
  return extrudeSection(createRectangle(0, 0, size.x, size.y), 'z', size.z, holes);
}
