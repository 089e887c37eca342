import { LEGAL_RISK_TYPES } from './verdicts';

export const HISTORY_SECTIONS = [
  'accidents',
  ...LEGAL_RISK_TYPES,
  'service',
  'mileage',
  'owners',
  'usage',
] as const;
export type HistorySection = (typeof HISTORY_SECTIONS)[number];

export const SECTION_STATES = ['found', 'clear', 'unavailable', 'not_checked'] as const;
export type SectionState = (typeof SECTION_STATES)[number];

/** From the lightest to the worst. */
export const KNOWN_SEVERITIES = ['minor', 'moderate', 'severe'] as const;
export const SEVERITIES = ['unknown', ...KNOWN_SEVERITIES] as const;
export type Severity = (typeof SEVERITIES)[number];

export const MILEAGE_VERDICTS = ['unknown', 'consistent', 'discrepancy', 'rollback'] as const;
export type MileageVerdict = (typeof MILEAGE_VERDICTS)[number];

export const OWNER_KINDS = ['person', 'company', 'unknown'] as const;
export type OwnerKind = (typeof OWNER_KINDS)[number];

export const USAGE_KINDS = ['taxi', 'carsharing', 'leasing'] as const;
export type UsageKind = (typeof USAGE_KINDS)[number];

/** What turns the verdict to `attention`. */
export const HISTORY_CONCERNS = ['accident', 'mileage', 'taxi', 'carsharing'] as const;
export type HistoryConcern = (typeof HISTORY_CONCERNS)[number];

/** A legal answer older than this is stale. */
export const LEGAL_FRESH_DAYS = 30;

export const STAFF_SOURCE = 'staff';
export const WORKSHOP_SOURCE = 'own_workshop';
export const LISTING_SOURCE = 'listing';

/** Our own records add to each other and can be retracted. Any other source answers in full. */
export function isOwnSource(source: string): boolean {
  return source === STAFF_SOURCE || source === WORKSHOP_SOURCE;
}

/** The sources that have a name in each language. Any other is shown as it was given. */
const NAMED_SOURCES = [
  STAFF_SOURCE,
  WORKSHOP_SOURCE,
  LISTING_SOURCE,
  'traffic_police',
  'pledge_register',
  'bailiffs',
  'insurers',
  'inspection',
  'dealer_service',
  'taxi_register',
  'avtocod',
  'avtocod_insurers',
  'avtocod_repairs',
  'avtocod_notary',
  'avtocod_credit_bureau',
  'avtocod_carsharing',
  'avtocod_leasing',
] as const;
export type NamedSource = (typeof NAMED_SOURCES)[number];

export function isNamedSource(source: string): source is NamedSource {
  return (NAMED_SOURCES as readonly string[]).includes(source);
}

/** Why a car is on the staff's list to check. */
export const GAP_KINDS = ['missing', 'stale'] as const;
export type GapKind = (typeof GAP_KINDS)[number];
