import { AXLE_BRICK_CODE, getPartSpec, PART_SPECS, type PartSpec } from '../data/partSpecs';

export const CORNER_CODES = { brick: '2357', plate: '2420', slope: '3045' };

function selectByName(pattern: RegExp): PartSpec[] {
  return PART_SPECS.filter((spec) => pattern.test(spec.name));
}

/** Within a family, a footprint and an orientation identify one part. */
export const FAMILIES = {
  brick: selectByName(/^Brick/),
  plate: selectByName(/^Plate/),
  tile: selectByName(/^Tile/),
  grille: selectByName(/^Grille/),
  jumper: selectByName(/^Jumper/),
  slope: selectByName(/^Slope/),
  invertedSlope: selectByName(/^Inverted Slope/),
  ridge: selectByName(/^Ridge/),
  roundBrick: selectByName(/^Round Brick/),
  roundPlate: selectByName(/^Round Plate/),
  roundTile: selectByName(/^Round Tile/),
  cone: selectByName(/^Cone/),
  arch: selectByName(/^Arch 1 × \d$/),
  tallArch: selectByName(/^Arch 1 × \d × 2$/),
  windowFrame: selectByName(/^Window .* 2$/),
  tallWindowFrame: selectByName(/^Window .* 3$/),
  headlightBrick: selectByName(/^Headlight/),
  sideStudBrick: selectByName(/^Side-Stud/),
  holedBrick: selectByName(/^Holed/),
  twoHoleBrick: selectByName(/^Two-Hole/),
  axleBrick: [getPartSpec(AXLE_BRICK_CODE)],
  wheelHolder: selectByName(/^Wheel Holder/),
};

export type Family = keyof typeof FAMILIES;
