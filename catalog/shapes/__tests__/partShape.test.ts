import { addVectors, getPartSize } from '@/services/diagram/space';
import { getLibraryPart, LIBRARY_PARTS } from '@/services/partLibrary';

import { getPartShape } from '../partShape';

/** What sticks out of the bounding box: holder pins along x, and a side stud along z. */
const PROTRUSIONS_LDU = { 4600: { x: 28 }, 2926: { x: 28 }, 87087: { z: 4 } };

function listVertices(part) {
  return getPartShape(part).flatMap(({ surfaces, offset }) =>
    surfaces.flatMap(({ facets }) => facets.flat(2).map((vertex) => addVectors(vertex, offset))),
  );
}

function measureExtent(part, axis) {
  const values = listVertices(part).map((vertex) => vertex[axis]);
  return Math.max(...values) - Math.min(...values);
}

describe('getPartShape', () => {
  it.each(LIBRARY_PARTS)('gives $name its real dimensions, within 1 LDU', (part) => {
    const protrusion = {
      x: 0,
      y: part.topStudCells.length > 0 ? 4 : 0,
      z: 0,
      ...PROTRUSIONS_LDU[part.code],
    };
    const expected = addVectors(getPartSize(part), protrusion);

    const errors = ['x', 'y', 'z'].map((axis) =>
      Math.abs(measureExtent(part, axis) - expected[axis]),
    );

    expect(Math.max(...errors)).toBeLessThan(1);
  });

  it.each(['3039', '3298', '3043', '3045', '54200'])(
    'ends slope %s in a lip at the front',
    (code) => {
      const part = getLibraryPart(code);

      const frontVertices = listVertices(part).filter(({ z }) => z === getPartSize(part).z);

      expect(Math.max(...frontVertices.map(({ y }) => y))).toBe(4);
    },
  );

  it('stands an inverted slope on its back row only', () => {
    const baseVertices = listVertices(getLibraryPart('3747')).filter(({ y }) => y === 0);

    expect(Math.max(...baseVertices.map(({ z }) => z))).toBe(20);
  });
});
