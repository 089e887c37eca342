import { Piscina } from 'piscina';

import type { PdfDocument } from './document';

const IDLE_MS = 60_000;

let pool: Piscina<PdfDocument, Uint8Array> | undefined;

function startPool(): Piscina<PdfDocument, Uint8Array> {
  const isSource = import.meta.url.endsWith('.ts');
  const started = new Piscina<PdfDocument, Uint8Array>({
    filename: new URL(isSource ? 'pdf.worker.ts' : 'pdf.worker.js', import.meta.url).href,
    execArgv: isSource ? ['--import', 'tsx'] : [],
    // An idle thread gives its memory back, and never keeps the process alive.
    minThreads: 0,
    idleTimeout: IDLE_MS,
    // Each thread is another heap and copy of the fonts. More contracts than one can draw need more nodes.
    maxThreads: 1,
    resourceLimits: { maxYoungGenerationSizeMb: 6, maxOldGenerationSizeMb: 256 },
  });
  // A thread that fails between documents must not end the process. The next document reports it.
  return started.on('error', () => undefined);
}

/** Draws a document on a worker thread. The first call starts the pool. */
export async function renderPdf(document: PdfDocument): Promise<Buffer> {
  pool ??= startPool();
  const bytes = await pool.run(document);
  return Buffer.from(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}
