import { enclosePoints, hasIntersection, translateBounds } from '@/services/diagram/rectangle';
import {
  addVectors,
  getDotProduct,
  projectVector,
  scaleVector,
  subtractVectors,
  type Vector,
} from '@/services/diagram/space';
import { memoizeByReference } from '@/utils/collections';

import type { Contour } from '../projection/contour';
import type { FaceTemplate, Region } from '../projection/faceTemplate';
import { getFaceBounds, type PositionedFace } from '../projection/partFaces';
import { doBoxesOverlap } from '../shapes/box';
import { calculateNormal, listEdges, mapVertices, type Facet, type Loop } from '../shapes/mesh';
import { getFaceBox } from './faceBoxes';
import { convertToLdu, createPolygon, hasArea, intersectPolygons, type Polygon } from './polygons';
import { subtractContours } from './subtractContours';

/** Keeps floating-point error from putting one of two coplanar facets in front. */
const PLANE_THICKNESS_LDU = 1e-6;

/** The part of `loop` at a positive distance, by the Sutherland–Hodgman algorithm. */
function clipLoop(loop: Loop, getDistance: (vertex: Vector) => number): Loop {
  return listEdges(loop).flatMap(([start, end]) => {
    const [startDistance, endDistance] = [start, end].map(getDistance);
    const vertices = startDistance > 0 ? [start] : [];
    if (startDistance > 0 !== endDistance > 0) {
      const ratio = startDistance / (startDistance - endDistance);
      vertices.push(addVectors(start, scaleVector(subtractVectors(end, start), ratio)));
    }
    return vertices;
  });
}

function projectFacet(facet: Facet): Polygon[] {
  return facet.map((loop) => createPolygon(loop.map(projectVector)));
}

/** For each facet of `back`, its overlap with the part of `front` on the near side of its plane. */
function listCoveredAreas(front: PositionedFace, back: PositionedFace): Polygon[] {
  const offset = subtractVectors(front.position, back.position);
  const frontLoops = mapVertices(front.template.frontFacets.flat(), (vertex) =>
    addVectors(vertex, offset),
  );
  return back.template.frontFacets.flatMap((facet) => {
    const normal = calculateNormal(facet);
    const planeOffset = getDotProduct(normal, facet.flat()[0]) + PLANE_THICKNESS_LDU;
    const nearerLoops = frontLoops.map((loop) =>
      clipLoop(loop, (vertex) => getDotProduct(normal, vertex) - planeOffset),
    );
    return intersectPolygons(projectFacet(facet), projectFacet(nearerLoops));
  });
}

/** The contours of `face`, relative to the projection of `origin`. */
function getSilhouette({ template, position }: PositionedFace, origin: Vector): Contour[] {
  const offset = projectVector(subtractVectors(position, origin));
  return template.regions
    .flatMap(({ contours }) => contours)
    .map((contour) =>
      contour.map(({ x, y, ellipse }) => ({ x: x + offset.x, y: y + offset.y, ellipse })),
    );
}

// Pieces sit on the stud grid, so the same two templates meet at the same offset many times.
const getCoverageCache = memoizeByReference((_front: FaceTemplate) =>
  memoizeByReference((_back: FaceTemplate) => new Map<string, boolean>()),
);

export function coversAnyArea(front: PositionedFace, back: PositionedFace): boolean {
  const cache = getCoverageCache(front.template)(back.template);
  const { x, y, z } = subtractVectors(front.position, back.position);
  const key = `${x} ${y} ${z}`;
  const covers = cache.get(key) ?? hasArea(listCoveredAreas(front, back));
  cache.set(key, covers);
  return covers;
}

/** What `front` hides of `back`, relative to `back`. The contours may reach past it. */
function listOccludingContours(front: PositionedFace, back: PositionedFace): Contour[] {
  if (!doBoxesOverlap(getFaceBox(front), getFaceBox(back))) {
    return getSilhouette(front, back.position);
  }
  if (!coversAnyArea(front, back)) {
    return [];
  }
  // Two faces cover each other where one passes through the other, as an axle through a brick.
  return coversAnyArea(back, front)
    ? listCoveredAreas(front, back).map((polygon) => polygon.map(convertToLdu))
    : getSilhouette(front, back.position);
}

function subtractFaces(
  region: Region,
  face: PositionedFace,
  occluders: readonly PositionedFace[],
): Region {
  if (region.contours.length === 0 || occluders.length === 0) {
    return region;
  }
  const bounds = translateBounds(
    enclosePoints(region.contours.flat()),
    projectVector(face.position),
  );
  const subtrahend = occluders
    .filter((front) => hasIntersection(getFaceBounds(front), bounds))
    .flatMap((front) => listOccludingContours(front, face));
  return subtrahend.length > 0
    ? { shade: region.shade, contours: subtractContours(region.contours, subtrahend) }
    : region;
}

/** What shows of `region`, which lies on `face`. `canCover` holds for each of `occluders`. */
export function subtractOccluders(
  region: Region,
  face: PositionedFace,
  occluders: readonly PositionedFace[],
): Region {
  // Studs have many edges, and the bodies usually leave nothing for them to hide.
  const bodies = occluders.filter(({ isDetail }) => !isDetail);
  const details = occluders.filter(({ isDetail }) => isDetail);
  return subtractFaces(subtractFaces(region, face, bodies), face, details);
}
