import { getLibraryPart } from '@/services/partLibrary';

export const QUARTER_TURN_COUNTS = [0, 1, 2, 3];

export function isSideMounted(part) {
  return ['wheel', 'tire', 'pin', 'axle'].includes(part.kind);
}

/** The part after `quarterTurnCount` turns. `forward` is the `[x, z]` that its front points along. */
export function turnPart(part, quarterTurnCount) {
  if (quarterTurnCount === 0) {
    return { ...part, forward: [0, 1] };
  }
  const shape = turnPart(part, quarterTurnCount - 1);
  const turnCell = ([x, z]) => [z, shape.sizeX - 1 - x];
  return {
    ...shape,
    sizeX: shape.sizeZ,
    sizeZ: shape.sizeX,
    topStudCells: shape.topStudCells.map(turnCell),
    bottomCells: shape.bottomCells.map(turnCell),
    forward: [shape.forward[1], -shape.forward[0]],
  };
}

/** The part of a shape's orientation that its box, studs and underside don't reveal. */
function getFeatureDirection({ kind, forward }) {
  if (['slope30', 'side_stud_brick'].includes(kind)) {
    return forward;
  }
  return ['slope45', 'wheel_holder', 'hole_brick'].includes(kind) ? forward.map(Math.abs) : [];
}

/** Equal for two assemblies that differ only by a translation and by their parts' symmetries. */
export function normalizeAssembly({ parts, placements }) {
  return placements.map((placement) => {
    const { code, colorHex } = parts[placement.partId];
    const shape = turnPart(getLibraryPart(code), placement.quarterTurnCount);
    return JSON.stringify({
      code,
      colorHex,
      position: ['x', 'y', 'z'].map((axis) =>
        Number((placement[axis] - placements[0][axis]).toFixed(3)),
      ),
      size: [shape.sizeX, shape.sizeZ],
      studs: [...shape.topStudCells].sort(),
      underside: [...shape.bottomCells].sort(),
      direction: getFeatureDirection(shape),
    });
  });
}

/** Each of `pieces` is `{ code }` with any of a placement's fields and `colorHex`. */
export function createAssembly(pieces) {
  const parts = {};
  const placements = pieces.map(({ code, colorHex = '#C91A09', ...fields }, index) => {
    const partId = `${code}${colorHex}`;
    parts[partId] = { code, colorHex };
    return { partId, stepIndex: index + 1, x: 0, y: 0, z: 0, quarterTurnCount: 0, ...fields };
  });
  return { parts, placements };
}
