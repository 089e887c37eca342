import { isNamedSource } from '@car-marketplace/contract/history/values';
import { differenceInMonths } from 'date-fns/differenceInMonths';
import { parseISO } from 'date-fns/parseISO';

import { useFormat, useT } from '../../i18n';

export interface Period {
  from: string | null;
  to: string | null;
}

/** The texts and formats, with the phrases that every part of a report builds from them. */
export function useWording() {
  const t = useT();
  const format = useFormat();
  const sourceNames = (sources: readonly string[]) =>
    sources.map(name => (isNamedSource(name) ? t(`history.sources.${name}`) : name)).join(', ');

  return {
    t,
    format,
    sourceNames,
    sources: (sources: readonly string[]) =>
      t('history.source', { count: sources.length, names: sourceNames(sources) }),

    day: (date: string | null) => (date ? format.date(date) : t('history.undated')),

    /** "a, b and c" */
    list: (items: readonly string[]) =>
      items.length > 1
        ? t('history.and', { first: items.slice(0, -1).join(', '), last: items.at(-1) })
        : items.join(''),

    period: ({ from, to }: Period) => {
      if (!from)
        return to ? t('history.period.until', { to: format.date(to) }) : t('history.undated');
      if (!to) return t('history.period.open', { from: format.date(from) });
      return t('history.period.closed', { from: format.month(from), to: format.month(to) });
    },

    /** "3 years 2 months"; empty for under a month or an unknown start. */
    length: ({ from, to }: Period, today: string) => {
      const months = from ? differenceInMonths(parseISO(to ?? today), parseISO(from)) : 0;
      return [
        months >= 12 && t('history.period.years', { count: Math.floor(months / 12) }),
        months % 12 > 0 && t('history.period.months', { count: months % 12 }),
      ]
        .filter(Boolean)
        .join(' ');
    },
  };
}

export type Wording = ReturnType<typeof useWording>;
