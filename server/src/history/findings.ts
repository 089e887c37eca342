import type { FindingOf } from '@car-marketplace/contract/history/checks';
import { deriveSeverity } from '@car-marketplace/contract/history/damage';
import type {
  Accident,
  LegalRisk,
  OwnerPeriod,
  ServiceRecord,
  UsagePeriod,
} from '@car-marketplace/contract/history/records';
import { isOwnSource, KNOWN_SEVERITIES } from '@car-marketplace/contract/history/values';
import type { LegalRiskType } from '@car-marketplace/contract/history/verdicts';

import { canonicalJson, compareDates, compareText, distinctSorted } from './canonical';
import { latestField, latestFindings, matchEvents, type Sighting, sourcesOf } from './matching';
import type { Answer } from './sections';

type Answers<S extends LegalRiskType | 'accidents' | 'service' | 'owners' | 'usage'> = Answer<
  FindingOf<S>
>[];

/** Sorts by date and content, never by who reported it, and tells apart events that share an id. */
function listed<T extends { id: string }>(events: T[], dateOf: (event: T) => string | null): T[] {
  const contentOf = (event: T) => canonicalJson({ ...event, sources: undefined });
  const uses = new Map<string, number>();
  return events
    .sort((a, b) => compareDates(dateOf(a), dateOf(b)) || compareText(contentOf(a), contentOf(b)))
    .map(event => {
      const earlier = uses.get(event.id) ?? 0;
      uses.set(event.id, earlier + 1);
      return earlier > 0 ? { ...event, id: `${event.id}#${earlier + 1}` } : event;
    });
}

export function mergeAccidents(answers: Answers<'accidents'>): Accident[] {
  const events = matchEvents(answers, { number: f => f.number, key: f => f.date ?? '' });
  const accidents = events.map(event => {
    const date = latestField(event, 'date');
    const damageCodes = distinctSorted(event.flatMap(({ finding }) => finding.damageCodes ?? []));
    const worstGiven = KNOWN_SEVERITIES.findLast(severity =>
      event.some(({ finding }) => finding.severity === severity),
    );
    return {
      id: `accident:${date}`,
      date,
      number: latestField(event, 'number'),
      damageCodes,
      severity: worstGiven ?? deriveSeverity(damageCodes),
      severityDerived: !worstGiven,
      sources: sourcesOf(event),
    };
  });
  return listed(accidents, ({ date }) => date);
}

/**
 * With neither a date nor a number, nothing shows that another source's lifted record is this
 * active one. Only our own staff can say so.
 */
function cannotLift(a: Sighting<FindingOf<LegalRiskType>>, b: typeof a): boolean {
  const isVouchedFor = isOwnSource(a.answer.source) || isOwnSource(b.answer.source);
  return !b.finding.date && a.finding.active !== b.finding.active && !isVouchedFor;
}

export function mergeLegalRisks(type: LegalRiskType, answers: Answers<LegalRiskType>): LegalRisk[] {
  const events = matchEvents(answers, {
    number: f => f.number,
    key: f => f.date ?? '',
    differ: cannotLift,
  });
  const risks = events.map(event => {
    const date = latestField(event, 'date');
    const active = latestFindings(event).some(finding => finding.active);
    return {
      id: `${type}:${date}`,
      type,
      active,
      date,
      number: latestField(event, 'number'),
      liftedOn: active ? null : latestField(event, 'liftedOn'),
      sources: sourcesOf(event),
    };
  });
  return listed(risks, ({ date }) => date);
}

export function mergeServiceRecords(answers: Answers<'service'>): ServiceRecord[] {
  const events = matchEvents(answers, {
    key: f => f.date,
    differ: (a, b) => a.answer.source === b.answer.source && a.finding.work !== b.finding.work,
  });
  const records = events.map(event => ({
    id: `service:${event[0].finding.date}`,
    date: event[0].finding.date,
    mileageKm: latestField(event, 'mileageKm'),
    work: distinctSorted(event.map(({ finding }) => finding.work)).join('; '),
    sources: sourcesOf(event),
  }));
  return listed(records, ({ date }) => date);
}

export function mergeOwners(answers: Answers<'owners'>): OwnerPeriod[] {
  const owners = matchEvents(answers, { key: f => f.from ?? '' }).map(event => ({
    id: `owner:${event[0].finding.from}`,
    kind: event.find(({ finding }) => finding.kind !== 'unknown')?.finding.kind ?? 'unknown',
    from: event[0].finding.from,
    to: latestField(event, 'to'),
    sources: sourcesOf(event),
  }));
  return listed(owners, ({ from }) => from);
}

export function mergeUsage(answers: Answers<'usage'>): UsagePeriod[] {
  const periods = matchEvents(answers, { key: f => `${f.kind}:${f.from}` }).map(event => {
    const { kind, from } = event[0].finding;
    return {
      id: `${kind}:${from}`,
      kind,
      from,
      to: latestField(event, 'to'),
      sources: sourcesOf(event),
    };
  });
  return listed(periods, ({ from }) => from);
}
