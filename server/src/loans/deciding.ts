import { randomUUID } from 'node:crypto';

import { ageOf } from '@car-marketplace/contract/identity/age';
import { burdenWith } from '@car-marketplace/contract/lenders/matching';
import { quoteFor, requestFor } from '@car-marketplace/contract/lenders/quote';
import type { ApplicationAnswers, ApplicationForm } from '@car-marketplace/contract/loans/forms';
import {
  advertisedTerms,
  type LoanTerms,
  MAX_DOWN_PAYMENT_PCT,
  maxDownPaymentRub,
} from '@car-marketplace/contract/loans/limits';
import type { Quote } from '@car-marketplace/contract/loans/records';
import type { Programme } from '@car-marketplace/contract/lenders/records';

import type { Listing } from '../catalog/listing';
import { lockReport } from '../history/reading';
import type { VerifiedPerson } from '../identity/person';
import { loadProgrammes } from '../lenders/programmes';
import type { Platform } from '../platform/platform';
import { invalidField, Refusal } from '../platform/refusal';
import { commitmentsOf } from './commitments';
import { CONSENT_TEXTS } from './consents';
import { type Dossier, originOf, requireIdentity, sealDossier } from './dossier';
import { carRefusal, requireEligible } from './eligibility';
import { type Buyer, ownedBy, type Step, takeStep } from './steps';
import type { Loan, StoredOffer } from './tables';
import { type Happening, lapseFrom, record, requireMove } from './transitions';

function requireDownPayment({ downPaymentRub }: LoanTerms, priceRub: number): void {
  if (downPaymentRub <= maxDownPaymentRub(priceRub)) return;
  const message = `downPaymentRub: at most ${MAX_DOWN_PAYMENT_PCT}% of the price`;
  throw invalidField('downPaymentRub', 'too_big', message);
}

/** What the lenders would offer anyone. It binds nobody, so it may read from memory. */
export function quoteCar(
  { car, loanBlock }: Listing,
  wanted: Partial<LoanTerms>,
  programmes: Programme[],
  now: Date,
): Quote {
  if (loanBlock) throw carRefusal(loanBlock);
  const advertised = advertisedTerms(car.priceRub);
  const terms = {
    downPaymentRub: wanted.downPaymentRub ?? advertised.downPaymentRub,
    termMonths: wanted.termMonths ?? advertised.termMonths,
  };
  requireDownPayment(terms, car.priceRub);
  return quoteFor(programmes, requestFor(car, terms, now));
}

/** A consent that was already given in this version keeps its first time. */
function acceptedConsents(
  dossier: Dossier,
  shown: ApplicationForm['consentVersions'],
  origin: ReturnType<typeof originOf>,
): Dossier['consents'] {
  return CONSENT_TEXTS.map(({ kind, version, text }) => {
    if ((shown?.[kind] ?? version) !== version) {
      throw new Refusal('consents_outdated', 'A consent text has changed. Read it again.');
    }
    const earlier = dossier.consents.find(
      given => given.kind === kind && given.version === version,
    );
    return earlier ?? { kind, version, text: text.ru, ...origin };
  });
}

async function decide(step: Step, person: VerifiedPerson, answers: ApplicationAnswers) {
  const { tx, now, loan, car } = step;
  const committedRub = (await commitmentsOf(step, person)).monthlyRub;
  const programmes = await loadProgrammes(tx);
  const applicant = {
    age: ageOf(person.birthDate, now),
    employment: answers.employment,
    incomeRub: answers.incomeRub,
    paymentsRub: answers.otherPaymentsRub + committedRub,
  };
  const { items, reason, nearestTerms } = quoteFor(programmes, {
    ...requestFor(car, answers, now),
    applicant,
  });
  const offers = items.map((offer): StoredOffer => ({
    ...offer,
    id: randomUUID(),
    applicationId: loan.id,
    debtBurdenPct: burdenWith(applicant, offer.monthlyRub),
    bankDetails: programmes.find(({ slug }) => slug === offer.programme)?.bankDetails ?? null,
  }));
  return { offers, reason, nearestTerms, committedRub };
}

/** Decides at once. Earlier offers, their contract and its code are void; wrong codes stay counted. */
export function submit(platform: Platform, buyer: Buyer, loanId: string, form: ApplicationForm) {
  const { consents, consentVersions, ...answers } = form;
  return takeStep(platform, ownedBy(buyer, loanId), async (step): Promise<Loan> => {
    const { tx, now, loan, car } = step;
    requireMove(loan, 'submitted');
    requireDownPayment(answers, car.priceRub);
    await requireEligible(step, await lockReport(tx, car, now));
    const dossier = requireIdentity(platform.keys, loan, buyer, now);
    const accepted = acceptedConsents(dossier, consentVersions, originOf(buyer, now));

    const decision = await decide(step, dossier.person, answers);
    const { reason } = decision;
    const verdict: Happening = { type: reason ? 'declined' : 'approved', reason, at: now };
    return record(tx, loan, [{ type: 'submitted', at: now }, verdict], {
      ...decision,
      answers,
      previousAnswers: null,
      sealedDossier: sealDossier(platform.keys, loan, { ...dossier, consents: accepted }),
      selectedOfferId: null,
      contract: null,
      codeHash: null,
      lapsesAt: lapseFrom(now),
    });
  });
}
