import { getFaceBounds, isFrontFace, listPieceFaces } from '@/services/diagram/partFaces';
import type {
  CompiledTemplate,
  PartProjection,
  PartProjections,
} from '@/services/diagram/partProjection';
import { mergeBounds, type Bounds } from '@/services/diagram/rectangle';
import { ORIGIN, projectVector, type Point } from '@/services/diagram/space';
import type { LibraryPart } from '@/types/partLibrary';

const QUARTER_TURN_COUNTS = [0, 1, 2, 3];

/** Removes floating-point error, so that equal templates serialize to the same text. */
function roundLength(lengthLdu: number): number {
  return Math.round(lengthLdu * 1000) / 1000;
}

function roundPoint({ x, y }: Point): Point {
  return { x: roundLength(x), y: roundLength(y) };
}

function roundBounds(bounds: Bounds): Bounds {
  return {
    ...roundPoint(bounds),
    width: roundLength(bounds.width),
    height: roundLength(bounds.height),
  };
}

function compileTemplate({ regions, bounds }: CompiledTemplate): CompiledTemplate {
  return {
    regions: regions.map(({ shade, subpaths }) => ({
      shade,
      subpaths: subpaths.map(({ start, commands }) => ({ start: roundPoint(start), commands })),
    })),
    bounds: roundBounds(bounds),
  };
}

/** Projects each part in each orientation. Equal face templates are stored once. */
export function compilePartProjections(parts: readonly LibraryPart[]): PartProjections {
  const templates: CompiledTemplate[] = [];
  const indexesByJson = new Map<string, number>();

  function internTemplate(template: CompiledTemplate): number {
    const json = JSON.stringify(template);
    const index = indexesByJson.get(json) ?? templates.length;
    indexesByJson.set(json, index);
    templates[index] = template;
    return index;
  }

  function projectPart(part: LibraryPart, quarterTurnCount: number): PartProjection {
    const faces = listPieceFaces({ part, origin: ORIGIN, quarterTurnCount });
    const offsets = faces.map(({ position }) => roundPoint(projectVector(position)));
    return {
      bounds: roundBounds(mergeBounds(faces.filter(isFrontFace).map(getFaceBounds))),
      templateIndexes: faces.map(({ template }) => internTemplate(compileTemplate(template))),
      offsetsX: offsets.map(({ x }) => x),
      offsetsY: offsets.map(({ y }) => y),
    };
  }

  const projectionsByCode = Object.fromEntries(
    parts.map((part) => [
      part.code,
      QUARTER_TURN_COUNTS.map((quarterTurnCount) => projectPart(part, quarterTurnCount)),
    ]),
  );
  return { templates, projectionsByCode };
}
