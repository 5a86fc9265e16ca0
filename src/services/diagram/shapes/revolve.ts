import { ORIGIN, type Axis } from '../space';
import {
  createFace,
  createRing,
  listEdges,
  reverseLoop,
  Shade,
  type Loop,
  type Shape,
  type Surface,
} from './mesh';

export type ProfilePoint = readonly [radius: number, position: number];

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

/** One face per segment, around an axis through the origin, from its negative end. */
export function revolveProfile(axis: Axis, profile: Profile): Shape {
  const faces = profile
    .slice(1)
    .map((end, index) => createFace(revolveSegment(axis, profile[index], end)));
  const isHole = profile[0][1] > profile[profile.length - 1][1];
  return isHole ? faces.reverse() : faces;
}

/** The same profile on the other side of position 0. */
export function mirrorProfile(profile: Profile): Profile {
  return profile.map(([radius, position]): ProfilePoint => [radius, -position]).reverse();
}
