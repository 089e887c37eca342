import type { SectionCheck, VinReport } from '@car-marketplace/contract/history/records';
import { LEGAL_RISK_TYPES } from '@car-marketplace/contract/history/verdicts';
import { millisecondsInDay } from 'date-fns/constants';

import { concernsOf, digestOf, verdictOf } from './digest';
import { establishFacts } from './facts';
import { freshUntil } from './legalSection';
import { judgeMileage } from './mileage';
import type { EnteredCheck, SectionStatus } from './sections';
import { buildTimeline } from './timeline';

/** All that history knows of a car. The mileage is null for a VIN whose car has not arrived. */
export interface Listing {
  vin: string | null;
  mileageKm: number | null;
}

function lasting({ check }: { check: SectionStatus }): SectionCheck {
  return { ...check, stale: false };
}

function perishable({ check }: { check: SectionStatus }, now: Date): SectionCheck {
  return { ...check, stale: now.getTime() > (freshUntil(check) ?? Infinity) };
}

/** Neither the order of the checks nor their repetition changes the report. */
export function buildReport(
  checks: readonly EnteredCheck[],
  listing: Listing,
  now: Date,
): VinReport {
  const facts = establishFacts(checks);
  const { sections } = facts;
  const digest = digestOf(facts);
  const asOf = now.toISOString().slice(0, 10);
  const mileage = judgeMileage(facts.readings, listing.mileageKm, asOf);
  return {
    vin: listing.vin,
    verdict: verdictOf(digest, listing.mileageKm, now),
    concerns: concernsOf(digest, listing.mileageKm),
    checks: {
      accidents: lasting(sections.accidents),
      pledge: perishable(sections.pledge, now),
      restriction: perishable(sections.restriction, now),
      wanted: perishable(sections.wanted, now),
      service: lasting(sections.service),
      mileage: lasting(sections.mileage),
      owners: lasting(sections.owners),
      usage: lasting(sections.usage),
    },
    accidents: facts.accidents,
    legalRisks: facts.legalRisks,
    serviceRecords: facts.serviceRecords,
    mileage,
    owners: facts.owners,
    usage: facts.usage,
    timeline: buildTimeline(facts, mileage),
    asOf,
    updatedAt: facts.updatedAt,
  };
}

function isFreshAnswer({ state, stale }: SectionCheck): boolean {
  return (state === 'clear' || state === 'found') && !stale;
}

/** The last moment at which the passing of time alone leaves the report as it is. */
export function reportHoldsUntil({ asOf, checks }: VinReport): number {
  const lapses = LEGAL_RISK_TYPES.map(type => checks[type])
    .filter(isFreshAnswer)
    .flatMap(check => freshUntil(check) ?? []);
  return Math.min(Date.parse(asOf) + millisecondsInDay - 1, ...lapses);
}

/** All three legal sections have a fresh answer, and none holds an active record. */
export function isLegallyClear({ checks, legalRisks }: VinReport): boolean {
  const areFresh = LEGAL_RISK_TYPES.every(type => isFreshAnswer(checks[type]));
  return areFresh && !legalRisks.some(({ active }) => active);
}
