import { STUD_PITCH_LDU, type Vector } from '@/services/diagram/space';
import type { LibraryPart } from '@/types/partLibrary';

import { createBox, createSection, extrudeSection, type SectionPoint } from './extrude';
import { translateShape, type Shape } from './mesh';
import { createTopStuds, OPEN_STUD, SIDE_STUD } from './studs';

const GRILLE_CODE = '2412';
const GRILLE_GROOVE_STARTS_LDU = [4, 12];
const GRILLE_GROOVE_WIDTH_LDU = 4;
/** Shallow enough to cover the studs below. */
const GRILLE_GROOVE_DEPTH_LDU = 3.5;

const HEADLIGHT_CODE = '4070';
const HEADLIGHT_LEDGE_LDU = 4;

function createCornerBody(size: Vector): Shape {
  const footprint = createSection('y', [
    [0, 0],
    [STUD_PITCH_LDU, 0],
    [STUD_PITCH_LDU, STUD_PITCH_LDU],
    [size.x, STUD_PITCH_LDU],
    [size.x, size.z],
    [0, size.z],
  ]);
  return extrudeSection(footprint, 'y', size.y);
}

function createGrille(size: Vector): Shape {
  const floorY = size.y - GRILLE_GROOVE_DEPTH_LDU;
  const grooves = GRILLE_GROOVE_STARTS_LDU.flatMap((z): SectionPoint[] => [
    [z, size.y],
    [z, floorY],
    [z + GRILLE_GROOVE_WIDTH_LDU, floorY],
    [z + GRILLE_GROOVE_WIDTH_LDU, size.y],
  ]);
  const section = createSection('x', [
    [0, 0],
    [0, size.y],
    ...grooves,
    [size.z, size.y],
    [size.z, 0],
  ]);
  return extrudeSection(section, 'x', size.x);
}

function createHeadlightBody(size: Vector): Shape {
  const recessZ = size.z - HEADLIGHT_LEDGE_LDU;
  const section = createSection('x', [
    [0, 0],
    [size.z, 0],
    [size.z, HEADLIGHT_LEDGE_LDU],
    [recessZ, HEADLIGHT_LEDGE_LDU],
    [recessZ, size.y],
    [0, size.y],
  ]);
  return [...extrudeSection(section, 'x', size.x), ...createSideStud(size, recessZ)];
}

function createSideStud(size: Vector, z: number): Shape {
  return translateShape(SIDE_STUD, { x: size.x / 2, y: size.y - STUD_PITCH_LDU / 2, z });
}

export function isCornerBlock({ kind, topStudCells, sizeX, sizeZ }: LibraryPart): boolean {
  return (kind === 'brick' || kind === 'plate') && topStudCells.length < sizeX * sizeZ;
}

/** A brick or a plate. */
export function createBlock(part: LibraryPart, size: Vector): Shape {
  const body = isCornerBlock(part) ? createCornerBody(size) : createBox(size);
  return [...body, ...createTopStuds(part)];
}

export function createJumper(part: LibraryPart, size: Vector): Shape {
  return [...createBox(size), ...createTopStuds(part, OPEN_STUD)];
}

export function createTile(part: LibraryPart, size: Vector): Shape {
  return part.code === GRILLE_CODE ? createGrille(size) : createBox(size);
}

export function createSideStudBrick(part: LibraryPart, size: Vector): Shape {
  const body =
    part.code === HEADLIGHT_CODE
      ? createHeadlightBody(size)
      : [...createBox(size), ...createSideStud(size, size.z)];
  return [...body, ...createTopStuds(part)];
}
