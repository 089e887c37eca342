import { z } from 'zod';

export const MAX_STOCK_FILE_BYTES = 50 * 1024 * 1024;
export const MAX_STOCK_ROWS = 250_000;

export const importReport = z.object({
  created: z.int(),
  updated: z.int(),
  unchanged: z.int(),
  /** Cars that left a named feed. */
  unlisted: z.int(),
  /** `row` counts the file's cars from 1. `line` is the spreadsheet's row, or the XML's line. */
  rejected: z.array(z.object({ row: z.int(), line: z.int(), reason: z.string() })),
  warnings: z.array(z.string()),
});
export type ImportReport = z.infer<typeof importReport>;
