import { getModelBounds, getStepBounds } from '@/services/diagram/bounds';
import { getViewBoxScale, mergeBounds, type Bounds, type Size } from '@/services/diagram/rectangle';
import type { ModelGeometry, ViewIndex } from '@/types/geometry';
import { memoizeByReference } from '@/utils/collections';
import { clamp } from '@/utils/math';

/** A stud is then 14 points wide, which can be counted at arm's length. */
const PREFERRED_POINTS_PER_LDU = 1.2;
/** A step gives up this much scale to share a frame with its neighbors or show the whole model. */
const MIN_SCALE_RATIO = 0.72;

export interface StepView {
  geometry: ModelGeometry;
  stepIndex: number;
  viewIndex: ViewIndex;
}

export interface FrameRequest extends StepView {
  /** In points. */
  area: Size;
}

/** Consecutive steps that share a frame. */
interface StepGroup {
  lastStepIndex: number;
  /** Encloses the new pieces of every step. */
  bounds: Bounds;
  /** The lowest scale that every step accepts. */
  minScale: number;
}

const getStepBoundsCache = memoizeByReference<ModelGeometry, Bounds[][]>(() => [[], [], [], []]);

function createStepGroup(
  { geometry, viewIndex, area }: FrameRequest,
  stepIndex: number,
): StepGroup {
  const boundsByStep = getStepBoundsCache(geometry)[viewIndex];
  boundsByStep[stepIndex] ??= getStepBounds(geometry, viewIndex, stepIndex);
  const bounds = boundsByStep[stepIndex];
  const minScale = MIN_SCALE_RATIO * getPreferredScale(bounds, area);
  return { lastStepIndex: stepIndex, bounds, minScale };
}

function getPreferredScale(bounds: Bounds, area: Size): number {
  return Math.min(PREFERRED_POINTS_PER_LDU, getViewBoxScale(bounds, area));
}

/** Also true for step 1 and for the index after the last step. */
function isStageOrViewStart(
  { stages, stepViewIndexes }: ModelGeometry,
  stepIndex: number,
): boolean {
  return (
    stepViewIndexes[stepIndex - 1] !== stepViewIndexes[stepIndex - 2] ||
    stages.some((stage) => stage.firstStepIndex === stepIndex)
  );
}

/** Grouping always runs forward from a fixed step, so it doesn't depend on the previous frame. */
function findStepGroup(request: FrameRequest): StepGroup {
  const { geometry, stepIndex, area } = request;
  let firstStepIndex = stepIndex;
  while (!isStageOrViewStart(geometry, firstStepIndex)) {
    firstStepIndex -= 1;
  }

  let group = createStepGroup(request, firstStepIndex);
  while (!isStageOrViewStart(geometry, group.lastStepIndex + 1)) {
    const nextGroup = createStepGroup(request, group.lastStepIndex + 1);
    const bounds = mergeBounds([group.bounds, nextGroup.bounds]);
    const minScale = Math.max(group.minScale, nextGroup.minScale);
    if (getViewBoxScale(bounds, area) >= minScale) {
      group = { ...nextGroup, bounds, minScale };
    } else if (group.lastStepIndex < stepIndex) {
      group = nextGroup;
    } else {
      break;
    }
  }
  return group;
}

/** The part of `model` of at most `size` that is nearest to being centered on `focus`. */
function cropBounds(model: Bounds, focus: Bounds, size: Size): Bounds {
  const width = Math.min(model.width, size.width);
  const height = Math.min(model.height, size.height);
  return {
    x: clamp(focus.x + (focus.width - width) / 2, model.x, model.x + model.width - width),
    y: clamp(focus.y + (focus.height - height) / 2, model.y, model.y + model.height - height),
    width,
    height,
  };
}

/** The region being worked on: the whole model while its studs stay countable, or else a crop. */
export function getStepFrame(request: FrameRequest): Bounds {
  const { geometry, viewIndex, area } = request;
  const { lastStepIndex, bounds, minScale } = findStepGroup(request);
  const modelBounds = getModelBounds(geometry, viewIndex, lastStepIndex);
  if (getViewBoxScale(modelBounds, area) >= minScale) {
    return modelBounds;
  }
  const scale = getPreferredScale(bounds, area);
  return cropBounds(modelBounds, bounds, {
    width: area.width / scale,
    height: area.height / scale,
  });
}
