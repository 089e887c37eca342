import type {
  HistoryEvent,
  LegalRisk,
  MileageHistory,
} from '@car-marketplace/contract/history/records';
import { LISTING_SOURCE } from '@car-marketplace/contract/history/values';

import { compareDates, distinctSorted } from './canonical';
import type { HistoryFacts } from './facts';

function legalEvents({ id, type, active, date, liftedOn, sources }: LegalRisk): HistoryEvent[] {
  const recorded = { id, type, active, date, sources };
  if (!liftedOn) return [recorded];
  return [recorded, { id: `lifted:${id}`, type: 'lifted', risk: type, date: liftedOn, sources }];
}

function mileageDoubts({ readings, verdict, rollbackKm }: MileageHistory): HistoryEvent[] {
  if (verdict !== 'discrepancy' && verdict !== 'rollback') return [];
  const doubtful = readings.filter(reading => reading.doubtful);
  return [
    {
      id: 'mileage-doubt',
      type: verdict,
      rollbackKm,
      // The listing's reading bears today's date, which must not make tomorrow's report differ.
      date: doubtful.find(({ id }) => id !== LISTING_SOURCE)?.date ?? null,
      sources: distinctSorted(doubtful.flatMap(({ sources }) => sources)),
    },
  ];
}

/** Every finding once: a reading taken at a service is told with that service. */
export function buildTimeline(facts: HistoryFacts, mileage: MileageHistory): HistoryEvent[] {
  const serviced = new Set(facts.serviceRecords.map(r => `${r.date} ${r.mileageKm}`));
  const events: HistoryEvent[] = [
    ...facts.owners.map(({ from, ...owner }) => ({ ...owner, type: 'owner' as const, date: from })),
    ...facts.usage.map(({ from, ...usage }) => ({ ...usage, type: 'usage' as const, date: from })),
    ...facts.accidents.map(({ id, date, severity, damageCodes, sources }) => ({
      id,
      type: 'accident' as const,
      date,
      severity,
      damageCodes,
      sources,
    })),
    ...facts.legalRisks.flatMap(legalEvents),
    ...facts.serviceRecords.map(record => ({ ...record, type: 'service' as const })),
    ...facts.readings
      .filter(({ date, mileageKm }) => !serviced.has(`${date} ${mileageKm}`))
      .map(({ doubtful, ...reading }) => ({ ...reading, type: 'mileage' as const })),
    ...mileageDoubts(mileage),
  ];
  return events.sort((a, b) => compareDates(a.date, b.date));
}
