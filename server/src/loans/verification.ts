import { markGovVerified } from '../auth/accounts';
import type { IdentitySignIns } from '../identity/signIn';
import type { Platform } from '../platform/platform';
import { Refusal } from '../platform/refusal';
import { personHashOf } from './commitments';
import { openDossier, originOf, sealDossier } from './dossier';
import { type Buyer, ownedBy, readLoan, takeStep } from './steps';
import type { Loan } from './tables';
import { lapseFrom, record, requireOpen } from './transitions';

function signInOwner({ userId, sessionId }: Buyer, loan: Loan) {
  return { userId, sessionId, subjectId: loan.id };
}

/** The two halves of an application's sign-in at the government portal. */
export function applicantVerification(platform: Platform, signIns: IdentitySignIns) {
  const { keys } = platform;
  return {
    async begin(buyer: Buyer, loanId: string, requestOrigin: string): Promise<string> {
      const loan = await readLoan(platform, ownedBy(buyer, loanId));
      requireOpen(loan);
      return signIns.begin(signInOwner(buyer, loan), requestOrigin);
    },

    complete(buyer: Buyer, loanId: string, proof: string): Promise<Loan> {
      return takeStep(platform, ownedBy(buyer, loanId), async ({ tx, now, loan }) => {
        requireOpen(loan);
        const person = await signIns.redeem(tx, signInOwner(buyer, loan), proof);
        const earlier = openDossier(keys, loan);
        if (earlier && earlier.person.portalSubject !== person.portalSubject) {
          throw new Refusal('identity_mismatch', 'This application was begun by another person');
        }
        await markGovVerified(tx, buyer.userId);
        return record(tx, loan, [{ type: 'identity_verified', at: now }], {
          sealedDossier: sealDossier(keys, loan, {
            ...(earlier ?? { consents: [], messages: [], attempts: [] }),
            person,
            phone: buyer.phone,
            sessionId: buyer.sessionId,
            verified: originOf(buyer, now),
          }),
          personHash: personHashOf(platform, person),
          lapsesAt: lapseFrom(now),
        });
      });
    },
  };
}
