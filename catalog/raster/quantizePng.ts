import sharp from 'sharp';

/** A flat-shaded model fits a 256-color palette, which takes about a third of the bytes. */
export function quantizePng(png: Buffer): Promise<Buffer> {
  return sharp(png).png({ palette: true, dither: 0 }).toBuffer();
}
