import type { ShadeIndex } from '@/services/diagram/shade';
import { addVectors, ORIGIN, scaleVector, type Axis, type Vector } from '@/services/diagram/space';

export const CIRCLE_SEGMENT_COUNT = 24;
const FULL_TURN_RADIANS = 2 * Math.PI;

export interface Circle {
  axis: Axis;
  center: Vector;
  radius: number;
}

/** An edge between two vertices of the same `circle` is drawn as a true arc. */
export type Vertex = Vector & { circle?: Circle };

export type Loop = readonly Vertex[];

/** A flat polygon. Seen from outside, its boundary runs counterclockwise and its holes clockwise. */
export type Facet = readonly Loop[];

/** Facets that share vertex objects, drawn with one outline around them all. */
export interface Surface {
  facets: readonly Facet[];
  /** Replaces the shade that the facets' normals would give. */
  shade?: ShadeIndex;
}

/** The unit of visibility. Its surfaces never overlap each other in any view. */
export interface Face {
  surfaces: readonly Surface[];
  offset: Vector;
  /** A top stud or an inlay, which is painted over the part's body and keeps a thin outline. */
  isDetail?: boolean;
}

/** A part's faces at `quarterTurnCount` 0. */
export type Shape = readonly Face[];

export function createFace(...surfaces: Surface[]): Face {
  return { surfaces, offset: ORIGIN };
}

export function translateShape(shape: Shape, offset: Partial<Vector>): Shape {
  const translation = { ...ORIGIN, ...offset };
  return shape.map((face) => ({ ...face, offset: addVectors(face.offset, translation) }));
}

/** Moves a shape that was built around the origin to the center of a box of `size`. */
export function centerInBox(shape: Shape, size: Vector): Shape {
  return translateShape(shape, scaleVector(size, 0.5));
}

export function mapVertices(facet: Facet, transform: (vertex: Vertex) => Vertex): Facet {
  return facet.map((loop) => loop.map(transform));
}

export function reverseLoop(loop: Loop): Loop {
  return [...loop].reverse();
}

/** The same face as seen from inside the part. */
export function invertFace({ surfaces, offset }: Face): Face {
  return {
    surfaces: surfaces.map(({ facets }) => ({
      facets: facets.map((facet) => facet.map(reverseLoop)),
    })),
    offset,
  };
}

export function listEdges<Corner>(loop: readonly Corner[]): [start: Corner, end: Corner][] {
  return loop.map((start, index) => [start, loop[(index + 1) % loop.length]]);
}

/** The outward unit normal, by Newell's method. */
export function calculateNormal(facet: Facet): Vector {
  const normal = { x: 0, y: 0, z: 0 };
  for (const loop of facet) {
    loop.forEach((start, index) => {
      const end = loop[(index + 1) % loop.length];
      normal.x += (start.y - end.y) * (start.z + end.z);
      normal.y += (start.z - end.z) * (start.x + end.x);
      normal.z += (start.x - end.x) * (start.y + end.y);
    });
  }
  return scaleVector(normal, 1 / Math.hypot(normal.x, normal.y, normal.z));
}

/** `radians` runs counterclockwise as seen from the positive end of the circle's axis. */
export function createCircleVertex(circle: Circle, radians: number): Vertex {
  // The last bit of a sine differs between engines, and the compiled output must not.
  const cosine = circle.radius * Number(Math.cos(radians).toFixed(9));
  const sine = circle.radius * Number(Math.sin(radians).toFixed(9));
  const offsetByAxis = {
    x: { x: 0, y: cosine, z: sine },
    y: { x: sine, y: 0, z: cosine },
    z: { x: cosine, y: sine, z: 0 },
  };
  return { ...addVectors(circle.center, offsetByAxis[circle.axis]), circle };
}

export function createRing(circle: Circle): Loop {
  return Array.from({ length: CIRCLE_SEGMENT_COUNT }, (_, index) =>
    createCircleVertex(circle, (FULL_TURN_RADIANS * index) / CIRCLE_SEGMENT_COUNT),
  );
}
