import { getPartSize, type Vector } from '@/services/diagram/space';
import type { LibraryPart, PartKind } from '@/types/partLibrary';
import { memoizeByReference } from '@/utils/collections';

import { createBlock, createJumper, createSideStudBrick, createTile } from './blocks';
import { createAxle, createPin } from './connectors';
import { createArch, createWindow } from './frames';
import { createHoleBrick } from './holeBricks';
import type { Shape } from './mesh';
import { createCone, createRoundPart } from './roundParts';
import { createInvertedSlope, createSlope, createWedge } from './slopes';
import { createTire, createWheel, createWheelHolder } from './wheels';

const SHAPE_FACTORIES: Record<PartKind, (part: LibraryPart, size: Vector) => Shape> = {
  brick: createBlock,
  plate: createBlock,
  jumper: createJumper,
  tile: createTile,
  slope45: createSlope,
  slope33: createSlope,
  slope_inverted: createInvertedSlope,
  slope30: createWedge,
  round: createRoundPart,
  cone: createCone,
  arch: createArch,
  window: createWindow,
  wheel_holder: createWheelHolder,
  wheel: createWheel,
  tire: createTire,
  hole_brick: createHoleBrick,
  pin: createPin,
  axle: createAxle,
  side_stud_brick: createSideStudBrick,
};

export const getPartShape = memoizeByReference((part: LibraryPart): Shape =>
  SHAPE_FACTORIES[part.kind](part, getPartSize(part)),
);
