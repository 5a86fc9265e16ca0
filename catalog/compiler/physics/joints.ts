import type { Axis } from '../../authoring/types';
import { doBoxesOverlap, TOLERANCE_LDU } from '../../shapes/box';
import type { Body } from './body';
import { type Connector, fitsInside, measureEngagement } from './connectors';

/** How a piece is held: on studs below it, by its studs in a piece above, or along an axis. */
export type JointKind = 'below' | 'above' | Axis;

const MIN_ENGAGEMENT_LDU = 10;

function isSeatedIn(lower: Body, upper: Body): boolean {
  return lower.studs.some(({ key }) => upper.socketKeys.has(key));
}

function isGrippedBy(inner: Connector, outer: Connector): boolean {
  // A holder's pin passes through a tire without touching it.
  const isLoose = inner.kind === 'holder_pin' && outer.kind === 'tire';
  const isEngaged = measureEngagement(inner, outer) > MIN_ENGAGEMENT_LDU - TOLERANCE_LDU;
  return isEngaged && !isLoose && fitsInside(inner, outer);
}

function findInsertionAxis(inner: Body, outer: Body): Axis | undefined {
  const bores = [...outer.holes, ...outer.cylinders];
  return inner.cylinders.find((cylinder) => bores.some((bore) => isGrippedBy(cylinder, bore)))
    ?.axis;
}

export function findJointKind(body: Body, other: Body): JointKind | undefined {
  if (!doBoxesOverlap(body.bounds, other.bounds)) {
    return undefined;
  }
  if (isSeatedIn(other, body)) {
    return 'below';
  }
  if (isSeatedIn(body, other)) {
    return 'above';
  }
  return findInsertionAxis(body, other) ?? findInsertionAxis(other, body);
}
