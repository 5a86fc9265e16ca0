import { compileViews } from '../../catalog/visibility/compileViews';

export const RED = '#C91A09';
export const GLASS = '#AEEFEC';

/** Unless it has a `stepIndex`, each piece is a step of its own. */
export function createPiece(code, [x, y, z], options = {}) {
  return { code, x, y, z, quarterTurnCount: 0, colorHex: RED, ...options };
}

export function createAssembly(pieces) {
  return {
    parts: Object.fromEntries(
      pieces.map(({ code, colorHex }, index) => [`part-${index}`, { code, colorHex }]),
    ),
    placements: pieces.map(({ x, y, z, quarterTurnCount, stepIndex }, index) => ({
      partId: `part-${index}`,
      stepIndex: stepIndex ?? index + 1,
      x,
      y,
      z,
      quarterTurnCount,
    })),
  };
}

export function compilePieces(pieces) {
  const assembly = createAssembly(pieces);
  return {
    ...assembly,
    stages: [],
    stepViewIndexes: [],
    bestViewIndex: 0,
    ...compileViews(assembly),
  };
}
