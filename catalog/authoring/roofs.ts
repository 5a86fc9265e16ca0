import type { Color } from '../data/colorSpecs';
import { BRICK_HEIGHT_PLATES } from '../data/dimensions';
import { getSideAxis, listIndexes, parseSize, rotateFootprint } from './footprint';
import { FAMILIES } from './partFamilies';
import { createCornerSlope, createPiece } from './parts';
import { addMirrorX, addMirrorZ, flattenGroup, rotateGroup, translateGroup } from './transforms';
import { type Axis, type Piece, type Position, type Side, SIDES, type Size } from './types';

interface RowOptions {
  family?: 'slope' | 'invertedSlope' | 'ridge';
  /** Starts with a narrower piece, so that the seams miss those of an unstaggered row. */
  isStaggered?: boolean;
}

/** A row of the widest slopes that exist in `color`. */
export function fillSlopeRow(
  size: Size,
  color: Color,
  [x, y, z]: Position,
  facing: Side,
  { family = 'slope', isStaggered = false }: RowOptions = {},
): Piece[] {
  const turnCount = SIDES.indexOf(facing);
  const { sizeX: length, sizeZ: run } = rotateFootprint(parseSize(size), turnCount);
  const specs = FAMILIES[family]
    .filter((spec) => spec.sizeZ === run && spec.knownColors.includes(color))
    .sort((first, second) => second.sizeX - first.sizeX);
  const pieces: Piece[] = [];
  let offset = 0;
  while (offset < length) {
    const maxWidth = isStaggered && offset === 0 ? Math.min(2, length) : length - offset;
    const spec = specs.find(({ sizeX }) => sizeX <= maxWidth);
    if (!spec) {
      throw new Error(`No ${family} in ${color} fits a row of size ${size} facing ${facing}.`);
    }
    const position: Position =
      getSideAxis(facing) === 'z' ? [x + offset, y, z] : [x, y, z + offset];
    pieces.push(createPiece(spec.code, color, position, turnCount));
    offset += spec.sizeX;
  }
  return pieces;
}

/** A gable roof at the origin, with its ridge along x. */
function createGableRoof(length: number, span: number, color: Color): Piece[] {
  const courseCount = span / 2 - 1;
  const courses = listIndexes(courseCount).map((index) => {
    const y = index * BRICK_HEIGHT_PLATES;
    const isStaggered = index % 2 === 1;
    const backRow = fillSlopeRow(`${length}x2`, color, [0, y, index], 'back', { isStaggered });
    return addMirrorZ(backRow, span / 2);
  });
  const ridgePosition: Position = [0, courseCount * BRICK_HEIGHT_PLATES, courseCount];
  const ridgeRow = fillSlopeRow(`${length}x2`, color, ridgePosition, 'front', {
    family: 'ridge',
  });
  return flattenGroup([courses, ridgeRow]);
}

/** Two 45° faces that meet at a ridge, with open ends. The span across the ridge must be even. */
export function fillGableRoof(
  size: Size,
  color: Color,
  position: Position,
  { ridgeAxis }: { ridgeAxis: Axis },
): Piece[] {
  const turnCount = ridgeAxis === 'x' ? 0 : 1;
  const { sizeX: length, sizeZ: span } = rotateFootprint(parseSize(size), turnCount);
  if (span % 2 !== 0) {
    throw new Error(`A gable roof of size ${size} has an odd span of ${span} across its ridge.`);
  }
  const roof = createGableRoof(length, span, color);
  return translateGroup(rotateGroup(roof, turnCount, [length / 2, length / 2]), position);
}

function createHipCourse(sizeX: number, sizeZ: number, color: Color): Piece[] {
  const corner = createCornerSlope(color, [0, 0, 0], 'backLeft');
  const backRow = sizeX > 4 ? fillSlopeRow(`${sizeX - 4}x2`, color, [2, 0, 0], 'back') : [];
  const leftRow = sizeZ > 4 ? fillSlopeRow(`2x${sizeZ - 4}`, color, [0, 0, 2], 'left') : [];
  return [
    ...addMirrorZ([addMirrorX(corner, sizeX / 2), backRow], sizeZ / 2),
    ...addMirrorX(leftRow, sizeX / 2),
  ];
}

/** Four 45° faces. By default it rises until they meet, and leaves their top studs uncovered. */
export function fillHipRoof(
  size: Size,
  color: Color,
  [x, y, z]: Position,
  { courseCount = Infinity }: { courseCount?: number } = {},
): Piece[] {
  const { sizeX, sizeZ } = parseSize(size);
  const maxCourseCount = Math.floor(Math.min(sizeX, sizeZ) / 2) - 1;
  return listIndexes(Math.min(courseCount, maxCourseCount)).flatMap((index) =>
    translateGroup(createHipCourse(sizeX - 2 * index, sizeZ - 2 * index, color), [
      x + index,
      y + index * BRICK_HEIGHT_PLATES,
      z + index,
    ]),
  );
}
