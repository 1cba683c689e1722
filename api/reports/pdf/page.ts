import { PALETTES } from '@/constants/theme';

export type Pdf = PDFKit.PDFDocument;

export const INK = PALETTES.light;
export const MARGIN = 44;
/** Of A4, in points. */
export const CONTENT_WIDTH = 595.28 - 2 * MARGIN;
const CELL_GAP = 8;

export interface Cell {
  text: string;
  /** Of the page's width. */
  share: number;
  colour?: string;
}

export function makeRoom(pdf: Pdf, height: number): void {
  if (pdf.y + height > pdf.page.maxY()) pdf.addPage();
}

export function writeHeading(pdf: Pdf, text: string, size: number): void {
  pdf.font('bold').fontSize(size).fillColor(INK.text).text(text, MARGIN, pdf.y, { width: CONTENT_WIDTH });
  pdf.y += 3;
}

export function writeRemark(pdf: Pdf, text: string): void {
  pdf.font('regular').fontSize(9).fillColor(INK.muted).text(text, MARGIN, pdf.y, { width: CONTENT_WIDTH });
  pdf.y += 6;
}

/** A ruled row whose cells wrap, moved whole to the next page when it does not fit. */
export function writeRow(pdf: Pdf, cells: Cell[], font: 'regular' | 'bold' = 'regular'): void {
  pdf.font(font).fontSize(8.5);
  const widthOf = ({ share }: Cell): number => share * CONTENT_WIDTH - CELL_GAP;
  const textOf = ({ text }: Cell): string => text.replace(/\s+/g, ' ');
  const height = 7 + Math.max(...cells.map((cell) => pdf.heightOfString(textOf(cell), { width: widthOf(cell) })));
  makeRoom(pdf, height);
  const top = pdf.y;
  let left = MARGIN;
  for (const cell of cells) {
    pdf.fillColor(cell.colour ?? INK.text).text(textOf(cell), left, top + 3.5, { width: widthOf(cell) });
    left += cell.share * CONTENT_WIDTH;
  }
  pdf.y = top + height;
  pdf.path(`M${MARGIN},${pdf.y}h${CONTENT_WIDTH}`).lineWidth(0.4).stroke(INK.border);
}
