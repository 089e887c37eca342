import type { HistoryCheck } from '@car-marketplace/contract/history/checks';
import { historyEndpoints } from '@car-marketplace/contract/history/endpoints';
import type { HistoryReport } from '@car-marketplace/contract/history/records';
import type { GapKind } from '@car-marketplace/contract/history/values';

import { call, openDownload } from './call';

export const carHistory = {
  report: (id: string) => call(historyEndpoints.report, { params: { id } }),

  share: ({ carId, vin }: HistoryReport) =>
    openDownload(
      historyEndpoints.reportPdf,
      { params: { id: carId } },
      `history-${vin ?? carId}.pdf`,
    ),

  file: (vin: string) => call(historyEndpoints.file, { params: { vin } }),

  gaps: (query: { kind?: GapKind; cursor?: string; limit?: number }) =>
    call(historyEndpoints.gaps, { query }),

  addCheck: (vin: string, body: HistoryCheck) =>
    call(historyEndpoints.addCheck, { params: { vin }, body }),

  retract: (params: { vin: string; id: string }) => call(historyEndpoints.retractCheck, { params }),
};
