import { Resvg } from '@resvg/resvg-js';

export function renderPng(svg: string): Buffer {
  // A diagram has no text, and scanning the system's fonts is slow.
  return new Resvg(svg, { font: { loadSystemFonts: false } }).render().asPng();
}
