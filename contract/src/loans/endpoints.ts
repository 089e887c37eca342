import { z } from 'zod';

import { endpoint } from '../endpoint';
import { historyChange } from '../history/records';
import { byId, id, listOf, numeric, pageOf, pageQuery, rub } from '../values';
import { applicationForm, cancellationForm, signatureForm, termMonths } from './forms';
import {
  consentText,
  contractTerm,
  handoverCase,
  loanApplication,
  loanEvent,
  quote,
  scheduleRow,
} from './records';

const PDF = { contentType: 'application/pdf' };
const EVIDENCE = { contentType: 'application/jose' };

const ownLoan = { access: 'user', params: byId } as const;
const loanStep = { ...ownLoan, method: 'POST', reply: loanApplication } as const;

export const loanEndpoints = {
  quote: endpoint({
    method: 'GET',
    path: '/cars/:id/quote',
    access: 'guest',
    summary: 'Indicative offers for a car; by default at 20% down for 60 months',
    params: byId,
    query: z.object({ downPaymentRub: numeric(rub), termMonths: numeric(termMonths) }).partial(),
    reply: quote,
  }),
  consents: endpoint({
    method: 'GET',
    path: '/loans/consents',
    access: 'guest',
    summary: 'The current texts of the three consents',
    reply: listOf(consentText),
  }),
  evidenceKey: endpoint({
    method: 'GET',
    path: '/loans/evidence-key',
    access: 'guest',
    summary: 'The public key that verifies evidence files; by default the current one',
    query: z.object({ keyId: z.string().max(20).optional() }),
    download: { contentType: 'application/x-pem-file' },
  }),
  start: endpoint({
    method: 'POST',
    path: '/loans',
    access: 'user',
    summary: 'Start an application, or resume the open one for this car',
    body: z.object({ carId: id }),
    reply: loanApplication,
  }),
  list: endpoint({
    method: 'GET',
    path: '/loans',
    access: 'user',
    summary: 'Own applications: every signed one and the latest others, newest first',
    reply: listOf(loanApplication),
  }),
  read: endpoint({
    ...ownLoan,
    method: 'GET',
    path: '/loans/:id',
    summary: 'An application',
    reply: loanApplication,
  }),
  startIdentity: endpoint({
    ...ownLoan,
    method: 'POST',
    path: '/loans/:id/identity',
    summary: "The address of the government portal's sign-in",
    reply: z.object({ url: z.string() }),
  }),
  completeIdentity: endpoint({
    ...loanStep,
    path: '/loans/:id/identity/complete',
    summary: 'Attach the person whom the portal verified',
    body: z.object({ proof: z.string().min(1).max(200) }),
  }),
  submit: endpoint({
    ...loanStep,
    path: '/loans/:id/submit',
    summary: 'Submit the form, or other terms, and get the decision',
    body: applicationForm,
  }),
  schedule: endpoint({
    method: 'GET',
    path: '/loans/:id/offers/:offerId/schedule',
    access: 'user',
    summary: "An offer's payments, dated from its contract or else from today",
    params: byId.extend({ offerId: id }),
    reply: listOf(scheduleRow),
  }),
  select: endpoint({
    ...loanStep,
    path: '/loans/:id/select',
    summary: 'Choose an offer: makes its contract and sends the code',
    body: z.object({ offerId: id }),
  }),
  contract: endpoint({
    ...ownLoan,
    method: 'GET',
    path: '/loans/:id/contract',
    summary: 'The contract, byte for byte as it was hashed',
    download: PDF,
  }),
  contractTerms: endpoint({
    ...ownLoan,
    method: 'GET',
    path: '/loans/:id/contract/terms',
    summary: "The contract's individual terms, in Russian and English",
    reply: listOf(contractTerm),
  }),
  historyChanges: endpoint({
    ...ownLoan,
    method: 'GET',
    path: '/loans/:id/history-changes',
    summary: "How the car's history now differs from the contract's annex",
    reply: listOf(historyChange),
  }),
  resendCode: endpoint({
    ...loanStep,
    path: '/loans/:id/code',
    summary: 'Send a new signing code and void the old one',
  }),
  sign: endpoint({
    ...loanStep,
    path: '/loans/:id/sign',
    summary: 'Sign the contract and reserve the car',
    body: signatureForm,
  }),
  withdraw: endpoint({
    ...loanStep,
    path: '/loans/:id/withdraw',
    summary: 'Give up an open application, or a signed loan before its handover',
  }),
  timeline: endpoint({
    ...ownLoan,
    method: 'GET',
    path: '/loans/:id/timeline',
    summary: 'What happened to an application, oldest first',
    reply: listOf(loanEvent),
  }),
  evidence: endpoint({
    ...ownLoan,
    method: 'GET',
    path: '/loans/:id/evidence',
    summary: 'Proof of the signature, with the contract inside: a JWS signed by the server',
    download: EVIDENCE,
  }),
};

const signedLoan = { access: 'staff', params: byId } as const;

export const handoverEndpoints = {
  list: endpoint({
    method: 'GET',
    path: '/staff/handovers',
    access: 'staff',
    summary: 'Signed loans that await handover, oldest first',
    query: pageQuery.extend({ dealershipId: id.optional() }),
    reply: pageOf(handoverCase).extend({ total: z.int() }),
  }),
  contract: endpoint({
    ...signedLoan,
    method: 'GET',
    path: '/staff/handovers/:id/contract',
    summary: 'The signed contract, for the bank. The read is logged.',
    download: PDF,
  }),
  evidence: endpoint({
    ...signedLoan,
    method: 'GET',
    path: '/staff/handovers/:id/evidence',
    summary: 'The evidence file, for the bank. The read is logged.',
    download: EVIDENCE,
  }),
  complete: endpoint({
    ...signedLoan,
    method: 'POST',
    path: '/staff/handovers/:id/complete',
    summary: 'Hand the car over, which sells it',
    reply: handoverCase,
  }),
  cancel: endpoint({
    ...signedLoan,
    method: 'POST',
    path: '/staff/handovers/:id/cancel',
    summary: 'Cancel the loan and free the car',
    body: cancellationForm,
    reply: handoverCase,
  }),
};
