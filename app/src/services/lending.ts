import { lenderEndpoints } from '@car-marketplace/contract/lenders/endpoints';
import type { ProgrammeForm } from '@car-marketplace/contract/lenders/records';
import { handoverEndpoints } from '@car-marketplace/contract/loans/endpoints';
import type { HandoverCase } from '@car-marketplace/contract/loans/records';

import { call, openDownload } from './call';

/** What staff do about loans. */
export const lending = {
  handovers: (query: { dealershipId?: string; cursor?: string; limit?: number }) =>
    call(handoverEndpoints.list, { query }),
  countHandovers: async (): Promise<number> => (await lending.handovers({ limit: 1 })).total,
  complete: (id: string) => call(handoverEndpoints.complete, { params: { id } }),
  cancel: (id: string, note: string) =>
    call(handoverEndpoints.cancel, { params: { id }, body: { note } }),
  openContract: ({ id, contractNumber }: HandoverCase) =>
    openDownload(handoverEndpoints.contract, { params: { id } }, `contract-${contractNumber}.pdf`),
  openEvidence: ({ id, contractNumber }: HandoverCase) =>
    openDownload(handoverEndpoints.evidence, { params: { id } }, `evidence-${contractNumber}.jws`),

  programmes: async () => (await call(lenderEndpoints.all)).items,
  saveProgramme: (slug: string, body: ProgrammeForm) =>
    call(lenderEndpoints.save, { params: { slug }, body }),
};
