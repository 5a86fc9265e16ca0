import type { LibraryPart } from '@/types/partLibrary';

import { getFaceTemplate, type FaceTemplate } from './faceTemplate';
import { translateBounds, type Bounds } from './rectangle';
import type { Face } from './shapes/mesh';
import { getPartShape } from './shapes/partShape';
import { addVectors, projectVector, rotateVector, type Vector } from './space';

/** A part in view space: the model is turned so that the viewer is at its front right. */
export interface PartPose {
  part: LibraryPart;
  /** The position of the origin of the part's shape. */
  origin: Vector;
  quarterTurnCount: number;
}

export interface PositionedFace {
  template: FaceTemplate;
  position: Vector;
}

export function positionFace({ surfaces, offset }: Face, pose: PartPose): PositionedFace {
  return {
    template: getFaceTemplate(surfaces, pose.quarterTurnCount),
    position: addVectors(pose.origin, rotateVector(offset, pose.quarterTurnCount)),
  };
}

export function getPieceFace(pose: PartPose, faceIndex: number): PositionedFace {
  return positionFace(getPartShape(pose.part)[faceIndex], pose);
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
