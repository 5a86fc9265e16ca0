export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** Keeps a size such as "2 × 4" on one line. */
export function preventDimensionBreaks(text: string): string {
  return text.replaceAll(' × ', '\u00A0×\u00A0');
}
