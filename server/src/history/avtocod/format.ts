import { EASTMOST_OFFSET_MS, MAX_FINDINGS } from '@car-marketplace/contract/history/checks';
import { instant, isoDate, mileageKm } from '@car-marketplace/contract/values';
import { z } from 'zod';

// The fields that we read, named as in the vendor's list (avtocod/specs, fields/default). Any may
// be null or absent. Everything else, and so every person's name, is dropped here.

function group<Shape extends z.ZodRawShape>(shape: Shape) {
  return z.object(shape).nullish();
}

const word = z.string().nullish();
const flag = z.boolean().nullish();
const km = mileageKm.nullish();

function hasValue(value: unknown): boolean {
  if (typeof value !== 'object' || value === null) return value != null;
  return Object.values(value).some(hasValue);
}

/** The vendor fills a block that it did not check with one item of nulls. That becomes null. */
function items<Shape extends z.ZodRawShape>(shape: Shape) {
  return z
    .preprocess(
      list => (Array.isArray(list) && list.length > 0 && !hasValue(list) ? null : list),
      z.array(z.object(shape)).max(MAX_FINDINGS).nullish(),
    )
    .optional();
}

/** The format lets a month, a day or an hour have one digit. */
function padded(stamp: string): string {
  return stamp.replace(/(?<=[- :])\d(?!\d)/g, '0$&');
}

/** `2019-05-16 22:10:00` or `2019-05-16`. The format names no time zone; we read it as UTC. */
function toInstant(stamp: string): string {
  const [date, time = '00:00:00'] = padded(stamp).split(/[ T]/);
  return `${date}T${/[Z+-]/.test(time) ? time : `${time}Z`}`;
}

export const avtocodIdentifiers = z.object({
  identifiers: group({ vehicle: group({ vin: word, body: word }) }),
});

export function avtocodFormat(now: Date) {
  const latest = now.getTime() + EASTMOST_OFFSET_MS;
  const hasCome = (moment: string) => !(Date.parse(moment) > latest);
  const anyDay = z
    .string()
    .transform(stamp => padded(stamp).slice(0, 10))
    .pipe(isoDate);
  const day = anyDay.refine(hasCome, 'future_date').nullish();
  const plannedDay = anyDay.nullish();
  const moment = z
    .string()
    .transform(toInstant)
    .pipe(instant)
    .refine(hasCome, 'future_date')
    .nullish();
  const date = group({ update: moment });
  const actuality = group({ date: moment });

  const restrictions = group({
    date,
    has_restrictions: flag,
    items: items({
      actuality,
      date: group({ start: day, added: day, end: plannedDay }),
      restrict: group({ number: word }),
    }),
  });
  const pledgeEvent = { date: group({ event: day }), number: word, type: word };
  const codes = z
    .array(z.union([z.string(), z.number()]).nullable())
    .max(50)
    .nullish();

  return z.object({
    accidents: group({
      has_accidents: flag,
      history: group({
        date,
        items: items({
          actuality,
          number: word,
          accident: group({ date: day }),
          damage: group({ points: codes, codes }),
        }),
      }),
      insurance: group({ date, items: items({ actuality, date: group({ event: day }) }) }),
    }),
    restrictions: group({
      registration_actions: restrictions,
      registration_actions_archive: restrictions,
    }),
    pledges: group({ date, items: items({ ...pledgeEvent, in_pledge: flag }) }),
    pledges_online: group({ date, in_pledge: flag, items: items(pledgeEvent) }),
    pledges_nbki: group({ date, items: items({ in_pledge: flag }) }),
    stealings: group({
      date,
      is_wanted: flag,
      items: items({ actuality, date: group({ stealing: day }) }),
    }),
    mileages: group({ items: items({ actuality, date: group({ event: day }), mileage: km }) }),
    repairs: group({
      history: group({ date, items: items({ date: group({ calculation: day }), mileage: km }) }),
    }),
    service_history: group({
      date,
      items: items({
        date: group({ start: day, end: day }),
        type: word,
        service: group({ type: word, content: z.array(word).nullish() }),
        vehicle: group({ mileage: km }),
      }),
    }),
    ownership: group({
      history: group({
        date,
        items: items({ date: group({ start: day, end: day }), owner: group({ type: word }) }),
      }),
    }),
    taxi: group({
      used_in_taxi: flag,
      history: group({
        items: items({ date: group({ start: day, end: plannedDay, cancel: day, actual: moment }) }),
      }),
    }),
    carsharing: group({ date, used_in_carsharing: flag, items: items({}) }),
    leasings: group({
      date,
      used_in_leasing: flag,
      items: items({
        date: group({ event: day }),
        contract_info: group({ date: group({ start: day, end: plannedDay }) }),
      }),
    }),
  });
}

export type AvtocodReport = z.output<ReturnType<typeof avtocodFormat>>;
