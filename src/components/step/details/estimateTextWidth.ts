const NARROW_CHARACTERS = /[ ,.1filrt]/g;
const NARROW_WIDTH_EM = 0.3;
const REGULAR_WIDTH_EM = 0.61;

/** In points, for the app's typeface. Measuring the text would take a second render. */
export function estimateTextWidth(text: string, fontSize: number): number {
  const narrowCount = text.match(NARROW_CHARACTERS)?.length ?? 0;
  const regularCount = text.length - narrowCount;
  return fontSize * (narrowCount * NARROW_WIDTH_EM + regularCount * REGULAR_WIDTH_EM);
}
