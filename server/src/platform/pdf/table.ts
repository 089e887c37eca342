import { CONTENT_WIDTH, INK, PAGE, type PdfCell, type PdfTable } from './document';
import { applyStyle, fitsOnPage, LINE_GAP, makeRoom, type Pen } from './pen';

const TABLE_SIZE = 8.5;
const PADDING = { x: 5, y: 3.5 };
const ROOM_BEFORE = { left: 0, justify: 0, center: 0.5, right: 1 };

/** Most cells are one line, which is placed here without the cost of pdfkit's word wrapping. */
function placeCell(pen: Pen, cell: Exclude<PdfCell, string>, x: number, width: number) {
  const wrapped = applyStyle(pen, cell, width);
  const room = /[\n\r\u00ad]/.test(cell.text) ? -1 : width - pen.widthOfString(cell.text);
  if (room < 0 || cell.text === '') {
    // A height keeps pdfkit from turning the page in the middle of a row.
    const options = { ...wrapped, height: PAGE.height };
    return { textX: x, height: pen.heightOfString(cell.text, wrapped), options };
  }
  const textX = x + room * ROOM_BEFORE[cell.align ?? 'left'];
  return { textX, height: pen.currentLineHeight(true) + LINE_GAP, options: { lineBreak: false } };
}

function layOutRow(pen: Pen, table: PdfTable, row: PdfCell[]) {
  const shares = table.columns.reduce((sum, { width }) => sum + width, 0);
  let left = PAGE.margin;
  const cells = table.columns.map(({ width: share, align }, column) => {
    const given = row[column] ?? '';
    const content = typeof given === 'string' ? { text: given } : given;
    const cell = { size: table.size ?? TABLE_SIZE, align, ...content };
    const x = left + PADDING.x;
    const width = (CONTENT_WIDTH * share) / shares - 2 * PADDING.x;
    left += width + 2 * PADDING.x;
    return { cell, x, width, ...placeCell(pen, cell, x, width) };
  });
  return { cells, height: Math.max(...cells.map(({ height }) => height)) + 2 * PADDING.y };
}

function drawRow(pen: Pen, { cells, height }: ReturnType<typeof layOutRow>, tint?: string): void {
  const top = pen.y;
  const box = () => pen.rect(PAGE.margin, top, CONTENT_WIDTH, height);
  if (tint) box().fill(tint);
  box();
  for (const { x } of cells.slice(1)) {
    pen.moveTo(x - PADDING.x, top).lineTo(x - PADDING.x, top + height);
  }
  pen.lineWidth(0.5).stroke(INK.rule);
  for (const { cell, textX, width, options } of cells) {
    applyStyle(pen, cell, width);
    pen.text(cell.text, textX, top + PADDING.y, options);
  }
  pen.y = top + height;
}

/** pdfkit's own tables do not repeat their titles after a page break. A row must fit on a page. */
export function drawTable(pen: Pen, table: PdfTable): void {
  const titles = table.columns.map(({ title = '' }) => ({ text: title, bold: true }));
  const header = titles.some(({ text }) => text) ? layOutRow(pen, table, titles) : null;
  table.rows.forEach((cells, index) => {
    const row = layOutRow(pen, table, cells);
    if (index === 0 || !fitsOnPage(pen, row.height)) {
      makeRoom(pen, row.height + (header?.height ?? 0));
      if (header) drawRow(pen, header, INK.tint);
    }
    drawRow(pen, row);
  });
}
