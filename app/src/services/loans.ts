import { lenderEndpoints } from '@car-marketplace/contract/lenders/endpoints';
import { loanEndpoints } from '@car-marketplace/contract/loans/endpoints';
import type { ApplicationForm, SignatureForm } from '@car-marketplace/contract/loans/forms';

import { summaryOf } from '../utils/loans';
import { account } from './account';
import { call, openDownload } from './call';
import { loanDraft } from './loanDraft';

const about = (id: string) => ({ params: { id } });

export const loans = {
  programmes: async () => (await call(lenderEndpoints.active)).items,
  consents: async () => (await call(loanEndpoints.consents)).items,
  summaries: async () => (await call(loanEndpoints.list)).items.map(summaryOf),
  read: (id: string) => call(loanEndpoints.read, about(id)),
  timeline: async (id: string) => (await call(loanEndpoints.timeline, about(id))).items,
  contractTerms: async (id: string) => (await call(loanEndpoints.contractTerms, about(id))).items,
  historyChanges: async (id: string) => (await call(loanEndpoints.historyChanges, about(id))).items,
  schedule: async (id: string, offerId: string) =>
    (await call(loanEndpoints.schedule, { params: { id, offerId } })).items,

  start: (carId: string) => call(loanEndpoints.start, { body: { carId } }),
  portalUrl: async (id: string) => (await call(loanEndpoints.startIdentity, about(id))).url,

  async completeIdentity(id: string, proof: string) {
    const loan = await call(loanEndpoints.completeIdentity, { ...about(id), body: { proof } });
    // The profile's "verified" mark can wait for the next start if this fails.
    account.reload().catch(() => undefined);
    return loan;
  },

  async submit(id: string, body: ApplicationForm) {
    const loan = await call(loanEndpoints.submit, { ...about(id), body });
    await loanDraft.discard();
    return loan;
  },

  select: (id: string, offerId: string) =>
    call(loanEndpoints.select, { ...about(id), body: { offerId } }),
  resendCode: (id: string) => call(loanEndpoints.resendCode, about(id)),
  sign: (id: string, body: SignatureForm) => call(loanEndpoints.sign, { ...about(id), body }),
  withdraw: (id: string) => call(loanEndpoints.withdraw, about(id)),

  openContract: (id: string, number: string) =>
    openDownload(loanEndpoints.contract, about(id), `contract-${number}.pdf`),
  openEvidence: (id: string, number: string) =>
    openDownload(loanEndpoints.evidence, about(id), `evidence-${number}.jws`),
};
