import { getModelBounds, getStepBounds } from '@/services/diagram/bounds';
import { getViewBoxScale, mergeBounds, type Bounds, type Size } from '@/services/diagram/rectangle';
import type { ModelGeometry, ViewIndex } from '@/types/geometry';
import { memoizeByReference } from '@/utils/collections';
import { clamp } from '@/utils/math';

/** A stud is 12 LDU wide: 20 points on a typical phone, and from 14 to 26 on other screens. */
const PREFERRED_FRAME_LENGTH_LDU = 210;
const MIN_PREFERRED_POINTS_PER_LDU = 1.2;
const MAX_PREFERRED_POINTS_PER_LDU = 2.2;
/** A step accepts this fraction of its preferred scale to share a frame with its neighbors. */
const MIN_SCALE_RATIO = 0.7;
/** A model that fits at this scale is never cropped, because its studs can still be counted. */
const WHOLE_MODEL_POINTS_PER_LDU = 0.8;

export interface StepView {
  geometry: ModelGeometry;
  stepIndex: number;
  viewIndex: ViewIndex;
}

interface FrameRequest extends StepView {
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
  const scale = clamp(
    Math.min(area.width, area.height) / PREFERRED_FRAME_LENGTH_LDU,
    MIN_PREFERRED_POINTS_PER_LDU,
    MAX_PREFERRED_POINTS_PER_LDU,
  );
  return Math.min(scale, getViewBoxScale(bounds, area));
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
  if (getViewBoxScale(modelBounds, area) >= Math.min(minScale, WHOLE_MODEL_POINTS_PER_LDU)) {
    return modelBounds;
  }
  const scale = getPreferredScale(bounds, area);
  return cropBounds(modelBounds, bounds, {
    width: area.width / scale,
    height: area.height / scale,
  });
}
