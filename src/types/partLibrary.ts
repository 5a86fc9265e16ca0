export const PART_KINDS = [
  'brick',
  'plate',
  'jumper',
  'tile',
  'slope45',
  'slope33',
  'slope_inverted',
  'slope30',
  'round',
  'cone',
  'arch',
  'window',
  'wheel_holder',
  'wheel',
  'tire',
  'hole_brick',
  'pin',
  'axle',
  'side_stud_brick',
] as const;

export type PartKind = (typeof PART_KINDS)[number];

/** `[x, z]` in studs from the part's minimum corner. A centered stud has a fractional cell. */
export type Cell = readonly [x: number, z: number];

/** A real part at `quarterTurnCount` 0. One LDU is 1/20 of the stud pitch and 1/8 of a plate. */
export interface LibraryPart {
  code: string;
  kind: PartKind;
  /** The short name that users see, such as "Slope 45° 2 × 2". */
  name: string;
  /** The bounding box without studs. Fractional for wheels, tires, pins and axles. */
  sizeX: number;
  sizeZ: number;
  heightPlates: number;
  topStudCells: readonly Cell[];
  /** The cells that touch the base plane and accept a stud. */
  bottomCells: readonly Cell[];
  /** The distance of each hole's center from the left face. Holes run along z. */
  holeOffsetsLdu: readonly number[];
}

export interface LibraryColor {
  name: string;
  hex: string;
  isTransparent: boolean;
}

export interface PartLibrary {
  parts: readonly LibraryPart[];
  colors: readonly LibraryColor[];
}
