import {
  createOpening,
  createStep,
  createWindowFrame,
  fillArea,
  fillGableRoof,
  fillHipRoof,
  fillOval,
  fillRing,
  fillSlopeRow,
} from '..';
import { checkColors } from '../../compiler/rules/checkColors';
import { checkConnections } from '../../compiler/rules/checkConnections';
import { checkOverlaps } from '../../compiler/rules/checkOverlaps';
import { simulateBuild } from '../../compiler/simulateBuild';
import { getExtent } from '../footprint';

function listStructuralViolations(...groups) {
  const bodies = simulateBuild([createStep('Text.', groups)]);
  return [...checkColors(bodies), ...checkOverlaps(bodies), ...checkConnections(bodies)];
}

function countCells(pieces) {
  return pieces.map(getExtent).reduce((sum, { sizeX, sizeZ }) => sum + sizeX * sizeZ, 0);
}

describe('floors and walls', () => {
  it('uses the largest piece that fits', () => {
    expect(fillArea('plate', '8x8', 'green', [0, 0, 0])).toHaveLength(1);
  });

  it('uses smaller pieces when the largest does not exist in the color', () => {
    expect(fillArea('plate', '8x8', 'blue', [0, 0, 0])).toHaveLength(2);
  });

  it.each([5, 9, 12, 16, 17, 24])('bonds a wall %i studs long into one body', (length) => {
    const wall = fillArea('brick', `${length}x1`, 'red', [0, 0, 0], { courseCount: 2 });
    expect(listStructuralViolations(wall)).toEqual([]);
  });

  it.each(['4x4', '8x8', '13x7', '20x16'])('bonds a %s ring into one body', (size) => {
    const ring = fillRing('brick', size, 'tan', [-3, 0, -3], { courseCount: 2 });
    expect(listStructuralViolations(ring)).toEqual([]);
  });

  it('bonds two courses of plates into one base', () => {
    const base = fillArea('plate', '32x24', 'green', [-16, 0, -12], { courseCount: 2 });
    expect(listStructuralViolations(base)).toEqual([]);
  });

  it('bonds a round wall into one body', () => {
    const wall = fillOval('brick', '10x10', 'white', [0, 0, 0], { thickness: 2, courseCount: 3 });
    expect(listStructuralViolations(wall)).toEqual([]);
  });

  it('leaves an opening empty', () => {
    const options = { courseCount: 3, openings: [createOpening('2x1', [3, 0, 0], 6)] };
    expect(countCells(fillArea('brick', '8x1', 'red', [0, 0, 0], options))).toBe(20);
  });

  it('builds around a window', () => {
    const options = {
      courseCount: 4,
      around: createWindowFrame('2x1', 'white', [3, 3, 0], 'front'),
    };
    expect(countCells(fillArea('brick', '8x1', 'red', [0, 0, 0], options))).toBe(28);
  });

  it('anchors every overhanging cell on a stud', () => {
    const walls = fillRing('brick', '7x7', 'red', [0, 0, 0], { courseCount: 2 });
    const roof = fillArea('plate', '9x9', 'red', [-1, 6, -1], { on: walls });
    expect(listStructuralViolations(walls, roof)).toEqual([]);
  });
});

describe('roofs', () => {
  const walls = fillRing('brick', '10x8', 'white', [2, 0, 1], { courseCount: 2 });

  it('staggers the seams of a slope row', () => {
    const row = fillSlopeRow('8x2', 'red', [0, 0, 0], 'front', { isStaggered: true });
    expect(row.map(({ x }) => x)).toEqual([0, 2, 6]);
  });

  it.each(['x', 'z'])('fits a gable roof with its ridge along %s onto walls', (ridgeAxis) => {
    const roof = fillGableRoof('10x8', 'red', [2, 6, 1], { ridgeAxis });
    expect(listStructuralViolations(walls, roof)).toEqual([]);
  });

  it('fits a hip roof onto walls', () => {
    expect(listStructuralViolations(walls, fillHipRoof('10x8', 'red', [2, 6, 1]))).toEqual([]);
  });
});
