// A z-buffer that shares only the part meshes with the renderer. Its placement, camera, and
// rasterizing are its own: it casts one ray per pixel at every facet, and culls nothing.
import { getPartShape } from '@/services/diagram/shapes/partShape';
import { getLibraryPart } from '@/services/partLibrary';

export const BACKGROUND = -1;

/** The signs of x and z at the viewer's corner, by view index. */
const CORNER_SIGNS = [
  [1, 1],
  [1, -1],
  [-1, -1],
  [-1, 1],
];

function dot(first, second) {
  return first[0] * second[0] + first[1] * second[1] + first[2] * second[2];
}

/** Returns a function from model space to `[x, y, nearness]`, the first two in pixels. */
function createCamera(viewIndex, frame) {
  const [signX, signZ] = CORNER_SIGNS[viewIndex];
  const right = [0.7 * signZ, 0, -0.7 * signX];
  const down = [0.35 * signX, -0.875, 0.35 * signZ];
  const backward = [0.612 * signX, 0.5, 0.612 * signZ];
  return (position) => [
    (dot(position, right) - frame.x) * frame.scale,
    (dot(position, down) - frame.y) * frame.scale,
    dot(position, backward),
  ];
}

function toModelSpace([x, y, z], part, placement) {
  const width = part.sizeX * 20;
  const depth = part.sizeZ * 20;
  const [turnedX, turnedZ] = [
    [x, z],
    [z, width - x],
    [width - x, depth - z],
    [depth - z, x],
  ][placement.quarterTurnCount];
  return [turnedX + placement.x * 20, y + placement.y * 8, turnedZ + placement.z * 20];
}

function isInside(edges, x, y) {
  let crossingCount = 0;
  for (const { start, end } of edges) {
    const crossesRow = start[1] > y !== end[1] > y;
    if (crossesRow && x < start[0] + ((y - start[1]) / (end[1] - start[1])) * (end[0] - start[0])) {
      crossingCount += 1;
    }
  }
  return crossingCount % 2 === 1;
}

function sumCrossProducts(edges) {
  return [
    [1, 2],
    [2, 0],
    [0, 1],
  ].map(([first, second]) =>
    edges.reduce(
      (sum, { start, end }) => sum + start[first] * end[second] - start[second] * end[first],
      0,
    ),
  );
}

function getPixelRange(edges, axis, size) {
  const values = edges.map(({ start }) => start[axis]);
  return [Math.max(Math.floor(Math.min(...values)), 0), Math.min(Math.max(...values), size - 1)];
}

function drawPolygon(image, loops, label) {
  const edges = loops.flatMap((loop) =>
    loop.map((start, index) => ({ start, end: loop[(index + 1) % loop.length] })),
  );
  const normal = sumCrossProducts(edges);
  const planeOffset = dot(normal, edges[0].start);
  const [left, right] = getPixelRange(edges, 0, image.width);
  const [top, bottom] = getPixelRange(edges, 1, image.height);
  for (let row = top; row <= bottom; row += 1) {
    for (let column = left; column <= right; column += 1) {
      const x = column + 0.5;
      const y = row + 0.5;
      const nearness = (planeOffset - normal[0] * x - normal[1] * y) / normal[2];
      const index = row * image.width + column;
      if (nearness > image.nearnesses[index] && isInside(edges, x, y)) {
        image.nearnesses[index] = nearness;
        image.labels[index] = label;
      }
    }
  }
}

/** The label of the nearest face at each pixel. A face whose label is undefined is left out. */
export function renderReference(assembly, viewIndex, frame, getLabel) {
  const project = createCamera(viewIndex, frame);
  const image = {
    ...frame,
    labels: new Int32Array(frame.width * frame.height).fill(BACKGROUND),
    nearnesses: new Float64Array(frame.width * frame.height).fill(-Infinity),
  };
  assembly.placements.forEach((placement, placementIndex) => {
    const part = getLibraryPart(assembly.parts[placement.partId].code);
    getPartShape(part).forEach(({ surfaces, offset }, faceIndex) => {
      const label = getLabel(placementIndex, faceIndex);
      const facets = label === undefined ? [] : surfaces.flatMap((surface) => surface.facets);
      const toPixel = ({ x, y, z }) =>
        project(toModelSpace([x + offset.x, y + offset.y, z + offset.z], part, placement));
      facets.forEach((facet) =>
        drawPolygon(
          image,
          facet.map((loop) => loop.map(toPixel)),
          label,
        ),
      );
    });
  });
  return image.labels;
}
