import { Resvg } from '@resvg/resvg-js';

import { getModelViewBox } from '@/services/diagram/bounds';
import { isTransparentColor } from '@/services/diagram/paint';
import { buildModelPaths, buildStepPaths } from '@/services/diagram/stepPaths';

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

/** The color of each pixel, as a number. */
function renderElements(elements, { x, y, scale, width, height }) {
  const viewBox = `${x} ${y} ${width / scale} ${height / scale}`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="${viewBox}" shape-rendering="crispEdges">${elements.join('')}</svg>`;
  const { pixels } = new Resvg(svg, { font: { loadSystemFonts: false } }).render();
  return new Int32Array(width * height).map((_, index) =>
    pixels[4 * index + 3] === 0 ? BACKGROUND : pixels.readUIntBE(4 * index, 3),
  );
}

/** Rasterizes the renderer's path data with resvg, each path in a color that encodes its label. */
export function renderPaths(paths, frame, getLabel) {
  const elements = paths.map(
    (path) =>
      `<path d="${path.pathData}" fill="#${getLabel(path).toString(16).padStart(6, '0')}"/>`,
  );
  return renderElements(elements, frame);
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

function isGlass({ parts, placements }, placementIndex) {
  return isTransparentColor(parts[placements[placementIndex].partId].colorHex);
}

function getPlacementIndex(labeledPath) {
  return Number(labeledPath.colorHex);
}

/** The fraction of pixels that show the right piece. `omitsGlass` checks what lies behind glass. */
export function measureStepAccuracy(geometry, viewIndex, stepIndex, { omitsGlass = false } = {}) {
  const isIncluded = geometry.placements.map(
    (_, index) => !(omitsGlass && isGlass(geometry, index)),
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

/** The fraction of pixels inside an opaque surface of the finished model that no outline crosses. */
export function measureOutlineAccuracy(geometry, viewIndex) {
  const frame = createFrame(getModelViewBox(geometry, viewIndex));
  let surfaceCount = 0;
  const expected = renderReference(geometry, viewIndex, frame, (index) => {
    surfaceCount += 1;
    return isGlass(geometry, index) ? undefined : surfaceCount;
  });
  const elements = buildModelPaths(geometry, viewIndex)
    .filter(({ colorHex }) => !isTransparentColor(colorHex))
    .map(
      ({ pathData }) =>
        `<path d="${pathData}" fill="#fff" stroke="#000" stroke-width="${1 / frame.scale}" stroke-linejoin="round"/>`,
    );
  const actual = renderElements(elements, frame).map((color, index) =>
    color === 0xffffff ? expected[index] : BACKGROUND,
  );
  return measureAgreement(expected, actual, frame);
}
