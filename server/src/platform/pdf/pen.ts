import { INK, PAGE, type TextStyle } from './document';

export type Pen = PDFKit.PDFDocument;

const BODY_SIZE = 9.5;
export const LINE_GAP = 1;

/** Sets the pen to a style, and gives the options to write or measure with. */
export function applyStyle(pen: Pen, style: TextStyle, width: number): PDFKit.Mixins.TextOptions {
  pen.font(style.bold ? 'bold' : 'regular', style.size ?? BODY_SIZE);
  pen.fillColor(style.colour ?? INK.text);
  return { width, align: style.align ?? 'left', lineGap: LINE_GAP };
}

export function fitsOnPage(pen: Pen, height: number): boolean {
  return pen.y + height <= PAGE.height - PAGE.margin;
}

export function isAtPageTop(pen: Pen): boolean {
  return pen.y <= PAGE.margin;
}

export function makeRoom(pen: Pen, height: number): void {
  if (!fitsOnPage(pen, height) && !isAtPageTop(pen)) pen.addPage();
}
