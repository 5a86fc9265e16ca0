import { Shade } from '@/services/diagram/shade';
import { ORIGIN, type Axis } from '@/services/diagram/space';

import {
  createFace,
  createRing,
  listEdges,
  reverseLoop,
  type Loop,
  type Shape,
  type Surface,
} from './mesh';

type ProfilePoint = readonly [radius: number, position: number];

/**
 * A segment that advances along the axis faces outward, and one that returns lines a hole. One
 * whose radius shrinks faces the positive end of the axis.
 */
export type Profile = readonly ProfilePoint[];

function createProfileRing(axis: Axis, [radius, position]: ProfilePoint): Loop {
  return radius === 0 ? [] : createRing({ axis, radius, center: { ...ORIGIN, [axis]: position } });
}

export function revolveSegment(axis: Axis, start: ProfilePoint, end: ProfilePoint): Surface {
  const startRing = createProfileRing(axis, start);
  const endRing = createProfileRing(axis, end);
  const axialLength = end[1] - start[1];
  if (axialLength === 0) {
    return { facets: [[startRing, reverseLoop(endRing)]] };
  }
  const endEdges = listEdges(endRing);
  return {
    facets: listEdges(startRing).map((edge, index) => [[...edge, ...reverseLoop(endEdges[index])]]),
    shade: axialLength < 0 ? Shade.Hole : undefined,
  };
}

/** One face per segment, around an axis through the origin. */
export function revolveProfile(axis: Axis, profile: Profile): Shape {
  return profile
    .slice(1)
    .map((end, index) => createFace(revolveSegment(axis, profile[index], end)));
}

/** The same profile on the other side of position 0. */
export function mirrorProfile(profile: Profile): Profile {
  return profile.map(([radius, position]): ProfilePoint => [radius, -position]).reverse();
}
