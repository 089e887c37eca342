import { LEGAL_RISK_TYPES } from '@car-marketplace/contract/history/verdicts';

import { compareDates } from './canonical';
import { mergeAccidents, mergeOwners, mergeServiceRecords, mergeUsage } from './findings';
import { readLegalSection } from './legalSection';
import { collectReadings } from './mileage';
import { type EnteredCheck, knownBy, latestInstant, readSection } from './sections';

/** What the checks say together, before the listing and the time come into it. */
export function establishFacts(checks: readonly EnteredCheck[]) {
  const sections = {
    accidents: readSection(checks, 'accidents'),
    pledge: readLegalSection(checks, 'pledge'),
    restriction: readLegalSection(checks, 'restriction'),
    wanted: readLegalSection(checks, 'wanted'),
    service: readSection(checks, 'service'),
    mileage: readSection(checks, 'mileage'),
    owners: readSection(checks, 'owners'),
    usage: readSection(checks, 'usage'),
  };
  return {
    sections,
    accidents: mergeAccidents(sections.accidents.answers),
    legalRisks: LEGAL_RISK_TYPES.flatMap(type => sections[type].risks).sort((a, b) =>
      compareDates(a.date, b.date),
    ),
    serviceRecords: mergeServiceRecords(sections.service.answers),
    readings: collectReadings([...sections.mileage.answers, ...sections.service.answers]),
    owners: mergeOwners(sections.owners.answers),
    usage: mergeUsage(sections.usage.answers),
    updatedAt: latestInstant(checks.map(knownBy)),
  };
}

export type HistoryFacts = ReturnType<typeof establishFacts>;
