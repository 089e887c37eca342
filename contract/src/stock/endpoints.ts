import { z } from 'zod';

import { endpoint } from '../endpoint';
import { byId, flag, id, text } from '../values';
import { importReport, MAX_STOCK_FILE_BYTES } from './records';

export const stockEndpoints = {
  import: endpoint({
    method: 'POST',
    path: '/staff/stock',
    access: 'operator',
    summary: "Import an Auto.ru XML feed or a CSV file into a dealership's stock",
    query: z.object({
      dealershipId: id,
      /** Names the file as that feed's whole stock, so that cars missing from it are unlisted. */
      feed: text(100).optional(),
      dryRun: flag.optional(),
      /** Chosen by the caller, to follow the import's progress by. */
      importId: id.optional(),
    }),
    upload: { maxBytes: MAX_STOCK_FILE_BYTES },
    reply: importReport,
  }),
  progress: endpoint({
    method: 'GET',
    path: '/staff/stock/imports/:id',
    access: 'operator',
    summary: 'How much of a running import is done, from 0 to 1',
    params: byId,
    reply: z.object({ share: z.number() }),
  }),
};
