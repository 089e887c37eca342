import { setImmediate as letOthersRun } from 'node:timers/promises';

import iconv from 'iconv-lite';
import { detect } from 'jschardet';

import { Refusal } from '../platform/refusal';

const PIECE_LENGTH = 128 * 1024;
const ENCODINGS = ['ascii', 'UTF-8', 'windows-1251', 'UTF-16LE'];

export function unreadable(cause: string): Refusal {
  return new Refusal('unreadable_stock_file', `${cause}. Nothing was imported.`);
}

/** The file as text, with `\n` line ends. */
export function textOf(bytes: Buffer): string {
  // Plain ASCII says nothing about the encoding, and a file may begin with a great deal of it.
  const firstTelling = bytes.findIndex(byte => byte > 127);
  const sampleStart = firstTelling > PIECE_LENGTH ? firstTelling : 0;
  const { encoding } = detect(bytes.subarray(sampleStart), { detectEncodings: ENCODINGS });
  if (!encoding) throw unreadable('The file is not text. Save it as CSV or as an Auto.ru XML feed');
  return iconv.decode(bytes, encoding).replace(/\r\n?/g, '\n');
}

/** Hands the text out a piece at a time, so that the server answers others while it is parsed. */
export async function* inPieces(text: string): AsyncGenerator<string> {
  for (let start = 0; start < text.length; start += PIECE_LENGTH) {
    yield text.slice(start, start + PIECE_LENGTH);
    await letOthersRun();
  }
}
