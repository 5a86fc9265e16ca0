import { PLATE_HEIGHT_LDU, STUD_PITCH_LDU, type Vector } from '@/services/diagram/space';

import { getExtent } from '../../authoring/footprint';
import { getHoleCenter } from '../../authoring/sideParts';
import type { Axis, Piece } from '../../authoring/types';
import { HOLDER_PIN_DEPTH_LDU, HOLDER_PIN_LENGTH_LDU } from '../../data/dimensions';
import { AXLE_BRICK_CODE, getPartSpec } from '../../data/partSpecs';
import {
  areClose,
  type Box,
  createCenteredBox,
  getCrossAxis,
  TOLERANCE_LDU,
} from '../../shapes/box';

type ConnectorKind = 'hole' | 'axle_hole' | 'pin' | 'axle' | 'holder_pin' | 'wheel' | 'tire';

/** A horizontal cylinder that joins pieces from the side. Lengths are in LDU. */
export interface Connector {
  kind: ConnectorKind;
  axis: Axis;
  center: Vector;
  length: number;
  radius: number;
}

const HOLE_RADIUS_LDU = 6;
/** Includes the boss at the pin's base, which reaches below the holder. */
const HOLDER_PIN_RADIUS_LDU = 5;

function convertToLdu(x: number, y: number, z: number): Vector {
  return { x: x * STUD_PITCH_LDU, y: y * PLATE_HEIGHT_LDU, z: z * STUD_PITCH_LDU };
}

function getCenter(piece: Piece): Vector {
  const { x, y, z, sizeX, heightPlates, sizeZ } = getExtent(piece);
  return convertToLdu(x + sizeX / 2, y + heightPlates / 2, z + sizeZ / 2);
}

function rotateAxis(axis: Axis, piece: Piece): Axis {
  return piece.quarterTurnCount % 2 === 0 ? axis : getCrossAxis(axis);
}

export function listHoles(piece: Piece): Connector[] {
  return getPartSpec(piece.code).holeOffsetsLdu.map((_, holeIndex) => ({
    kind: piece.code === AXLE_BRICK_CODE ? 'axle_hole' : 'hole',
    axis: rotateAxis('z', piece),
    center: convertToLdu(...getHoleCenter(piece, holeIndex)),
    length: STUD_PITCH_LDU,
    radius: HOLE_RADIUS_LDU,
  }));
}

function listHolderPins(piece: Piece): Connector[] {
  const axis = rotateAxis('x', piece);
  const center = getCenter(piece);
  const y = (piece.y + 1) * PLATE_HEIGHT_LDU - HOLDER_PIN_DEPTH_LDU;
  const distance = (getPartSpec(piece.code).sizeX * STUD_PITCH_LDU + HOLDER_PIN_LENGTH_LDU) / 2;
  return [-distance, distance].map((offset) => ({
    kind: 'holder_pin',
    axis,
    center: { ...center, y, [axis]: center[axis] + offset },
    length: HOLDER_PIN_LENGTH_LDU,
    radius: HOLDER_PIN_RADIUS_LDU,
  }));
}

/** The solid connectors of a piece. A wheel, tire, pin or axle is one such cylinder. */
export function listCylinders(piece: Piece): Connector[] {
  const { kind, sizeX, sizeZ, heightPlates } = getPartSpec(piece.code);
  const shape = { center: getCenter(piece), radius: (heightPlates * PLATE_HEIGHT_LDU) / 2 };
  switch (kind) {
    case 'wheel':
    case 'tire':
      return [{ ...shape, kind, axis: rotateAxis('z', piece), length: sizeZ * STUD_PITCH_LDU }];
    case 'pin':
    case 'axle':
      return [{ ...shape, kind, axis: rotateAxis('x', piece), length: sizeX * STUD_PITCH_LDU }];
    case 'wheel_holder':
      return listHolderPins(piece);
    default:
      return [];
  }
}

export function getConnectorBox({ axis, center, length, radius }: Connector): Box {
  return createCenteredBox(center, { x: radius, y: radius, z: radius, [axis]: length / 2 });
}

function measureAxialDistance(first: Connector, second: Connector): number {
  return Math.abs(first.center[first.axis] - second.center[first.axis]);
}

/** How far one connector reaches into the other; 0 unless they share a center line. */
export function measureEngagement(first: Connector, second: Connector): number {
  const crossAxis = getCrossAxis(first.axis);
  const isCoaxial =
    first.axis === second.axis &&
    areClose(first.center.y, second.center.y) &&
    areClose(first.center[crossAxis], second.center[crossAxis]);
  const reach = (first.length + second.length) / 2 - measureAxialDistance(first, second);
  return isCoaxial ? Math.max(reach, 0) : 0;
}

/** Whether `inner` is aligned with the bore of `outer`, and of a kind that the bore takes. */
export function fitsInside(inner: Connector, outer: Connector): boolean {
  if (measureEngagement(inner, outer) === 0) {
    return false;
  }
  switch (inner.kind) {
    case 'pin':
      // The collar at a pin's center cannot enter a hole.
      return (
        outer.kind === 'hole' &&
        measureAxialDistance(inner, outer) > outer.length / 2 - TOLERANCE_LDU
      );
    case 'axle':
      return outer.kind === 'hole' || outer.kind === 'axle_hole';
    case 'holder_pin':
      return outer.kind === 'wheel' || outer.kind === 'tire';
    case 'wheel':
      return outer.kind === 'tire' && areClose(inner.length, outer.length);
    default:
      return false;
  }
}
