/** The corner that the viewer stands at: front right, back right, back left, front left. */
export type ViewIndex = 0 | 1 | 2 | 3;

export const VIEW_INDEXES: readonly ViewIndex[] = [0, 1, 2, 3];

export type QuarterTurnCount = 0 | 1 | 2 | 3;

/** One piece of a model. Right is +x, up is +y and front is +z. */
export interface Placement {
  partId: string;
  stepIndex: number;
  /** The minimum corner of the rotated footprint, in studs. */
  x: number;
  /** The underside, in plates. */
  y: number;
  z: number;
  quarterTurnCount: QuarterTurnCount;
}

interface PartAppearance {
  code: string;
  colorHex: string;
}

/** Pieces in build order, with the library part and color that each `partId` stands for. */
export interface Assembly {
  parts: Readonly<Record<string, PartAppearance>>;
  placements: readonly Placement[];
}

export interface Stage {
  name: string;
  firstStepIndex: number;
  lastStepIndex: number;
}

/** What shows of each face in each step of one view, as packed integers. */
export type CompiledView = readonly number[];

export interface CompiledViews {
  /** Indexed by `ViewIndex`. */
  views: readonly CompiledView[];
  /** The distinct pieces of SVG path data that `views` refer to. */
  pathFragments: readonly string[];
}

export interface ModelGeometry extends Assembly, CompiledViews {
  /** Consecutive and covering every step. A model without named stages has exactly one. */
  stages: readonly Stage[];
  /** The view of step `n` is at index `n - 1`. */
  stepViewIndexes: readonly ViewIndex[];
  /** The view of the thumbnail, and the first view of the finished model. */
  bestViewIndex: ViewIndex;
}
