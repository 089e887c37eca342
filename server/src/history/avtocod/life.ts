import { type FindingOf, MAX_WORK_LENGTH } from '@car-marketplace/contract/history/checks';
import type { OwnerKind, UsageKind } from '@car-marketplace/contract/history/values';

import { distinctSorted } from '../canonical';
import {
  beside,
  type BlockReading,
  checkDateOf,
  endedBy,
  flagged,
  latestOf,
  numberOf,
} from './block';
import type { AvtocodReport } from './format';

const OWNER_TYPES = new Map<unknown, OwnerKind>([
  ['PERSON', 'person'],
  ['LEGAL', 'company'],
]);

/** For a service visit that lists no work. The vendor's own texts are Russian too. */
const UNNAMED_WORK = 'Сервисные работы';

function readAccidents({ accidents }: AvtocodReport): BlockReading[] {
  const { history, insurance, has_accidents } = accidents ?? {};
  const claims = insurance?.items?.map(({ date }) => ({ date: date?.event ?? null }));
  const recorded = history?.items?.map(({ number, accident, damage }) => ({
    date: accident?.date ?? null,
    number: numberOf(number),
    damageCodes: distinctSorted(
      [...(damage?.points ?? []), ...(damage?.codes ?? [])]
        .filter(code => code !== null)
        .map(code => String(code).padStart(2, '0')),
    ),
  }));
  // The flag covers insurers' claims too, so it stands for a police record only without them.
  const police = claims?.length
    ? recorded
    : flagged<FindingOf<'accidents'>>(recorded, has_accidents, { date: null });
  // The flag is also lowered when only the insurers answered.
  const isAnswered =
    police?.length !== 0 || (recorded != null && checkDateOf(history) !== undefined);
  const answer = isAnswered ? police : undefined;
  return [
    { source: 'avtocod', checkedAt: checkDateOf(history), answers: { accidents: answer } },
    {
      source: 'avtocod_insurers',
      checkedAt: checkDateOf(insurance),
      answers: { accidents: beside(answer, claims) },
    },
  ];
}

/** Zero is how garages write "not taken". */
function reading(date: string | null | undefined, mileageKm: number | null | undefined) {
  return date && mileageKm ? [{ date, mileageKm }] : [];
}

function readMileage({ mileages, repairs }: AvtocodReport): BlockReading[] {
  const mileage = mileages?.items?.flatMap(item => reading(item.date?.event, item.mileage));
  const atRepairs = repairs?.history?.items?.flatMap(item =>
    reading(item.date?.calculation, item.mileage),
  );
  return [
    { source: 'avtocod', checkedAt: checkDateOf(mileages), answers: { mileage } },
    {
      source: 'avtocod_repairs',
      checkedAt: checkDateOf(repairs?.history),
      answers: { mileage: beside(mileage, atRepairs) },
    },
  ];
}

function readService({ service_history }: AvtocodReport): BlockReading {
  const records = service_history?.items?.flatMap(({ date, type, service, vehicle }) => {
    const day = date?.end ?? date?.start;
    const jobs = (service?.content ?? []).filter(Boolean).join('; ').trim();
    // Sales and insurance policies are listed here too.
    if (!day || (!jobs && type !== 'SERVICE')) return [];
    const work = (jobs || (service?.type ?? '').trim() || UNNAMED_WORK).slice(0, MAX_WORK_LENGTH);
    return [{ date: day, mileageKm: reading(day, vehicle?.mileage)[0]?.mileageKm, work }];
  });
  return {
    source: 'avtocod',
    checkedAt: checkDateOf(service_history),
    answers: { service: records },
  };
}

function readOwners({ ownership }: AvtocodReport): BlockReading {
  const owners = ownership?.history?.items?.map(({ date, owner }) => ({
    kind: OWNER_TYPES.get(owner?.type) ?? 'unknown',
    from: date?.start ?? null,
    to: date?.end,
  }));
  return { source: 'avtocod', checkedAt: checkDateOf(ownership?.history), answers: { owners } };
}

function readUsage({ taxi, carsharing, leasings }: AvtocodReport): BlockReading[] {
  const use = (kind: UsageKind, from?: string | null, to?: string | null) => ({
    kind,
    from: from ?? null,
    to,
  });
  const taxiCheckedAt = latestOf(taxi?.history?.items?.map(({ date }) => date?.actual) ?? []);
  const licences = taxi?.history?.items?.map(({ date }) =>
    use('taxi', date?.start, date?.cancel ?? endedBy(date?.end, taxiCheckedAt)),
  );
  const asTaxi = flagged(licences, taxi?.used_in_taxi, use('taxi'));
  const fleets = carsharing?.items?.map(() => use('carsharing'));
  const shared = flagged(fleets, carsharing?.used_in_carsharing, use('carsharing'));
  const leasingCheckedAt = checkDateOf(leasings);
  const contracts = leasings?.items?.map(({ date, contract_info }) =>
    use(
      'leasing',
      contract_info?.date?.start ?? date?.event,
      endedBy(contract_info?.date?.end, leasingCheckedAt),
    ),
  );
  const leased = flagged(contracts, leasings?.used_in_leasing, use('leasing'));
  return [
    { source: 'avtocod', checkedAt: taxiCheckedAt, answers: { usage: asTaxi } },
    {
      source: 'avtocod_carsharing',
      checkedAt: checkDateOf(carsharing),
      answers: { usage: beside(asTaxi, shared) },
    },
    {
      source: 'avtocod_leasing',
      checkedAt: leasingCheckedAt,
      answers: { usage: beside(asTaxi, leased) },
    },
  ];
}

/** What happened to the car: accidents, readings, service, owners and use. */
export function readLifeBlocks(report: AvtocodReport): BlockReading[] {
  return [
    ...readAccidents(report),
    ...readMileage(report),
    readService(report),
    readOwners(report),
    ...readUsage(report),
  ];
}
