import { availableParallelism } from 'node:os';

import { Piscina } from 'piscina';

import type { PdfDocument } from './document';

const IDLE_MS = 60_000;

let pool: Piscina<PdfDocument, Uint8Array> | undefined;

function startPool(): Piscina<PdfDocument, Uint8Array> {
  const isSource = import.meta.url.endsWith('.ts');
  return new Piscina({
    filename: new URL(isSource ? 'pdf.worker.ts' : 'pdf.worker.js', import.meta.url).href,
    execArgv: isSource ? ['--import', 'tsx'] : [],
    // An idle thread gives its memory back, and never keeps the process alive.
    minThreads: 0,
    maxThreads: Math.min(2, availableParallelism()),
    idleTimeout: IDLE_MS,
  });
}

/** Draws a document on a worker thread. The first call starts the pool. */
export async function renderPdf(document: PdfDocument): Promise<Buffer> {
  pool ??= startPool();
  const bytes = await pool.run(document);
  return Buffer.from(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}
