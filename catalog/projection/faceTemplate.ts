import { enclosePoints, type Bounds } from '@/services/diagram/rectangle';
import { Shade, type ShadeIndex } from '@/services/diagram/shade';
import {
  AXES,
  getDotProduct,
  ORIGIN,
  projectVector,
  rotateVector,
  TOWARD_VIEWER,
  type Vector,
} from '@/services/diagram/space';
import { groupBy, memoizeByReference } from '@/utils/collections';

import {
  calculateNormal,
  mapVertices,
  type Circle,
  type Facet,
  type Surface,
  type Vertex,
} from '../shapes/mesh';
import type { Contour, Ellipse } from './contour';
import { traceOutline } from './outline';

/** An area of one shade. */
export interface Region {
  shade: ShadeIndex;
  contours: readonly Contour[];
}

/** A face's projection in one orientation, relative to the face's own position. */
export interface FaceTemplate {
  /** Empty for a face that points away from the viewer. */
  regions: readonly Region[];
  bounds: Bounds;
  /** The facets that point toward the viewer, in view space. */
  frontFacets: readonly Facet[];
}

/** Light falls on anything flatter than about 40°, which leaves out a 45° slope. */
const MIN_LIGHT_NORMAL_RATIO = 1.2;
/** Confines the dark band of a cylinder to the right third of its width. */
const MIN_DARK_NORMAL_RATIO = 2;

const getNormal = memoizeByReference(calculateNormal);

function getShade({ x, y, z }: Vector): ShadeIndex {
  if (y > MIN_LIGHT_NORMAL_RATIO * Math.hypot(x, z)) {
    return Shade.Light;
  }
  return x > MIN_DARK_NORMAL_RATIO * Math.max(z, 0.01) ? Shade.Dark : Shade.Medium;
}

/** Finds the principal axes from the projections of two perpendicular radii. */
function projectCircle({ axis, radius }: Circle, quarterTurnCount: number): Ellipse {
  const [first, second] = AXES.filter((other) => other !== axis).map((other) =>
    projectVector(rotateVector({ ...ORIGIN, [other]: radius }, quarterTurnCount)),
  );
  const varianceX = first.x ** 2 + second.x ** 2;
  const varianceY = first.y ** 2 + second.y ** 2;
  const covariance = first.x * first.y + second.x * second.y;
  const spread = Math.hypot(varianceX - varianceY, 2 * covariance);
  return {
    majorRadius: Math.sqrt((varianceX + varianceY + spread) / 2),
    minorRadius: Math.sqrt((varianceX + varianceY - spread) / 2),
    rotationDegrees: (Math.atan2(2 * covariance, varianceX - varianceY) * 90) / Math.PI,
  };
}

function projectPolyline(polyline: readonly Vertex[], quarterTurnCount: number): Contour {
  const getEllipse = memoizeByReference((circle: Circle) =>
    projectCircle(circle, quarterTurnCount),
  );
  return polyline.map((vertex, index) => {
    const { x, y } = projectVector(rotateVector(vertex, quarterTurnCount));
    const circle = vertex.circle === polyline[index + 1]?.circle ? vertex.circle : undefined;
    return { x, y, ellipse: circle && getEllipse(circle) };
  });
}

function cullBackFacets(surface: Surface, quarterTurnCount: number): Surface {
  const towardViewer = rotateVector(TOWARD_VIEWER, -quarterTurnCount);
  const facets = surface.facets.filter(
    (facet) => getDotProduct(getNormal(facet), towardViewer) > 0,
  );
  return { ...surface, facets };
}

/** The lightest shade fills the whole surface, so that no seam opens beside a darker band. */
function createRegions(surface: Surface, quarterTurnCount: number): Region[] {
  const facetsByShade = groupBy(
    surface.facets,
    (facet) => surface.shade ?? getShade(rotateVector(getNormal(facet), quarterTurnCount)),
  );
  const lightestShade = Math.min(...facetsByShade.keys());
  return [...facetsByShade].map(([shade, facets]) => {
    const polylines = traceOutline(
      shade === lightestShade ? surface.facets : facets,
      surface.facets,
    );
    const contours = polylines.map((polyline) => projectPolyline(polyline, quarterTurnCount));
    return { shade, contours };
  });
}

function createFaceTemplate(surfaces: readonly Surface[], quarterTurnCount: number): FaceTemplate {
  const frontSurfaces = surfaces
    .map((surface) => cullBackFacets(surface, quarterTurnCount))
    .filter(({ facets }) => facets.length > 0);
  const regions = frontSurfaces.flatMap((surface) => createRegions(surface, quarterTurnCount));
  return {
    regions,
    bounds: enclosePoints(regions.flatMap(({ contours }) => contours.flat())),
    frontFacets: frontSurfaces
      .flatMap(({ facets }) => facets)
      .map((facet) => mapVertices(facet, (vertex) => rotateVector(vertex, quarterTurnCount))),
  };
}

const getTemplateCache = memoizeByReference<readonly Surface[], FaceTemplate[]>(() => []);

/** `quarterTurnCount` is 0 to 3, relative to the viewer. */
export function getFaceTemplate(
  surfaces: readonly Surface[],
  quarterTurnCount: number,
): FaceTemplate {
  const templates = getTemplateCache(surfaces);
  templates[quarterTurnCount] ??= createFaceTemplate(surfaces, quarterTurnCount);
  return templates[quarterTurnCount];
}
