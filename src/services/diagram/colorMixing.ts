export function parseChannels(hex: string): number[] {
  return [1, 3, 5].map((index) => parseInt(hex.slice(index, index + 2), 16));
}

/** Mixes two `#RRGGBB` colors: a `ratio` of 0 gives `hex`, and 1 gives `targetHex`. */
export function mixColors(hex: string, targetHex: string, ratio: number): string {
  const targetChannels = parseChannels(targetHex);
  const digits = parseChannels(hex)
    .map((channel, index) => Math.round(channel + (targetChannels[index] - channel) * ratio))
    .map((channel) => channel.toString(16).padStart(2, '0'));
  return `#${digits.join('').toUpperCase()}`;
}

/** The Rec. 601 luma of a `#RRGGBB` color, from 0 to 1. */
export function getBrightness(hex: string): number {
  const [red, green, blue] = parseChannels(hex);
  return (0.299 * red + 0.587 * green + 0.114 * blue) / 255;
}
