import type { QuotedOffer } from '@car-marketplace/contract/loans/records';

import {
  CONTENT_WIDTH,
  INK,
  PAGE,
  type PdfShape,
  rectanglePath,
} from '../../platform/pdf/document';
import { moneyInWords, percentInWords, ru } from './figures';

const LEAST_SHARE_OF_PAGE = 0.05;
const GAP = 6;
const PADDING = 5;

/** The law wants the boxes in the page's largest type, so nothing else on page one exceeds it. */
export const LARGEST_TYPE = 9.5;

export const BOX_SIDE = Math.ceil(Math.sqrt(PAGE.width * PAGE.height * LEAST_SHARE_OF_PAGE)) + 6;
export const BOXES_LEFT = CONTENT_WIDTH - 2 * BOX_SIDE - GAP;

function box(x: number, figure: string, words: string): PdfShape[] {
  const line = {
    kind: 'text',
    x: x + PADDING,
    width: BOX_SIDE - 2 * PADDING,
    size: LARGEST_TYPE,
    align: 'center',
  } as const;
  return [
    { kind: 'path', d: rectanglePath(x, 0, BOX_SIDE, BOX_SIDE), stroke: INK.text, lineWidth: 1.2 },
    { ...line, y: 20, text: 'ПОЛНАЯ СТОИМОСТЬ КРЕДИТА' },
    { ...line, y: 53, text: figure, bold: true },
    { ...line, y: 73, text: words },
  ];
}

/** Two squares at the top right: the full cost in percent, and to its right in money. */
export function costBoxes({ pskPct, pskKop }: QuotedOffer): PdfShape[] {
  return [
    ...box(BOXES_LEFT, `${ru.exactPercent(pskPct)} ГОДОВЫХ`, percentInWords(pskPct)),
    ...box(BOXES_LEFT + BOX_SIDE + GAP, ru.kop(pskKop), moneyInWords(pskKop)),
  ];
}
