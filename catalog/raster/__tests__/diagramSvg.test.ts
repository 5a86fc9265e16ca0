import { Resvg } from '@resvg/resvg-js';

import { compilePieces, createPiece } from '@test/diagram/compilePieces';

import { createModelSvg, createStepSvg } from '../diagramSvg';
import { renderPng } from '../renderPng';

const geometry = compilePieces([createPiece('3001', [0, 0, 0]), createPiece('3024', [0, 3, 0])]);
const options = { viewIndex: 0, width: 120, height: 90 };

function readPixel(svg, x, y) {
  const start = 4 * (y * options.width + x);
  const { pixels } = new Resvg(svg, { font: { loadSystemFonts: false } }).render();
  const [red, green, blue, alpha] = pixels.subarray(start, start + 4);
  return { red, green, blue, alpha };
}

describe('raster diagrams', () => {
  it('renders a PNG of the requested size', () => {
    const png = renderPng(createModelSvg(geometry, options));

    expect([png.readUInt32BE(16), png.readUInt32BE(20)]).toEqual([120, 90]);
  });

  it('leaves the background transparent', () => {
    const svg = createModelSvg(geometry, options);

    expect([readPixel(svg, 0, 0).alpha, readPixel(svg, 60, 45).alpha]).toEqual([0, 255]);
  });

  it('fades earlier pieces toward white unless fading is off', () => {
    const faded = createStepSvg(geometry, { ...options, stepIndex: 2 });
    const unfaded = createStepSvg(geometry, {
      ...options,
      stepIndex: 2,
      fadesEarlierPieces: false,
    });

    expect(readPixel(faded, 50, 65).green).toBeGreaterThan(readPixel(unfaded, 50, 65).green + 50);
  });
});
