import { clamp } from '@/utils/math';

import { type Box, doBoxesOverlap, getCrossAxis } from '../../shapes/box';
import type { Body } from './body';
import { type Connector, fitsInside, getConnectorBox } from './connectors';

function doesCylinderHitBox(cylinder: Connector, box: Box): boolean {
  const { axis, center, radius } = cylinder;
  const gaps = (['y', getCrossAxis(axis)] as const).map(
    (dimension) =>
      center[dimension] - clamp(center[dimension], box.minimum[dimension], box.maximum[dimension]),
  );
  return doBoxesOverlap(getConnectorBox(cylinder), box) && Math.hypot(...gaps) < radius;
}

function doCylindersCollide(first: Connector, second: Connector): boolean {
  return (
    !fitsInside(first, second) &&
    !fitsInside(second, first) &&
    doesCylinderHitBox(first, getConnectorBox(second))
  );
}

function doesCylinderHitBody(cylinder: Connector, body: Body): boolean {
  if (body.holes.some((hole) => fitsInside(cylinder, hole))) {
    return false;
  }
  return (
    body.boxes.some((box) => doesCylinderHitBox(cylinder, box)) ||
    body.studs.some(({ box }) => doesCylinderHitBox(cylinder, box)) ||
    body.cylinders.some((other) => doCylindersCollide(cylinder, other))
  );
}

function doesPenetrate(body: Body, target: Body): boolean {
  const unseatedStuds = body.studs.filter(({ key }) => !target.socketKeys.has(key));
  const boxes = [...body.boxes, ...unseatedStuds.map(({ box }) => box)];
  return (
    boxes.some((box) => target.boxes.some((targetBox) => doBoxesOverlap(box, targetBox))) ||
    body.cylinders.some((cylinder) => doesCylinderHitBody(cylinder, target))
  );
}

export function doBodiesCollide(first: Body, second: Body): boolean {
  return (
    doBoxesOverlap(first.bounds, second.bounds) &&
    (doesPenetrate(first, second) || doesPenetrate(second, first))
  );
}
