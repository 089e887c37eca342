import type { FindingOf } from '@car-marketplace/contract/history/checks';

import { compareDates } from '../canonical';
import { type BlockReading, checkDateOf, endedBy, flagged, numberOf } from './block';
import type { AvtocodReport } from './format';

type Risk = FindingOf<'pledge'>;
type PledgeEvent = NonNullable<NonNullable<AvtocodReport['pledges']>['items']>[number];

const ACTIVE: Risk = { active: true };

/** The notary register's word for the event that ends a pledge. */
const EXCLUSION = /исключен/i;

function keepsPledge(event: PledgeEvent): boolean {
  return event.in_pledge ?? !EXCLUSION.test(event.type ?? '');
}

/** A pledge is a run of events that share a number up to the slash, and its latest decides. */
function pledgesOf(events: PledgeEvent[]): Risk[] {
  const runs = new Map<string | PledgeEvent, PledgeEvent[]>();
  for (const event of events) {
    const run = numberOf(event.number?.split('/')[0]) ?? event;
    runs.set(run, [...(runs.get(run) ?? []), event]);
  }
  return [...runs].map(([number, run]) => {
    const dates = run.map(event => event.date?.event ?? null).sort(compareDates);
    const lastDate = dates.findLast(date => date !== null) ?? null;
    const lastEvents = run.filter(event => (event.date?.event ?? lastDate) === lastDate);
    const active = lastEvents.some(keepsPledge);
    return {
      active,
      number: typeof number === 'string' ? number : null,
      date: dates[0],
      liftedOn: active ? null : lastDate,
    };
  });
}

function readPledges({ pledges, pledges_online, pledges_nbki }: AvtocodReport): BlockReading[] {
  // This block has no flag, so an empty list is an answer only if it is dated.
  const isAnswered = pledges?.items && (pledges.items.length > 0 || pledges.date?.update);
  const main = isAnswered ? pledgesOf(pledges.items ?? []) : undefined;
  const notary = pledgesOf(pledges_online?.items ?? []);
  const isUnlisted = pledges_online?.in_pledge && !notary.some(({ active }) => active);
  const bureau = pledges_nbki?.items?.map(({ in_pledge }) => ({ active: in_pledge ?? true }));
  return [
    { source: 'avtocod', checkedAt: checkDateOf(pledges), answers: { pledge: main } },
    {
      source: 'avtocod_notary',
      checkedAt: checkDateOf(pledges_online),
      answers: {
        pledge: isUnlisted
          ? [...notary, ACTIVE]
          : flagged(notary, pledges_online?.in_pledge, ACTIVE),
      },
    },
    // The bureau knows only its members' pledges, so it cannot clear the section alone.
    {
      source: 'avtocod_credit_bureau',
      checkedAt: checkDateOf(pledges_nbki),
      answers: { pledge: main || bureau?.some(({ active }) => active) ? bureau : undefined },
    },
  ];
}

/** An archived restriction is lifted, unless it is also in the current list. */
function readRestrictions({ restrictions }: AvtocodReport): BlockReading {
  const block = restrictions?.registration_actions;
  const checkedAt = checkDateOf(block);
  const risksIn = (list: typeof block, active: boolean) =>
    (list?.items ?? []).map(({ date, restrict }) => ({
      active,
      number: numberOf(restrict?.number),
      date: date?.start ?? date?.added ?? null,
      liftedOn: active ? null : endedBy(date?.end, checkedAt),
    }));
  const current = flagged<Risk>(risksIn(block, true), block?.has_restrictions, ACTIVE);
  const lifted = risksIn(restrictions?.registration_actions_archive, false).filter(
    old => !current?.some(risk => (old.number ?? old.date) === (risk.number ?? risk.date)),
  );
  // The archive alone does not say whether the car is restricted now.
  return {
    source: 'avtocod',
    checkedAt,
    answers: { restriction: current && [...current, ...lifted] },
  };
}

function readWanted({ stealings }: AvtocodReport): BlockReading {
  const records = stealings?.items?.map(({ date }) => ({
    active: stealings.is_wanted ?? true,
    date: date?.stealing,
  }));
  return {
    source: 'avtocod',
    checkedAt: checkDateOf(stealings),
    answers: { wanted: flagged<Risk>(records, stealings?.is_wanted, ACTIVE) },
  };
}

export function readLegalBlocks(report: AvtocodReport): BlockReading[] {
  return [...readPledges(report), readRestrictions(report), readWanted(report)];
}
