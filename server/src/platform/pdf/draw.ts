import { buffer } from 'node:stream/consumers';

import PdfKit from 'pdfkit';

import { CONTENT_WIDTH, INK, PAGE, type PdfBlock, type PdfDocument } from './document';
import type { PdfDrawing } from './document';
import type { Fonts } from './fonts';
import { applyStyle, isAtPageTop, makeRoom, type Pen } from './pen';
import { drawTable } from './table';

const HEADING_SIZES = { 1: 15, 2: 11.5, 3: 9.5 };
const BLOCK_GAP = 6;
/** A heading moves to the next page unless this much of its section fits below it. */
const ROOM_FOR_HEADING = 90;

function drawShapes(pen: Pen, { height, scale = 1, shapes }: PdfDrawing): void {
  makeRoom(pen, height);
  const top = pen.y;
  pen.save().translate(PAGE.margin, top).scale(scale).lineJoin('round');
  for (const shape of shapes) {
    if (shape.kind === 'text') {
      const options = { ...applyStyle(pen, shape, shape.width), height: PAGE.height };
      pen.text(shape.text, shape.x, shape.y, options);
      continue;
    }
    if (shape.fill) pen.path(shape.d).fill(shape.fill);
    if (shape.stroke)
      pen
        .lineWidth(shape.lineWidth ?? 1)
        .path(shape.d)
        .stroke(shape.stroke);
  }
  pen.restore();
  pen.y = top + height;
}

function drawBlock(pen: Pen, block: PdfBlock): void {
  switch (block.kind) {
    case 'pageBreak':
      if (!isAtPageTop(pen)) pen.addPage();
      return;
    case 'heading': {
      makeRoom(pen, ROOM_FOR_HEADING);
      const style = { size: HEADING_SIZES[block.level], bold: true, align: block.align };
      const top = isAtPageTop(pen) ? pen.y : pen.y + BLOCK_GAP;
      pen.text(block.text, PAGE.margin, top, applyStyle(pen, style, CONTENT_WIDTH));
      break;
    }
    case 'paragraph':
      pen.text(block.text, PAGE.margin, pen.y, applyStyle(pen, block, CONTENT_WIDTH));
      break;
    case 'table':
      drawTable(pen, block);
      break;
    case 'drawing':
      drawShapes(pen, block);
  }
  pen.y += BLOCK_GAP;
}

function drawFooters(pen: Pen, footer: string): void {
  const { count } = pen.bufferedPageRange();
  const style = { size: 7.5, colour: INK.muted };
  const y = PAGE.height - PAGE.margin + 14;
  const oneLine = { height: 12, ellipsis: true };
  for (let page = 0; page < count; page++) {
    pen.switchToPage(page);
    pen.text(footer, PAGE.margin, y, { ...applyStyle(pen, style, CONTENT_WIDTH - 80), ...oneLine });
    pen.text(`Стр. ${page + 1} из ${count}`, PAGE.margin, y, {
      ...applyStyle(pen, { ...style, align: 'right' }, CONTENT_WIDTH),
      ...oneLine,
    });
  }
}

export function drawDocument(document: PdfDocument, fonts: Fonts): Promise<Uint8Array> {
  const pen = new PdfKit({
    size: [PAGE.width, PAGE.height],
    margin: PAGE.margin,
    bufferPages: true,
    // No default font: loading Helvetica's metrics takes time, and it has no Cyrillic.
    font: '',
    lang: 'ru',
    info: { Title: document.title, CreationDate: document.createdAt },
  });
  pen.registerFont('regular', fonts.regular).registerFont('bold', fonts.bold);
  for (const block of document.blocks) drawBlock(pen, block);
  drawFooters(pen, document.footer);
  pen.end();
  return buffer(pen);
}
