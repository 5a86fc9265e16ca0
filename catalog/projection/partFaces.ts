import type { PartPose } from '@/services/diagram/pieces';
import { translateBounds, type Bounds } from '@/services/diagram/rectangle';
import { addVectors, projectVector, rotateVector, type Vector } from '@/services/diagram/space';
import { memoizeByReference } from '@/utils/collections';

import type { Face } from '../shapes/mesh';
import { getPartShape } from '../shapes/partShape';
import { countTenths, createSubpath, type Subpath } from './contour';
import { getFaceTemplate, type FaceTemplate, type Region } from './faceTemplate';

export interface PositionedFace {
  template: FaceTemplate;
  position: Vector;
  isDetail: boolean;
}

export function positionFace(
  { surfaces, offset, isDetail = false }: Face,
  pose: PartPose,
): PositionedFace {
  return {
    template: getFaceTemplate(surfaces, pose.quarterTurnCount),
    position: addVectors(pose.origin, rotateVector(offset, pose.quarterTurnCount)),
    isDetail,
  };
}

export function listPieceFaces(pose: PartPose): PositionedFace[] {
  return getPartShape(pose.part).map((face) => positionFace(face, pose));
}

export function isFrontFace({ template }: PositionedFace): boolean {
  return template.regions.length > 0;
}

export function getFaceBounds({ template, position }: PositionedFace): Bounds {
  return translateBounds(template.bounds, projectVector(position));
}

const getRegionSubpaths = memoizeByReference(({ contours }: Region): Subpath[] =>
  contours.map(createSubpath),
);

/** The subpaths of `region`, at the position of `face`. */
export function listSubpaths(region: Region, face: PositionedFace): Subpath[] {
  const { x, y } = projectVector(face.position);
  return getRegionSubpaths(region).map(({ xTenths, yTenths, commands }) => ({
    xTenths: xTenths + countTenths(x),
    yTenths: yTenths + countTenths(y),
    commands,
  }));
}
