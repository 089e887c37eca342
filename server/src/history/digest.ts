import { HISTORY_CONCERNS, type HistoryConcern } from '@car-marketplace/contract/history/values';
import {
  type HistoryVerdict,
  LEGAL_RISK_TYPES,
  type LegalRiskType,
} from '@car-marketplace/contract/history/verdicts';

import type { HistoryFacts } from './facts';
import { freshUntil } from './legalSection';
import { fallsBelow, findFalls } from './mileage';

/** As little of a VIN's history as its verdict needs. Neither a listing nor the time changes it. */
export interface HistoryDigest {
  activeRisks: LegalRiskType[];
  /** A source has answered, and none has an accident on record. */
  accidentsClear: boolean;
  concerns: HistoryConcern[];
  highestMileageKm: number | null;
  /** When the first legal section goes stale; null while one has never been answered. */
  legalFreshUntil: Date | null;
}

/** The digest of a car with no VIN, or with no checks. */
export const UNCHECKED: HistoryDigest = {
  activeRisks: [],
  accidentsClear: false,
  concerns: [],
  highestMileageKm: null,
  legalFreshUntil: null,
};

export function digestOf(facts: HistoryFacts): HistoryDigest {
  const raised: Record<HistoryConcern, boolean> = {
    accident: facts.accidents.length > 0,
    mileage: findFalls(facts.readings).length > 0,
    taxi: facts.usage.some(({ kind }) => kind === 'taxi'),
    carsharing: facts.usage.some(({ kind }) => kind === 'carsharing'),
  };
  const lapses = LEGAL_RISK_TYPES.flatMap(type => freshUntil(facts.sections[type].check) ?? []);
  const mileages = facts.readings.map(({ mileageKm }) => mileageKm);
  return {
    activeRisks: LEGAL_RISK_TYPES.filter(type =>
      facts.legalRisks.some(risk => risk.type === type && risk.active),
    ),
    accidentsClear: facts.sections.accidents.check.state === 'clear',
    concerns: HISTORY_CONCERNS.filter(concern => raised[concern]),
    highestMileageKm: mileages.length > 0 ? mileages.reduce((a, b) => Math.max(a, b)) : null,
    legalFreshUntil:
      lapses.length === LEGAL_RISK_TYPES.length ? new Date(Math.min(...lapses)) : null,
  };
}

/** The digest's concerns, and a mileage doubt if the listing is below a recorded reading. */
export function concernsOf(digest: HistoryDigest, listingKm: number | null): HistoryConcern[] {
  const { concerns, highestMileageKm } = digest;
  if (listingKm === null || !fallsBelow(listingKm, highestMileageKm ?? 0)) return concerns;
  return HISTORY_CONCERNS.filter(concern => concern === 'mileage' || concerns.includes(concern));
}

function hasFreshLegalChecks({ legalFreshUntil }: HistoryDigest, now: Date): boolean {
  return legalFreshUntil !== null && now <= legalFreshUntil;
}

/** The one rule behind both a catalog card's badge and the report's verdict. */
export function verdictOf(
  digest: HistoryDigest,
  listingKm: number | null,
  now: Date,
): HistoryVerdict {
  if (digest.activeRisks.length > 0) return 'blocked';
  if (concernsOf(digest, listingKm).length > 0) return 'attention';
  return digest.accidentsClear && hasFreshLegalChecks(digest, now) ? 'clean' : 'incomplete';
}
