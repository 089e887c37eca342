import { Readable } from 'node:stream';

import Papa from 'papaparse';

import { fieldNamed, type Field, type RawCar } from './fields';
import { inPieces, unreadable } from './file';

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_WITHIN = { rows: 30, characters: 32 * 1024 };
const MAX_ROW_LENGTH = 512 * 1024;
const REQUIRED: Field[] = ['make', 'model', 'year', 'mileageKm', 'priceRub', 'body'];

interface Header {
  delimiter: string;
  line: number;
  cells: string[];
  fields: (Field | undefined)[];
}

const isBlank = (cell: string) => cell.trim() === '';

/** The row near the top that names the most fields, under whichever delimiter. */
function findHeader(text: string): Header {
  const top = text.slice(0, HEADER_WITHIN.characters);
  const known = ({ fields }: Header) => new Set(fields.filter(Boolean)).size;
  const [header] = DELIMITERS.flatMap(delimiter =>
    Papa.parse<string[]>(top, { delimiter, newline: '\n', preview: HEADER_WITHIN.rows }).data.map(
      (cells, index) => ({ delimiter, line: index + 1, cells, fields: cells.map(fieldNamed) }),
    ),
  ).sort((a, b) => known(b) - known(a));

  const missing = REQUIRED.filter(field => !header?.fields.includes(field));
  if (!header || missing.length > 0) {
    throw unreadable(
      `The file is no XML feed, and as CSV it has no column for ${missing.join(', ')}`,
    );
  }
  return header;
}

function carOf(cells: string[], line: number, { fields }: Header): RawCar {
  const car: RawCar = { line, values: {}, photos: [] };
  fields.forEach((field, column) => {
    const cell = cells[column] ?? '';
    if (!field || isBlank(cell)) return;
    const earlier = car.values[field];
    if (earlier !== undefined && earlier !== cell) car.flaw = `${field}: two columns disagree`;
    car.values[field] = cell;
  });
  if (!cells.slice(fields.length).every(isBlank)) {
    car.flaw = 'It has more cells than the header. Put quotes round a value that has the separator';
  }
  return car;
}

function eachRow(text: string, delimiter: string, onRow: (cells: string[], line: number) => void) {
  const pieces = Readable.from(inPieces(text));
  let line = 0;
  let read = 0;
  return new Promise<void>((resolve, reject) => {
    pieces.on('data', (piece: string) => (read += piece.length));
    Papa.parse<string[]>(pieces, {
      delimiter,
      newline: '\n',
      chunk({ data, errors: [error], meta }) {
        if (error ?? read - meta.cursor > MAX_ROW_LENGTH) {
          const row = line + (error?.row ?? data.length) + 1;
          throw unreadable(
            `Line ${row} does not end: a quote is not closed, or the file is cut off`,
          );
        }
        for (const cells of data) onRow(cells, ++line);
      },
      complete: () => resolve(),
      error: reject,
    });
  }).finally(() => pieces.destroy());
}

/** Reads a table as spreadsheets save it: any usual delimiter, titles above, blank rows between. */
export async function readCsv(text: string, onCar: (car: RawCar) => void): Promise<void> {
  const header = findHeader(text);
  const widths = { beforeLast: 0, last: header.cells.length };
  await eachRow(text, header.delimiter, (cells, line) => {
    const repeatsHeader = cells.every((cell, column) => cell === header.cells[column]);
    if (line <= header.line || repeatsHeader || cells.every(isBlank)) return;
    [widths.beforeLast, widths.last] = [widths.last, cells.length];
    onCar(carOf(cells, line, header));
  });
  if (!text.endsWith('\n') && widths.last < Math.min(widths.beforeLast, header.cells.length)) {
    throw unreadable('The file is cut off in its last row');
  }
}
