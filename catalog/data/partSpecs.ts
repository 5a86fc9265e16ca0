import { z } from 'zod';

import { PLATE_HEIGHT_LDU, STUD_PITCH_LDU } from '@/services/diagram/space';
import { type Cell, type LibraryPart, PART_KINDS } from '@/types/partLibrary';

import { type Color, getColorsByLdrawCode } from './colorSpecs';
import { shortenPartName } from './partNames';
import { readCsvRows } from './readCsvRows';

/** The one brick whose hole is cross-shaped. parts.csv lists round holes only. */
export const AXLE_BRICK_CODE = '32064';
const AXLE_BRICK_HOLE_OFFSET_LDU = 20;

/** A library part with `knownColors`, which only the compiler reads. */
export interface PartSpec extends LibraryPart {
  knownColors: readonly Color[];
}

const partRowSchema = z.object({
  design_id: z.string(),
  kind: z.enum(PART_KINDS),
  name: z.string(),
  studs_x: z.string(),
  studs_z: z.string(),
  height_plates: z.string(),
  top_stud_cells: z.string(),
  bottom_extent: z.string(),
  size_ldu_xyz: z.string(),
  side_features_ldu: z.string(),
  known_colors_ldraw: z.string(),
});

type PartRow = z.infer<typeof partRowSchema>;

function parseNumbers(text: string): number[] {
  return (text.match(/[\d.]+/g) ?? []).map(Number);
}

function parseCells(text: string): Cell[] {
  return [...text.matchAll(/([\d.]+):([\d.]+)/g)].map(([, x, z]) => [Number(x), Number(z)]);
}

/** Reads one axis of `bottom_extent`: a range ("x 0-3") or a list ("x 0 and 3 only"). */
function parseExtent(text: string): number[] {
  const [first, last] = parseNumbers(text);
  return text.includes('only')
    ? [first, last]
    : Array.from({ length: last - first + 1 }, (_, offset) => first + offset);
}

function parseBottomCells(row: PartRow): Cell[] {
  if (row.bottom_extent.endsWith('as top')) {
    return parseCells(row.top_stud_cells);
  }
  const [xValues, zValues] = row.bottom_extent.split(';').map(parseExtent);
  return zValues.flatMap((z) => xValues.map((x): Cell => [x, z]));
}

function parseHoleOffsets(row: PartRow): number[] {
  if (row.design_id === AXLE_BRICK_CODE) {
    return [AXLE_BRICK_HOLE_OFFSET_LDU];
  }
  return [...row.side_features_ldu.matchAll(/hole x=(\d+)/g)].map(([, offset]) => Number(offset));
}

function parsePartRow(row: PartRow): PartSpec {
  const [widthLdu, heightLdu, depthLdu] = parseNumbers(row.size_ldu_xyz);
  const isOnGrid = row.studs_x !== '';
  return {
    code: row.design_id,
    kind: row.kind,
    name: shortenPartName(row.design_id, row.name),
    sizeX: isOnGrid ? Number(row.studs_x) : widthLdu / STUD_PITCH_LDU,
    sizeZ: isOnGrid ? Number(row.studs_z) : depthLdu / STUD_PITCH_LDU,
    heightPlates: isOnGrid ? Number(row.height_plates) : heightLdu / PLATE_HEIGHT_LDU,
    topStudCells: parseCells(row.top_stud_cells),
    bottomCells: isOnGrid ? parseBottomCells(row) : [],
    holeOffsetsLdu: parseHoleOffsets(row),
    knownColors: getColorsByLdrawCode(parseNumbers(row.known_colors_ldraw)),
  };
}

export const PART_SPECS: readonly PartSpec[] = readCsvRows('parts.csv', partRowSchema).map(
  parsePartRow,
);

const SPECS_BY_CODE = new Map(PART_SPECS.map((spec) => [spec.code, spec]));

export function getPartSpec(code: string): PartSpec {
  const spec = SPECS_BY_CODE.get(code);
  if (!spec) {
    throw new Error(`parts.csv has no design_id "${code}".`);
  }
  return spec;
}
