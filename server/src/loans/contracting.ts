import type { VinReport } from '@car-marketplace/contract/history/records';
import { LEGAL_RISK_TYPES } from '@car-marketplace/contract/history/verdicts';
import { MAX_CONTRACTS, needsDebtWarning } from '@car-marketplace/contract/loans/limits';
import type { LegalChecks } from '@car-marketplace/contract/loans/records';
import { moscowYear } from '@car-marketplace/contract/loans/schedule';

import { readDealership } from '../dealerships/directory';
import { historyFingerprint } from '../history/changes';
import { historyPdfBlocks } from '../history/pdf/blocks';
import { lockReport } from '../history/reading';
import { renderPdf } from '../platform/pdf/render';
import type { Platform } from '../platform/platform';
import { Refusal } from '../platform/refusal';
import { deliverCode, issueCode } from './codes';
import { commitmentsOf, requireCurrentOffers } from './commitments';
import { type Deal, dealOf } from './contract/deal';
import { contractDocument } from './contract/document';
import { individualTerms } from './contract/terms';
import { storeContract } from './documents';
import { requireIdentity } from './dossier';
import { financedCarOf, requireEligible } from './eligibility';
import { sha256Of } from './evidenceFile';
import { offerOf } from './selection';
import { type Buyer, ownedBy, type Step, takeStep } from './steps';
import type { Loan, StoredContract } from './tables';
import { amend, record, requireMove } from './transitions';

function legalChecksOf({ checks }: VinReport): LegalChecks {
  const legal = LEGAL_RISK_TYPES.map(type => checks[type]);
  if (legal.some(({ state }) => state === 'not_checked' || state === 'unavailable'))
    return 'missing';
  return legal.some(({ stale }) => stale) ? 'stale' : 'fresh';
}

/** Such as `2027-00-042/1`. It has no run of six digits that a phone could take for the code. */
function contractNumber({ serial, contractsMade }: Loan, now: Date): string {
  const digits = String(serial).padStart(5, '0');
  return `${moscowYear(now)}-${digits.replace(/\B(?=(\d{3})+$)/g, '-')}/${contractsMade}`;
}

/** Checks the choice, takes a contract number, and gathers what the contract will say. */
async function draftDeal(step: Step, buyer: Buyer, offerId: string) {
  const { platform, tx, now, loan, car } = step;
  requireMove(loan, 'offer_selected');
  const offer = offerOf(loan, offerId);
  const report = await lockReport(tx, car, now);
  await requireEligible(step, report);
  const { person } = requireIdentity(platform.keys, loan, buyer, now);
  requireCurrentOffers(loan, await commitmentsOf(step, person));
  if (loan.contractsMade >= MAX_CONTRACTS) {
    throw new Refusal(
      'too_many_contracts',
      `An application has ${MAX_CONTRACTS} contracts at most`,
    );
  }

  const numbered = await amend(tx, loan, { contractsMade: loan.contractsMade + 1 });
  const deal = dealOf({
    number: contractNumber(numbered, now),
    madeAt: now,
    borrower: person,
    phone: buyer.phone,
    offer,
    car: financedCarOf(car, platform.config),
    dealership: await readDealership(tx, car.dealershipId),
  });
  return { deal, report };
}

async function drawContract(deal: Deal, report: VinReport) {
  const legalChecks = legalChecksOf(report);
  const terms = individualTerms(deal);
  const pdf = await renderPdf(
    contractDocument(deal, terms, { legalChecks, annex: historyPdfBlocks(report) }),
  );
  const contract: StoredContract = {
    number: deal.number,
    sha256: sha256Of(pdf),
    date: deal.date,
    monthlyRub: deal.offer.monthlyRub,
    firstPaymentDate: deal.firstPayment.date,
    lastPaymentDate: deal.lastPayment.date,
    lastPaymentKop: deal.lastPayment.paymentKop,
    legalChecks,
    debtWarning: needsDebtWarning(deal.offer),
    historyFingerprint: historyFingerprint(report),
  };
  return { contract, pdf, terms };
}

/**
 * Makes the offer's contract and sends its code. The PDF is drawn between two transactions, so that
 * no lock waits for it; a finding that arrives meanwhile is caught at signing.
 */
export async function selectOffer(
  platform: Platform,
  buyer: Buyer,
  loanId: string,
  offerId: string,
) {
  const thisLoan = ownedBy(buyer, loanId);
  const { deal, report } = await takeStep(platform, thisLoan, step =>
    draftDeal(step, buyer, offerId),
  );
  const { contract, pdf, terms } = await drawContract(deal, report);

  const issued = await takeStep(platform, thisLoan, async step => {
    const { tx, now, loan } = step;
    requireMove(loan, 'offer_selected');
    const offer = offerOf(loan, offerId);
    const dossier = requireIdentity(platform.keys, loan, buyer, now);
    await storeContract(step, { number: contract.number, pdf, terms, history: report.timeline });
    const { sms, changes } = issueCode(step, dossier, { offer, contract });
    const selected = await record(tx, loan, [{ type: 'offer_selected', at: now }], {
      ...changes,
      selectedOfferId: offer.id,
      contract,
      car: deal.car,
      dealershipId: deal.dealership.id,
    });
    return { loan: selected, sms, isResend: false };
  });
  return deliverCode(platform, buyer, issued);
}
