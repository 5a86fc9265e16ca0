// A z-buffer that shares only the part meshes with the renderer. Its placement, camera and
// rasterizing are its own: it tests every pixel against every facet, and culls nothing.
import { getLibraryPart } from '@/services/partLibrary';

import { getPartShape } from '../../catalog/shapes/partShape';

// Looking up a global is slow in Jest's sandbox, and these are called for every facet.
const { floor, max, min } = Math;

export const BACKGROUND = -1;

/** The viewer's corner, by view index. */
const CORNERS = [
  { x: 1, z: 1 },
  { x: 1, z: -1 },
  { x: -1, z: -1 },
  { x: -1, z: 1 },
];

/** Returns x and y in pixels, and a z that grows toward the viewer. */
function toScreenSpace({ x, y, z }, corner, frame) {
  const rightward = x * corner.z - z * corner.x;
  const forward = x * corner.x + z * corner.z;
  return {
    x: (0.7 * rightward - frame.x) * frame.scale,
    y: (0.35 * forward - 0.875 * y - frame.y) * frame.scale,
    z: 0.612 * forward + 0.5 * y,
  };
}

function toModelSpace(vertex, offset, part, placement) {
  let point = { x: vertex.x + offset.x, z: vertex.z + offset.z };
  for (let turnIndex = 0; turnIndex < placement.quarterTurnCount; turnIndex += 1) {
    const width = 20 * (turnIndex % 2 === 0 ? part.sizeX : part.sizeZ);
    point = { x: point.z, z: width - point.x };
  }
  return {
    x: point.x + 20 * placement.x,
    y: vertex.y + offset.y + 8 * placement.y,
    z: point.z + 20 * placement.z,
  };
}

function createPolygon(loops) {
  const { x, y } = loops.find((loop) => loop.length > 0)[0];
  const box = { left: x, right: x, top: y, bottom: y };
  const normal = { x: 0, y: 0, z: 0 };
  const edges = [];
  loops.forEach((loop) =>
    loop.forEach((start, index) => {
      const end = loop[(index + 1) % loop.length];
      edges.push({ start, end });
      normal.x += start.y * end.z - start.z * end.y;
      normal.y += start.z * end.x - start.x * end.z;
      normal.z += start.x * end.y - start.y * end.x;
      box.left = min(box.left, end.x);
      box.right = max(box.right, end.x);
      box.top = min(box.top, end.y);
      box.bottom = max(box.bottom, end.y);
    }),
  );
  return { box, normal, edges };
}

function isInside(edges, x, y) {
  let crossingCount = 0;
  for (const { start, end } of edges) {
    const crossesRow = start.y > y !== end.y > y;
    if (crossesRow && x < start.x + ((y - start.y) / (end.y - start.y)) * (end.x - start.x)) {
      crossingCount += 1;
    }
  }
  return crossingCount % 2 === 1;
}

function drawPolygon({ width, height, labels, zBuffer }, { box, normal, edges }, label) {
  const anchor = edges[0].start;
  for (let row = max(floor(box.top), 0); row < min(box.bottom, height); row += 1) {
    for (let column = max(floor(box.left), 0); column < min(box.right, width); column += 1) {
      const x = column + 0.5;
      const y = row + 0.5;
      const z = anchor.z - (normal.x * (x - anchor.x) + normal.y * (y - anchor.y)) / normal.z;
      const index = row * width + column;
      if (z > zBuffer[index] && isInside(edges, x, y)) {
        zBuffer[index] = z;
        labels[index] = label;
      }
    }
  }
}

/** The label of the nearest surface at each pixel. One whose label is undefined is left out. */
export function renderReference(assembly, viewIndex, frame, getLabel) {
  const { width, height } = frame;
  const labels = new Int32Array(width * height).fill(BACKGROUND);
  const zBuffer = new Float64Array(width * height).fill(-Infinity);
  assembly.placements.forEach((placement, placementIndex) => {
    const part = getLibraryPart(assembly.parts[placement.partId].code);
    getPartShape(part).forEach(({ surfaces, offset }, faceIndex) => {
      const project = (vertex) =>
        toScreenSpace(toModelSpace(vertex, offset, part, placement), CORNERS[viewIndex], frame);
      for (const { facets } of surfaces) {
        const label = getLabel(placementIndex, faceIndex);
        for (const facet of label === undefined ? [] : facets) {
          const polygon = createPolygon(facet.map((loop) => loop.map(project)));
          drawPolygon({ width, height, labels, zBuffer }, polygon, label);
        }
      }
    });
  });
  return labels;
}
