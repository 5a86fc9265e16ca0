import { PLATE_HEIGHT_LDU, STUD_PITCH_LDU, type Vector } from '@/services/diagram/space';
import type { Cell } from '@/types/partLibrary';

import { listCells, locateCell } from '../../authoring/footprint';
import type { Piece } from '../../authoring/types';
import { HOLE_DEPTH_LDU, STUD_HEIGHT_LDU, STUD_RADIUS_LDU } from '../../data/dimensions';
import { getPartSpec, type PartSpec } from '../../data/partSpecs';
import { type Box, createCenteredBox, getBoundingBox } from '../../shapes/box';
import { type Connector, getConnectorBox, listCylinders, listHoles } from './connectors';

export interface Stud {
  /** Equal to the key of the socket that the stud is seated in. */
  key: string;
  box: Box;
}

/** A piece's collision volumes and connectors, in LDU. */
export interface Body {
  piece: Piece;
  spec: PartSpec;
  bounds: Box;
  boxes: readonly Box[];
  studs: readonly Stud[];
  socketKeys: ReadonlySet<string>;
  cylinders: readonly Connector[];
  holes: readonly Connector[];
}

/** The free height under the raised cells ("x:z") that clear more than a stud, by part code. */
const CLEARANCES_LDU: Readonly<Record<string, Readonly<Record<string, number>>>> = {
  '3455': { '2:0': 12, '3:0': 12 },
  '6182': { '1:0': 20, '2:0': 20 },
  '4287': { '0:2': 8 },
  '3747': { '0:2': 8, '1:2': 8 },
};

/** The headlight brick's side stud is recessed; this brick's enters the neighboring cell. */
const PROTRUDING_STUD_BRICK_CODE = '87087';

function hasCell(cells: readonly Cell[], x: number, z: number): boolean {
  return cells.some((cell) => cell[0] === x && cell[1] === z);
}

function getCellCenter(piece: Piece, cell: Cell, heightLdu: number): Vector {
  const [x, z] = locateCell(piece, cell);
  return {
    x: (x + 0.5) * STUD_PITCH_LDU,
    y: piece.y * PLATE_HEIGHT_LDU + heightLdu,
    z: (z + 0.5) * STUD_PITCH_LDU,
  };
}

function getPointKey({ x, y, z }: Vector): string {
  return [x, y, z].map(Math.round).join(' ');
}

function createColumn(base: Vector, halfWidth: number, height: number): Box {
  const center = { ...base, y: base.y + height / 2 };
  return createCenteredBox(center, { x: halfWidth, y: height / 2, z: halfWidth });
}

function listSolidCells(spec: PartSpec): readonly Cell[] {
  const hasRaisedCells = spec.kind === 'arch' || spec.kind === 'slope_inverted';
  return hasRaisedCells ? listCells(spec) : spec.bottomCells;
}

function createCellBox(piece: Piece, spec: PartSpec, cell: Cell): Box {
  const clearance = hasCell(spec.bottomCells, ...cell)
    ? 0
    : (CLEARANCES_LDU[spec.code]?.[cell.join(':')] ?? STUD_HEIGHT_LDU);
  const height = spec.heightPlates * PLATE_HEIGHT_LDU - clearance;
  return createColumn(getCellCenter(piece, cell, clearance), STUD_PITCH_LDU / 2, height);
}

function createSideStudBox(piece: Piece, spec: PartSpec): Box {
  const offsetZ = 0.5 + (STUD_HEIGHT_LDU - STUD_RADIUS_LDU) / STUD_PITCH_LDU;
  const bottom = spec.heightPlates * PLATE_HEIGHT_LDU - HOLE_DEPTH_LDU - STUD_RADIUS_LDU;
  const base = getCellCenter(piece, [0, offsetZ], bottom);
  return createColumn(base, STUD_RADIUS_LDU, 2 * STUD_RADIUS_LDU);
}

/** A stud fits each bottom cell, and the tube at the center of any four of them. */
function listSocketCells({ bottomCells }: PartSpec): Cell[] {
  const tubeCells = bottomCells
    .filter(([x, z]) =>
      listCells({ sizeX: 2, sizeZ: 2 }, x, z).every((cell) => hasCell(bottomCells, ...cell)),
    )
    .map(([x, z]): Cell => [x + 0.5, z + 0.5]);
  return [...bottomCells, ...tubeCells];
}

export function createBody(piece: Piece): Body {
  const spec = getPartSpec(piece.code);
  const boxes = listSolidCells(spec).map((cell) => createCellBox(piece, spec, cell));
  if (spec.code === PROTRUDING_STUD_BRICK_CODE) {
    boxes.push(createSideStudBox(piece, spec));
  }
  const studs = spec.topStudCells.map((cell) => {
    const base = getCellCenter(piece, cell, spec.heightPlates * PLATE_HEIGHT_LDU);
    return { key: getPointKey(base), box: createColumn(base, STUD_RADIUS_LDU, STUD_HEIGHT_LDU) };
  });
  const cylinders = listCylinders(piece);
  const sockets = listSocketCells(spec).map((cell) => getCellCenter(piece, cell, 0));
  return {
    piece,
    spec,
    bounds: getBoundingBox([
      ...boxes,
      ...studs.map(({ box }) => box),
      ...cylinders.map(getConnectorBox),
    ]),
    boxes,
    studs,
    socketKeys: new Set(sockets.map(getPointKey)),
    cylinders,
    holes: listHoles(piece),
  };
}
