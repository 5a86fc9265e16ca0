import { Resvg } from '@resvg/resvg-js';

interface SheetCell {
  /** A square SVG document of the sheet's `pictureSize`. */
  svg: string;
  heading: string;
  caption: string;
}

interface SheetLayout {
  columnCount: number;
  pictureSize: number;
}

const FONT_PATH =
  require.resolve('@expo-google-fonts/plus-jakarta-sans/500Medium/PlusJakartaSans_500Medium.ttf');
const FONT_SIZE_PIXELS = 15;
const LINE_HEIGHT_PIXELS = 19;
const MARGIN_PIXELS = 10;
const CAPTION_LINE_PATTERN = /\S.{0,47}(?=\s|$)/g;

function escapeXml(text: string): string {
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
}

function listTextLines({ heading, caption }: SheetCell): string[] {
  return [heading, ...(caption.match(CAPTION_LINE_PATTERN) ?? [])];
}

function formatCell(cell: SheetCell, pictureSize: number): string {
  const lines = listTextLines(cell).map((line, index) => {
    const y = pictureSize + (index + 1) * LINE_HEIGHT_PIXELS;
    return `<text y="${y}" fill="${index === 0 ? '#0369A1' : '#14141F'}">${escapeXml(line)}</text>`;
  });
  return cell.svg + lines.join('');
}

export function renderContactSheet(
  cells: readonly SheetCell[],
  { columnCount, pictureSize }: SheetLayout,
): Buffer {
  const lineCount = Math.max(...cells.map((cell) => listTextLines(cell).length));
  const cellWidth = pictureSize + 2 * MARGIN_PIXELS;
  const cellHeight = cellWidth + lineCount * LINE_HEIGHT_PIXELS;
  const groups = cells.map((cell, index) => {
    const x = (index % columnCount) * cellWidth + MARGIN_PIXELS;
    const y = Math.floor(index / columnCount) * cellHeight + MARGIN_PIXELS;
    return `<g transform="translate(${x} ${y})">${formatCell(cell, pictureSize)}</g>`;
  });
  const width = columnCount * cellWidth;
  const height = Math.ceil(cells.length / columnCount) * cellHeight;
  const svg =
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" ` +
    `font-size="${FONT_SIZE_PIXELS}">${groups.join('')}</svg>`;
  const font = { fontFiles: [FONT_PATH], loadSystemFonts: false };
  return new Resvg(svg, { background: '#F1F3F8', font }).render().asPng();
}
