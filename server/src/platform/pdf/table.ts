import { CONTENT_WIDTH, INK, PAGE, type PdfCell, type PdfTable } from './document';
import { applyStyle, fitsOnPage, makeRoom, type Pen } from './pen';

const TABLE_SIZE = 8.5;
const PADDING = { x: 5, y: 3.5 };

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
    return { cell, x, width, height: pen.heightOfString(cell.text, applyStyle(pen, cell, width)) };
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
  for (const { cell, x, width } of cells) {
    // A height keeps pdfkit from turning the page in the middle of a row.
    pen.text(cell.text, x, top + PADDING.y, {
      ...applyStyle(pen, cell, width),
      height: PAGE.height,
    });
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
