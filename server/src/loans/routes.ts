import { handoverEndpoints, loanEndpoints } from '@car-marketplace/contract/loans/endpoints';
import type { FastifyRequest } from 'fastify';

import type { Catalog } from '../catalog/catalog';
import type { IdentitySignIns } from '../identity/signIn';
import type { ActiveProgrammes } from '../lenders/programmes';
import type { Caller } from '../platform/http/caller';
import { jsonBytes, SerialisedJson } from '../platform/http/replies';
import type { Router } from '../platform/http/router';
import type { Platform } from '../platform/platform';
import { found } from '../platform/refusal';
import { listApplications, startApplication, timelineOf, withdraw } from './applications';
import { resendCode } from './codes';
import { CONSENT_TEXTS } from './consents';
import { selectOffer } from './contracting';
import { quoteCar, submit } from './deciding';
import { changesSinceContract, contractContents, contractFile, evidenceFile } from './documents';
import { closeHandover, pendingHandovers, readForStaff, toHandoverCase } from './handover';
import { toApplication } from './presenting';
import { offerSchedule } from './selection';
import { sign } from './signing';
import { type Buyer, ownedBy, readLoan, signedLoan, takeStep } from './steps';
import type { Loan } from './tables';
import { applicantVerification } from './verification';

const MAX_DEVICE_LENGTH = 300;

interface LoanSources {
  catalog: Catalog;
  activeProgrammes: ActiveProgrammes;
  identitySignIns: IdentitySignIns;
}

interface LoanCall {
  caller: Caller;
  request: FastifyRequest;
  params: { id: string };
}

function buyerOf({ caller, request }: LoanCall): Buyer {
  const device = (request.headers['user-agent'] ?? '').slice(0, MAX_DEVICE_LENGTH);
  return { ...caller, address: request.ip, device };
}

function guestRoutes(router: Router, { clock, keys }: Platform, sources: LoanSources): void {
  router.handle(loanEndpoints.quote, async ({ params, query }) => {
    const listing = found(sources.catalog.listed(params.id), 'car');
    const quote = quoteCar(listing, query, await sources.activeProgrammes(), clock.now());
    return new SerialisedJson(jsonBytes(quote));
  });
  router.handle(loanEndpoints.consents, () => ({ items: CONSENT_TEXTS }));
  router.handle(loanEndpoints.evidenceKey, ({ query }) => {
    const { keyId, publicKey } = found(keys.evidenceKey(query.keyId), 'key');
    const bytes = publicKey.export({ type: 'spki', format: 'pem' });
    return { bytes, fileName: `evidence-key-${keyId}.pem` };
  });
}

function stepRoutes(router: Router, platform: Platform, sources: LoanSources): void {
  const verification = applicantVerification(platform, sources.identitySignIns);
  const shown = async ({ caller }: { caller: Caller }, loan: Promise<Loan>) =>
    toApplication(platform, caller, await loan);

  router.handle(loanEndpoints.start, call =>
    shown(call, startApplication(platform, call.caller, call.body.carId)),
  );
  router.handle(loanEndpoints.startIdentity, async call => {
    const origin = `${call.request.protocol}://${call.request.host}`;
    return { url: await verification.begin(buyerOf(call), call.params.id, origin) };
  });
  router.handle(loanEndpoints.completeIdentity, call =>
    shown(call, verification.complete(buyerOf(call), call.params.id, call.body.proof)),
  );
  router.handle(loanEndpoints.submit, call =>
    shown(call, submit(platform, buyerOf(call), call.params.id, call.body)),
  );
  router.handle(loanEndpoints.select, call =>
    shown(call, selectOffer(platform, buyerOf(call), call.params.id, call.body.offerId)),
  );
  router.handle(loanEndpoints.resendCode, call =>
    shown(call, resendCode(platform, buyerOf(call), call.params.id)),
  );
  router.handle(loanEndpoints.sign, call =>
    shown(call, sign(platform, buyerOf(call), call.params.id, call.body)),
  );
  router.handle(loanEndpoints.withdraw, call =>
    shown(call, withdraw(platform, call.caller, call.params.id)),
  );
}

function readingRoutes(router: Router, platform: Platform): void {
  const own = ({ caller, params }: LoanCall) => readLoan(platform, ownedBy(caller, params.id));

  router.handle(loanEndpoints.list, async ({ caller }) => {
    const loans = await listApplications(platform, caller);
    return { items: loans.map(loan => toApplication(platform, caller, loan)) };
  });
  router.handle(loanEndpoints.read, async call =>
    toApplication(platform, call.caller, await own(call)),
  );
  router.handle(loanEndpoints.timeline, async call => ({
    items: await timelineOf(platform, await own(call)),
  }));
  router.handle(loanEndpoints.schedule, async call => ({
    items: offerSchedule(await own(call), call.params.offerId, platform.clock.now()),
  }));
  router.handle(loanEndpoints.contractTerms, async call => ({
    items: (await contractContents(platform, await own(call))).terms,
  }));
  router.handle(loanEndpoints.historyChanges, async call => ({
    items: await changesSinceContract(platform, await own(call)),
  }));
  router.handle(loanEndpoints.contract, async call => contractFile(platform, await own(call)));
  router.handle(loanEndpoints.evidence, async call => evidenceFile(platform, await own(call)));
}

function staffRoutes(router: Router, platform: Platform): void {
  const papers = ({ caller, params }: LoanCall) => readForStaff(platform, caller, params.id);
  const close = (call: LoanCall, outcome: 'completed' | 'cancelled', note?: string) =>
    takeStep(platform, signedLoan(call.params.id), async step => {
      const closed = await closeHandover(step, outcome, { staffId: call.caller.userId, note });
      return toHandoverCase(platform, closed);
    });

  router.handle(handoverEndpoints.list, ({ query }) => pendingHandovers(platform, query));
  router.handle(handoverEndpoints.contract, async call =>
    contractFile(platform, await papers(call)),
  );
  router.handle(handoverEndpoints.evidence, async call =>
    evidenceFile(platform, await papers(call)),
  );
  router.handle(handoverEndpoints.complete, call => close(call, 'completed'));
  router.handle(handoverEndpoints.cancel, call => close(call, 'cancelled', call.body.note));
}

export function loanRoutes(router: Router, platform: Platform, sources: LoanSources): void {
  guestRoutes(router, platform, sources);
  stepRoutes(router, platform, sources);
  readingRoutes(router, platform);
  staffRoutes(router, platform);
}
