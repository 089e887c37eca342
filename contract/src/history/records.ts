import { z } from 'zod';

import { id, instant, isoDate } from '../values';
import { checkAnswers } from './checks';
import {
  HISTORY_CONCERNS,
  HISTORY_SECTIONS,
  MILEAGE_VERDICTS,
  OWNER_KINDS,
  SECTION_STATES,
  SEVERITIES,
  USAGE_KINDS,
} from './values';
import { HISTORY_VERDICTS, LEGAL_RISK_TYPES } from './verdicts';

const sourced = z.object({
  /** Unique within a report, and the same in the next report. */
  id: z.string(),
  sources: z.array(z.string()),
});

/** Some registers say that a thing happened, and not when. */
const maybeDated = sourced.extend({ date: isoDate.nullable() });

const accident = maybeDated.extend({
  number: z.string().nullable(),
  damageCodes: z.array(z.string()),
  severity: z.enum(SEVERITIES),
  /** No source gave a severity, so it comes from the damage codes. */
  severityDerived: z.boolean(),
});
export type Accident = z.infer<typeof accident>;

const legalRisk = maybeDated.extend({
  type: z.enum(LEGAL_RISK_TYPES),
  active: z.boolean(),
  number: z.string().nullable(),
  liftedOn: isoDate.nullable(),
});
export type LegalRisk = z.infer<typeof legalRisk>;

const serviceRecord = sourced.extend({
  date: isoDate,
  mileageKm: z.int().nullable(),
  work: z.string(),
});
export type ServiceRecord = z.infer<typeof serviceRecord>;

const mileageReading = sourced.extend({
  date: isoDate,
  mileageKm: z.int(),
  doubtful: z.boolean(),
});
export type MileageReading = z.infer<typeof mileageReading>;

const mileageHistory = z.object({
  /** By date, with the listing's own last. */
  readings: z.array(mileageReading),
  verdict: z.enum(MILEAGE_VERDICTS),
  /** For a rollback: the odometer went back by at least this much. */
  rollbackKm: z.int().nullable(),
});
export type MileageHistory = z.infer<typeof mileageHistory>;

const period = sourced.extend({ from: isoDate.nullable(), to: isoDate.nullable() });

const ownerPeriod = period.extend({ kind: z.enum(OWNER_KINDS) });
export type OwnerPeriod = z.infer<typeof ownerPeriod>;

const usagePeriod = period.extend({ kind: z.enum(USAGE_KINDS) });
export type UsagePeriod = z.infer<typeof usagePeriod>;

/** A finding, with as much as it takes to word it in one line. */
const historyEvent = z.discriminatedUnion('type', [
  maybeDated.extend({
    type: z.literal('accident'),
    severity: z.enum(SEVERITIES),
    damageCodes: z.array(z.string()),
  }),
  maybeDated.extend({ type: z.enum(LEGAL_RISK_TYPES), active: z.boolean() }),
  maybeDated.extend({ type: z.literal('lifted'), risk: z.enum(LEGAL_RISK_TYPES) }),
  maybeDated.extend({
    type: z.literal('service'),
    mileageKm: z.int().nullable(),
    work: z.string(),
  }),
  maybeDated.extend({ type: z.literal('mileage'), mileageKm: z.int() }),
  maybeDated.extend({ type: z.enum(['discrepancy', 'rollback']), rollbackKm: z.int().nullable() }),
  maybeDated.extend({
    type: z.literal('owner'),
    kind: z.enum(OWNER_KINDS),
    to: isoDate.nullable(),
  }),
  maybeDated.extend({
    type: z.literal('usage'),
    kind: z.enum(USAGE_KINDS),
    to: isoDate.nullable(),
  }),
]);
export type HistoryEvent = z.infer<typeof historyEvent>;

const sectionCheck = z.object({
  state: z.enum(SECTION_STATES),
  /** The latest answer; for `unavailable`, the latest attempt. */
  checkedAt: instant.nullable(),
  sources: z.array(z.string()),
  /** A legal section whose latest answer is more than 30 days old. */
  stale: z.boolean(),
  /** A later attempt that got no answer. */
  failedAt: instant.nullable(),
});
export type SectionCheck = z.infer<typeof sectionCheck>;

/** Lists run from the oldest to the newest, with undated findings last. */
export const vinReport = z.object({
  vin: z.string().nullable(),
  verdict: z.enum(HISTORY_VERDICTS),
  concerns: z.array(z.enum(HISTORY_CONCERNS)),
  checks: z.record(z.enum(HISTORY_SECTIONS), sectionCheck),
  accidents: z.array(accident),
  legalRisks: z.array(legalRisk),
  serviceRecords: z.array(serviceRecord),
  mileage: mileageHistory,
  owners: z.array(ownerPeriod),
  usage: z.array(usagePeriod),
  timeline: z.array(historyEvent),
  /** The day that the report describes, at which open periods end. */
  asOf: isoDate,
  /** The latest check; null if there has been none. */
  updatedAt: instant.nullable(),
});
export type VinReport = z.infer<typeof vinReport>;

export const historyReport = vinReport.extend({ carId: id });
export type HistoryReport = z.infer<typeof historyReport>;

/** One difference between two reports. A changed finding is given as it is now. */
export const historyChange = z.object({
  change: z.enum(['added', 'changed', 'removed']),
  event: historyEvent,
});
export type HistoryChange = z.infer<typeof historyChange>;

export const storedCheck = z.object({
  id,
  vin: z.string(),
  source: z.string(),
  checkedAt: instant,
  ...checkAnswers.shape,
  enteredAt: instant,
  /** A staff member's name or phone; null for the command line and for the system itself. */
  enteredBy: z.string().nullable(),
  retractedAt: instant.nullable(),
  retractedBy: z.string().nullable(),
});
export type StoredCheck = z.infer<typeof storedCheck>;

const carHeading = z.object({ id, make: z.string(), model: z.string(), year: z.int() });

export const historyFile = z.object({
  /** Null while the history has arrived and its car has not. */
  car: carHeading.nullable(),
  report: vinReport,
  /** In the order of entry. */
  entries: z.array(storedCheck),
});

export const historyGap = carHeading.extend({
  vin: z.string().nullable(),
  city: z.string(),
  /** When its legal checks went stale; null if one of them has never been answered. */
  staleSince: instant.nullable(),
});
export type HistoryGap = z.infer<typeof historyGap>;
