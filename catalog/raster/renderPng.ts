import { Resvg } from '@resvg/resvg-js';

export function renderPng(svg: string): Buffer {
  // Scanning the system's fonts is slow, and only contact sheets have captions.
  const font = { loadSystemFonts: svg.includes('<text') };
  return new Resvg(svg, { font }).render().asPng();
}
