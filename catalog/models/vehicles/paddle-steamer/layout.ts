/** Each deck level is the top face of that deck's plates. */
export const MAIN_DECK_Y = 5;
export const SALOON_DECK_Y = 16;
export const TOP_DECK_Y = 27;

export const LEFT_EDGE_X = -5;
export const STERN_Z = -15;
/** The superstructure's front row of studs. */
export const FRONT_ROW_Z = 14;

/** The superstructure is five bays long, each the span of one arch. */
export const BAY_LENGTH_STUDS = 6;

export function getBayZ(bayIndex: number): number {
  return STERN_Z + bayIndex * BAY_LENGTH_STUDS;
}
