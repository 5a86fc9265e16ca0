import { bundledCatalog, loadGeometry } from '@/repositories/bundledCatalog';
import { getModelBounds, getStepBounds } from '@/services/diagram/bounds';
import { getViewBoxScale, mergeBounds } from '@/services/diagram/rectangle';
import { VIEW_INDEXES } from '@/types/geometry';
import { createAssembly, createPiece } from '@test/diagram/compilePieces';
import { LARGEST_BLUEPRINT } from '@test/largestBlueprint';

import { getDiagramLayout, hasStepTurnedModel, turnView } from '../camera';
import { fitViewBox, mapToViewport } from '../viewBox';

const VIEWPORT = { width: 288, height: 230 };
const AREA = { x: 10, y: 10, width: 268, height: 210 };
const STUD_WIDTH_LDU = 12;

function getLayout(view, showsWholeModel = false) {
  return getDiagramLayout({ ...view, showsWholeModel, viewport: VIEWPORT });
}

function isInArea(bounds, { viewBox }) {
  const { width, height } = mergeBounds([AREA, mapToViewport(bounds, viewBox, VIEWPORT)]);
  return width < AREA.width + 0.01 && height < AREA.height + 0.01;
}

describe('getDiagramLayout', () => {
  const geometry = loadGeometry(LARGEST_BLUEPRINT.id);
  const lastView = { geometry, stepIndex: geometry.stepViewIndexes.length, viewIndex: 0 };

  it.each(bundledCatalog.blueprints)('keeps every new piece of $title in view', ({ id }) => {
    const geometry = loadGeometry(id);
    const croppedViews = geometry.stepViewIndexes
      .flatMap((_, index) => VIEW_INDEXES.map((viewIndex) => ({ stepIndex: index + 1, viewIndex })))
      .filter(({ stepIndex, viewIndex }) => {
        const layout = getLayout({ geometry, stepIndex, viewIndex });
        return !isInArea(getStepBounds(geometry, viewIndex, stepIndex), layout);
      });

    expect(croppedViews).toEqual([]);
  });

  it("draws the largest model's studs over 14 points wide in most steps on a phone", () => {
    const viewport = { width: 374, height: 370 };

    const studWidths = geometry.stepViewIndexes.map((viewIndex, index) => {
      const view = { geometry, stepIndex: index + 1, viewIndex };
      const { viewBox } = getDiagramLayout({ ...view, showsWholeModel: false, viewport });
      return STUD_WIDTH_LDU * getViewBoxScale(viewBox, viewport);
    });

    expect(studWidths.filter((width) => width > 14).length / studWidths.length).toBeGreaterThan(
      0.85,
    );
  });

  it('fits the whole model on request', () => {
    expect(isInArea(getModelBounds(geometry, 0), getLayout(lastView, true))).toBe(true);
  });

  it('aims the zoom button at a piece when the new pieces lie far apart', () => {
    const pieces = [0, 40].map((x) => createPiece('3001', [x, 0, 0], { stepIndex: 1 }));
    const geometry = { ...createAssembly(pieces), stages: [], stepViewIndexes: [0] };

    const { zoomTarget } = getLayout({ geometry, stepIndex: 1, viewIndex: 0 });

    expect(Math.abs(zoomTarget.x - VIEWPORT.width / 2)).toBeGreaterThan(AREA.width / 3);
  });

  it('lets a pinch zoom out of a cropped model', () => {
    expect(getLayout(lastView).zoomLimits.minScale).toBeLessThan(1);
  });
});

it('does not enlarge a single piece to fill the viewport', () => {
  const piece = { x: 0, y: 0, width: 28, height: 28 };

  const { height } = mapToViewport(piece, fitViewBox(piece, VIEWPORT), VIEWPORT);

  expect(height).toBeLessThan(AREA.height / 2);
});

it.each([
  [0, 1, 1],
  [3, 1, 0],
  [0, -1, 3],
  [2, -8, 2],
])('turns view %i by %i quarter turns to view %i', (viewIndex, quarterTurnCount, expected) => {
  expect(turnView(viewIndex, quarterTurnCount)).toBe(expected);
});

it('reports a turn only on the step whose view differs from the previous one', () => {
  const geometry = { stepViewIndexes: [3, 3, 0, 0] };

  const turningSteps = [1, 2, 3, 4].filter((stepIndex) => hasStepTurnedModel(geometry, stepIndex));

  expect(turningSteps).toEqual([3]);
});
