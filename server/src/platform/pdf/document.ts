/** A document is plain data, so that it can be handed to a worker thread. Sizes are in points. */
export interface PdfDocument {
  title: string;
  /** The only date in the file: the same document always gives the same bytes. */
  createdAt: Date;
  /** Printed at the foot of every page, beside "Стр. 1 из 3". */
  footer: string;
  blocks: PdfBlock[];
}

export const PAGE = { width: 595.28, height: 841.89, margin: 48 } as const;
export const CONTENT_WIDTH = PAGE.width - 2 * PAGE.margin;

export const INK = {
  text: '#0F172A',
  muted: '#475569',
  rule: '#CBD5E1',
  tint: '#F1F5F9',
  paper: '#FFFFFF',
  accent: '#4F46E5',
  good: '#047857',
  warning: '#B45309',
  bad: '#B91C1C',
} as const;

export interface TextStyle {
  size?: number;
  bold?: boolean;
  colour?: string;
  align?: 'left' | 'center' | 'right' | 'justify';
}

export type PdfCell = string | ({ text: string } & TextStyle);

export interface PdfTable {
  kind: 'table';
  /** Widths are shares of the page. Titles, if any, are repeated on every page. */
  columns: { title?: string; width: number; align?: TextStyle['align'] }[];
  rows: PdfCell[][];
  size?: number;
}

/** Placed from the top left corner of its drawing. */
export type PdfShape =
  | { kind: 'path'; d: string; fill?: string; stroke?: string; lineWidth?: number }
  | ({ kind: 'text'; text: string; x: number; y: number; width: number } & TextStyle);

export interface PdfDrawing {
  kind: 'drawing';
  /** After scaling. A drawing is never split between pages. */
  height: number;
  scale?: number;
  shapes: PdfShape[];
}

export type PdfBlock =
  | { kind: 'heading'; text: string; level: 1 | 2 | 3; align?: TextStyle['align'] }
  | ({ kind: 'paragraph'; text: string } & TextStyle)
  | PdfTable
  | PdfDrawing
  | { kind: 'pageBreak' };

export function rectanglePath(x: number, y: number, width: number, height: number): string {
  return `M${x} ${y}h${width}v${height}h${-width}Z`;
}
