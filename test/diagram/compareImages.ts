import { Resvg } from '@resvg/resvg-js';

import { getModelViewBox } from '@/services/diagram/bounds';
import { isTransparentColor } from '@/services/diagram/paint';
import { buildStepPaths } from '@/services/diagram/stepPaths';

import { BACKGROUND, renderReference } from './referenceRenderer';

export const MIN_ACCURACY = 0.995;

const MAX_IMAGE_SIZE_PIXELS = 600;
const MAX_PIXELS_PER_LDU = 2;

export function createFrame(viewBox) {
  const scale = Math.min(
    MAX_IMAGE_SIZE_PIXELS / Math.max(viewBox.width, viewBox.height),
    MAX_PIXELS_PER_LDU,
  );
  return {
    x: viewBox.x,
    y: viewBox.y,
    scale,
    width: Math.ceil(viewBox.width * scale),
    height: Math.ceil(viewBox.height * scale),
  };
}

/** Rasterizes the renderer's path data with resvg, each path in a color that encodes its label. */
export function renderPaths(paths, { x, y, scale, width, height }, getLabel) {
  const elements = paths.map(
    (path) =>
      `<path d="${path.pathData}" fill="#${getLabel(path).toString(16).padStart(6, '0')}"/>`,
  );
  const viewBox = `${x} ${y} ${width / scale} ${height / scale}`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="${viewBox}" shape-rendering="crispEdges">${elements.join('')}</svg>`;
  const { pixels } = new Resvg(svg, { font: { loadSystemFonts: false } }).render();
  return new Int32Array(width * height).map((_, index) =>
    pixels[4 * index + 3] === 0 ? BACKGROUND : pixels.readUIntBE(4 * index, 3),
  );
}

/** The fraction of equal pixels, among those away from an edge that either image covers. */
export function measureAgreement(expected, actual, { width }) {
  const neighborOffsets = [-width - 1, -width, -width + 1, -1, 1, width - 1, width, width + 1];
  let comparedCount = 0;
  let equalCount = 0;
  expected.forEach((label, index) => {
    const isCovered = label !== BACKGROUND || actual[index] !== BACKGROUND;
    if (isCovered && neighborOffsets.every((offset) => expected[index + offset] === label)) {
      comparedCount += 1;
      equalCount += actual[index] === label ? 1 : 0;
    }
  });
  return equalCount / comparedCount;
}

/** The same compiled views, with each piece's placement index in place of its color. */
function labelPieces(geometry) {
  const placements = geometry.placements.map((placement, index) => ({
    ...placement,
    partId: index,
  }));
  const parts = geometry.placements.map(({ partId }, index) => ({
    ...geometry.parts[partId],
    colorHex: String(index),
  }));
  return { ...geometry, placements, parts };
}

function getPlacementIndex(labeledPath) {
  return Number(labeledPath.colorHex);
}

/** The fraction of pixels that show the right piece. `omitsGlass` checks what lies behind glass. */
export function measureStepAccuracy(geometry, viewIndex, stepIndex, { omitsGlass = false } = {}) {
  const isIncluded = geometry.placements.map(
    ({ partId }) => !(omitsGlass && isTransparentColor(geometry.parts[partId].colorHex)),
  );
  const frame = createFrame(getModelViewBox(geometry, viewIndex, stepIndex));
  const expected = renderReference(geometry, viewIndex, frame, (index) =>
    isIncluded[index] && geometry.placements[index].stepIndex <= stepIndex ? index : undefined,
  );
  const paths = buildStepPaths(labelPieces(geometry), viewIndex, stepIndex).filter(
    (path) => isIncluded[getPlacementIndex(path)],
  );
  return measureAgreement(expected, renderPaths(paths, frame, getPlacementIndex), frame);
}
