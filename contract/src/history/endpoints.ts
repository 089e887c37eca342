import { z } from 'zod';

import { endpoint } from '../endpoint';
import { byId, id, pageOf, pageQuery } from '../values';
import { vin } from '../vin';
import { historyCheck } from './checks';
import { historyFile, historyGap, historyReport, storedCheck } from './records';
import { GAP_KINDS } from './values';

export const MAX_AVTOCOD_BYTES = 10 * 1024 * 1024;

const byVin = z.object({ vin });

export const historyEndpoints = {
  report: endpoint({
    method: 'GET',
    path: '/cars/:id/history',
    access: 'guest',
    summary: "A car's history report",
    params: byId,
    reply: historyReport,
  }),
  reportPdf: endpoint({
    method: 'GET',
    path: '/cars/:id/history/pdf',
    access: 'guest',
    summary: "A car's history report in Russian, as it is annexed to a loan contract",
    params: byId,
    download: { contentType: 'application/pdf' },
  }),
  addCheck: endpoint({
    method: 'POST',
    path: '/staff/history/:vin',
    access: 'operator',
    summary: 'Record what one source said about a VIN. Repeating a check changes nothing.',
    params: byVin,
    body: historyCheck,
    reply: storedCheck,
  }),
  importAvtocod: endpoint({
    method: 'POST',
    path: '/staff/history/:vin/avtocod',
    access: 'operator',
    summary: 'Record the checks in an Avtocod JSON report',
    params: byVin,
    upload: { maxBytes: MAX_AVTOCOD_BYTES },
    reply: z.object({ vin: z.string(), added: z.int(), unchanged: z.int() }),
  }),
  retractCheck: endpoint({
    method: 'POST',
    path: '/staff/history/:vin/checks/:id/retract',
    access: 'staff',
    summary: 'Retract one of our own records',
    params: z.object({ vin, id }),
    reply: storedCheck,
  }),
  file: endpoint({
    method: 'GET',
    path: '/staff/history/:vin',
    access: 'staff',
    summary: "A VIN's report and its checks, with who entered each",
    params: byVin,
    reply: historyFile,
  }),
  gaps: endpoint({
    method: 'GET',
    path: '/staff/history-gaps',
    access: 'staff',
    summary: 'Unsold cars whose legal checks are missing or stale',
    query: pageQuery.extend({ cursor: id.optional(), kind: z.enum(GAP_KINDS).optional() }),
    reply: pageOf(historyGap).extend({ total: z.int() }),
  }),
};
