import { findLibraryColor } from '@/services/partLibrary';
import { clamp } from '@/utils/math';

import { getBrightness, mixColors } from './colorMixing';
import type { DiagramPath } from './paths';

type PaintKey = Pick<DiagramPath, 'colorHex' | 'shade' | 'isNew' | 'isBold'>;

export interface Paint {
  fill: string;
  fillOpacity: number;
  stroke: string;
}

/** In LDU. */
interface StrokeWidths {
  regular: number;
  bold: number;
}

const WHITE = '#FFFFFF';
const SHADOW_COLOR = '#03050C';
const GLASS_TINT_COLOR = '#8FC6E8';
/** Each is far in hue and brightness from every color that it outlines. */
const HIGHLIGHT_ON_LIGHT_COLOR = '#E6007E';
const HIGHLIGHT_ON_DARK_COLOR = '#FFE600';
/** Replaces a dark `fadeColor`, which would make dark pieces match their background. */
const GRAY_FADE_COLOR = '#848DA3';

const GLASS_OPACITY = 0.64;
const FADE_RATIO = 0.48;
const GRAY_FADE_RATIO = 0.54;
const GLASS_OUTLINE_STRENGTH = 0.62;
/** Makes up for some of the fading, so that earlier studs can still be counted. */
const FADED_OUTLINE_STRENGTH = 1.25;
/** Below this brightness a color has no room for a darker shade, and is lightened first. */
const BLACK_BRIGHTNESS = 0.12;
/** Below this brightness a dark outline would not show. */
const DARK_BRIGHTNESS = 0.26;
const MEDIUM_BRIGHTNESS = 0.45;
/** From this brightness a white outline would not show. */
const LIGHT_BRIGHTNESS = 0.68;
const WHITE_BRIGHTNESS = 0.95;

export function isTransparentColor(colorHex: string): boolean {
  return findLibraryColor(colorHex)?.isTransparent ?? false;
}

function isDarkColor(colorHex: string): boolean {
  return getBrightness(colorHex) < DARK_BRIGHTNESS;
}

/** Black is lifted so that its shades differ, and clear glass is tinted so that it isn't white. */
function getBaseColor(colorHex: string): string {
  const brightness = getBrightness(colorHex);
  if (brightness < BLACK_BRIGHTNESS) {
    return mixColors(colorHex, WHITE, 0.12);
  }
  const isClear = brightness > WHITE_BRIGHTNESS && isTransparentColor(colorHex);
  return isClear ? mixColors(colorHex, GLASS_TINT_COLOR, 0.3) : colorHex;
}

/** Indexed by `ShadeIndex`. White has no lighter shade, so its medium one is darker. */
function listShades(baseColor: string): string[] {
  const mediumRatio = getBrightness(baseColor) > WHITE_BRIGHTNESS ? 0.08 : 0.03;
  return [
    mixColors(baseColor, WHITE, 0.14),
    mixColors(baseColor, SHADOW_COLOR, mediumRatio),
    mixColors(baseColor, SHADOW_COLOR, 0.34 - 0.14 * getBrightness(baseColor)),
    mixColors(baseColor, SHADOW_COLOR, 0.62 - 0.2 * getBrightness(baseColor)),
  ];
}

/** `strength` scales the outline's contrast with the fill; 1 is the regular outline. */
function getOutlineColor(baseColor: string, strength: number): string {
  return isDarkColor(baseColor)
    ? mixColors(baseColor, WHITE, 0.4 * strength)
    : mixColors(baseColor, SHADOW_COLOR, 0.7 * strength);
}

function getBoldOutlineColor(baseColor: string, fadeColor?: string): string {
  const brightness = getBrightness(baseColor);
  if (!fadeColor) {
    return brightness < MEDIUM_BRIGHTNESS ? HIGHLIGHT_ON_DARK_COLOR : HIGHLIGHT_ON_LIGHT_COLOR;
  }
  if (isDarkColor(fadeColor)) {
    return brightness < LIGHT_BRIGHTNESS ? WHITE : SHADOW_COLOR;
  }
  return isDarkColor(baseColor) ? mixColors(baseColor, WHITE, 0.6) : SHADOW_COLOR;
}

function getFadedColor(colorHex: string, fadeColor: string): string {
  return isDarkColor(fadeColor)
    ? mixColors(colorHex, GRAY_FADE_COLOR, GRAY_FADE_RATIO)
    : mixColors(colorHex, fadeColor, FADE_RATIO);
}

function createPaint({ colorHex, shade, isNew, isBold }: PaintKey, fadeColor?: string): Paint {
  const baseColor = getBaseColor(colorHex);
  const isGlass = isTransparentColor(colorHex);
  const fill = listShades(baseColor)[shade];
  const fillOpacity = isGlass ? GLASS_OPACITY : 1;
  if (isBold) {
    return { fill, fillOpacity, stroke: getBoldOutlineColor(baseColor, fadeColor) };
  }
  if (fadeColor && !isNew) {
    const stroke = getFadedColor(getOutlineColor(baseColor, FADED_OUTLINE_STRENGTH), fadeColor);
    return { fill: getFadedColor(fill, fadeColor), fillOpacity, stroke };
  }
  return {
    fill,
    fillOpacity,
    stroke: getOutlineColor(baseColor, isGlass ? GLASS_OUTLINE_STRENGTH : 1),
  };
}

const paintCache = new Map<string, Paint>();

/**
 * With the background's color as `fadeColor`, earlier pieces fade and new ones keep their color.
 * Without it, all pieces keep their color and new ones are outlined in a highlight color.
 */
export function getPaint(path: PaintKey, fadeColor?: string): Paint {
  const key = `${path.colorHex} ${path.shade} ${path.isNew} ${path.isBold} ${fadeColor}`;
  const paint = paintCache.get(key) ?? createPaint(path, fadeColor);
  paintCache.set(key, paint);
  return paint;
}

/** Lines grow with `scale` (points per LDU), between a hairline and the weight of a pen. */
export function getStrokeWidths(scale: number): StrokeWidths {
  return {
    regular: clamp(0.75 * scale, 0.3, 1.4) / scale,
    bold: clamp(1.4 * scale, 0.9, 2.6) / scale,
  };
}
