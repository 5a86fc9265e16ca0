import { TOWARD_VIEWER } from '@/services/diagram/space';
import { memoizeByReference } from '@/utils/collections';

import type { FaceTemplate } from '../projection/faceTemplate';
import type { PositionedFace } from '../projection/partFaces';
import { getBoundingBox, TOLERANCE_LDU, translateBox, type Box } from '../shapes/box';

// Read once, because `canCover` runs for every pair of pieces.
const { x: sightX, y: sightY, z: sightZ } = TOWARD_VIEWER;
const { max } = Math;

const getTemplateBox = memoizeByReference(({ frontFacets }: FaceTemplate): Box =>
  getBoundingBox(frontFacets.flat(2).map((vertex) => ({ minimum: vertex, maximum: vertex }))),
);

export function getFaceBox({ template, position }: PositionedFace): Box {
  return translateBox(getTemplateBox(template), position);
}

/** Whether `back` would run into `front` on its way to the viewer, and not just graze it. */
export function canCover(front: Box, back: Box): boolean {
  // The distances at which the two boxes start to overlap along each axis.
  const entryX = (front.minimum.x - back.maximum.x) / sightX;
  const entryY = (front.minimum.y - back.maximum.y) / sightY;
  const entryZ = (front.minimum.z - back.maximum.z) / sightZ;
  return (
    (front.maximum.x - back.minimum.x) / sightX > max(0, entryY, entryZ) + TOLERANCE_LDU &&
    (front.maximum.y - back.minimum.y) / sightY > max(0, entryX, entryZ) + TOLERANCE_LDU &&
    (front.maximum.z - back.minimum.z) / sightZ > max(0, entryX, entryY) + TOLERANCE_LDU
  );
}
