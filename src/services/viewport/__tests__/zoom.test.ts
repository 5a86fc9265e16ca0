import { mapToViewport } from '../viewBox';
import {
  getOverviewZoom,
  getZoomLimits,
  invertZoom,
  MAX_ZOOM_SCALE,
  NO_ZOOM,
  panZoom,
  scaleZoom,
  snapZoom,
  toggleZoom,
  zoomViewBox,
} from '../zoom';

const VIEWPORT = { width: 400, height: 300 };
const CENTER = { x: 200, y: 150 };
const LIMITS = getZoomLimits(VIEWPORT);
const WIDE_LIMITS = getZoomLimits(VIEWPORT, { x: -400, y: 0, width: 800, height: 300 });
const ZOOM = { scale: 2, x: -120, y: -80 };

function applyZoom({ scale, x, y }, point) {
  return { x: point.x * scale + x, y: point.y * scale + y };
}

it('fits the whole extent in the viewport at the overview zoom', () => {
  const zoom = getOverviewZoom(WIDE_LIMITS);

  expect([-400, 400].map((x) => applyZoom(zoom, { x, y: 0 }).x)).toEqual([0, VIEWPORT.width]);
});

describe('scaleZoom', () => {
  it('keeps the content under the focal point in position', () => {
    const focalPoint = { x: 300, y: 60 };
    const contentPoint = applyZoom(invertZoom(ZOOM), focalPoint);

    expect(applyZoom(scaleZoom(ZOOM, 1.5, focalPoint, LIMITS), contentPoint)).toEqual(focalPoint);
  });

  it('stops at the maximum scale', () => {
    expect(scaleZoom(ZOOM, 100, CENTER, LIMITS).scale).toBe(MAX_ZOOM_SCALE);
  });

  it('does not shrink content that fits the viewport', () => {
    expect(scaleZoom(ZOOM, 0.1, CENTER, LIMITS)).toEqual(NO_ZOOM);
  });

  it('shrinks overflowing content until it fits', () => {
    expect(scaleZoom(NO_ZOOM, 0.1, CENTER, WIDE_LIMITS)).toMatchObject({ scale: 0.5, x: 200 });
  });
});

describe('panZoom', () => {
  it('follows the finger', () => {
    expect(panZoom(ZOOM, { x: 10, y: -20 }, LIMITS)).toEqual({ scale: 2, x: -110, y: -100 });
  });

  it('stops at the edges of the content', () => {
    expect(panZoom(ZOOM, { x: 9999, y: -9999 }, LIMITS)).toEqual({ scale: 2, x: 0, y: -300 });
  });

  it('reaches content outside the unzoomed viewport', () => {
    expect(panZoom(ZOOM, { x: 9999, y: 0 }, WIDE_LIMITS).x).toBe(800);
  });
});

describe('snapZoom', () => {
  it('undoes a zoom that is barely visible', () => {
    expect(snapZoom({ scale: 1.05, x: -8, y: -4 })).toEqual(NO_ZOOM);
  });

  it('keeps a deliberate zoom', () => {
    expect(snapZoom(ZOOM)).toEqual(ZOOM);
  });
});

describe('toggleZoom', () => {
  it('centers the point', () => {
    const point = { x: 250, y: 100 };

    expect(applyZoom(toggleZoom(NO_ZOOM, point, LIMITS), point)).toEqual(CENTER);
  });

  it('undoes a zoom', () => {
    expect(toggleZoom(ZOOM, CENTER, LIMITS)).toEqual(NO_ZOOM);
  });
});

it('redraws a piece exactly where the zoomed picture showed it', () => {
  const viewBox = { x: -50, y: 20, width: 200, height: 150 };
  const piece = { x: 30, y: 70, width: 10, height: 10 };

  const redrawnPiece = mapToViewport(piece, zoomViewBox(viewBox, ZOOM, VIEWPORT), VIEWPORT);

  expect(redrawnPiece).toMatchObject(applyZoom(ZOOM, mapToViewport(piece, viewBox, VIEWPORT)));
});
