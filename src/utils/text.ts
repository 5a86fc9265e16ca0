/** More than any bundled model's title or part name has. */
const MAX_ABBREVIATED_CODE_POINT_COUNT = 28;

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** For a name inside a sentence, where `numberOfLines` would truncate the words after it. */
export function abbreviateName(name: string): string {
  const prefix = Array.from(name).slice(0, MAX_ABBREVIATED_CODE_POINT_COUNT).join('');
  return prefix === name ? name : `${prefix.trimEnd()}…`;
}

/** Keeps a size such as "2 × 4" on one line. */
export function preventDimensionBreaks(text: string): string {
  return text.replaceAll(' × ', '\u00A0×\u00A0');
}
