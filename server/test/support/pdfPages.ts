import { extractText } from 'unpdf';

// PDF.js extends the global `Iterator` as it loads, and Node 20 has none.
globalThis.Iterator ??= { prototype: Object.getPrototypeOf(Object.getPrototypeOf([].values())) };

/** The text of each page. */
export async function pdfPages(pdf: Buffer): Promise<string[]> {
  return (await extractText(new Uint8Array(pdf))).text;
}
