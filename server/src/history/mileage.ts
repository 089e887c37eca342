import type { MileageHistory, MileageReading } from '@car-marketplace/contract/history/records';
import { LISTING_SOURCE } from '@car-marketplace/contract/history/values';

import { compareText, distinctSorted } from './canonical';
import type { Answer } from './sections';

const ROUNDING_KM = 1000;

export function fallsBelow(km: number, earlierKm: number): boolean {
  return earlierKm - km > ROUNDING_KM;
}

/** One reading for each date and figure. A day's readings rise, since their order is unknown. */
export function collectReadings(
  answers: Answer<{ date: string; mileageKm?: number | null }>[],
): MileageReading[] {
  const readings = new Map<string, MileageReading>();
  for (const { source, findings } of answers) {
    for (const { date, mileageKm } of findings) {
      if (mileageKm == null) continue;
      const id = `mileage:${date}:${mileageKm}`;
      const sources = distinctSorted([...(readings.get(id)?.sources ?? []), source]);
      readings.set(id, { id, date, mileageKm, doubtful: false, sources });
    }
  }
  return [...readings.values()].sort(
    (a, b) => compareText(a.date, b.date) || a.mileageKm - b.mileageKm,
  );
}

interface Fall {
  peak: MileageReading;
  low: MileageReading;
}

/** Each reading that lies below an earlier one, with the highest before it. */
export function findFalls(readings: readonly MileageReading[]): Fall[] {
  const falls: Fall[] = [];
  let peak: MileageReading | undefined;
  for (const reading of readings) {
    if (!peak || reading.mileageKm > peak.mileageKm) peak = reading;
    else if (fallsBelow(reading.mileageKm, peak.mileageKm)) falls.push({ peak, low: reading });
  }
  return falls;
}

function withListing(recorded: MileageReading[], mileageKm: number, today: string) {
  const latestDate = recorded.at(-1)?.date ?? today;
  const date = latestDate > today ? latestDate : today;
  const listing = { id: LISTING_SOURCE, date, mileageKm, doubtful: false };
  return [...recorded, { ...listing, sources: [LISTING_SOURCE] }];
}

/** `listingKm` is null for a VIN whose car has not arrived. */
export function judgeMileage(
  recorded: MileageReading[],
  listingKm: number | null,
  today: string,
): MileageHistory {
  const readings = listingKm === null ? recorded : withListing(recorded, listingKm, today);
  const latest = recorded.at(-1);
  if (!latest) return { readings, verdict: 'unknown', rollbackKm: null };

  const falls = findFalls(readings);
  const [firstFall] = falls;
  if (!firstFall) return { readings, verdict: 'consistent', rollbackKm: null };

  const marking = (doubtful: MileageReading[]) =>
    readings.map(reading => ({ ...reading, doubtful: doubtful.includes(reading) }));

  // A single wrong reading takes part in every fall, so it is one end of the first.
  const slips = [firstFall.peak, firstFall.low].filter(
    suspect => findFalls(readings.filter(reading => reading !== suspect)).length === 0,
  );
  const listingFalls = listingKm !== null && fallsBelow(listingKm, latest.mileageKm);
  if (slips.length > 0 && !listingFalls) {
    return { readings: marking(slips), verdict: 'discrepancy', rollbackKm: null };
  }
  return {
    readings: marking(falls.map(({ low }) => low)),
    verdict: 'rollback',
    rollbackKm: Math.max(...falls.map(({ peak, low }) => peak.mileageKm - low.mileageKm)),
  };
}
