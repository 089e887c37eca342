import { parseISO } from 'date-fns/parseISO';

import { type Language, texts, useLanguage } from './language';

/** An ISO instant, a `YYYY-MM-DD` day, or epoch milliseconds. */
type Moment = string | number | Date;

const LOCALES = { en: 'en-GB', ru: 'ru-RU' };
const NO_BREAK = '\u00A0';
const DAY_ONLY = /^\d{4}-\d{2}-\d{2}$/;
/** Russian dates end in a one-letter word for the year, which must not be left alone on a line. */
const BEFORE_YEAR_MARK = / (?=г\.)/;
const CLOCK = { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' } as const;

/** Intl formatters are slow to make, so each is made at first use and kept. */
function numberFormat(language: Language, options: Intl.NumberFormatOptions) {
  let formatter: Intl.NumberFormat | undefined;
  return (value: number) =>
    (formatter ??= new Intl.NumberFormat(LOCALES[language], options)).format(value);
}

function dateFormat(language: Language, options: Intl.DateTimeFormatOptions) {
  const byZone = new Map<string | undefined, Intl.DateTimeFormat>();
  return (moment: Moment, zone?: string) => {
    // A calendar day is the same day in every zone.
    const isDay = typeof moment === 'string' && DAY_ONLY.test(moment);
    const timeZone = isDay ? undefined : zone;
    const formatter =
      byZone.get(timeZone) ?? new Intl.DateTimeFormat(LOCALES[language], { ...options, timeZone });
    byZone.set(timeZone, formatter);
    return formatter
      .format(typeof moment === 'string' ? parseISO(moment) : moment)
      .replace(BEFORE_YEAR_MARK, NO_BREAK);
  };
}

function createFormat(language: Language) {
  const { units } = texts[language].common;
  const withUnit = (value: string | number, unit: string) => `${value}${NO_BREAK}${unit}`;
  const fixed = (digits: number) =>
    numberFormat(language, { minimumFractionDigits: digits, maximumFractionDigits: digits });
  const number = numberFormat(language, { maximumFractionDigits: 3 });
  const [whole, hundredths, thousandths] = [fixed(0), fixed(2), fixed(3)];
  const twoDigits = (value: number) => String(value).padStart(2, '0');

  /** "2 d 3 h", "1 h 30 min", "45 min": the two largest units that are not zero. */
  const duration = (minutes: number) =>
    [
      { count: Math.floor(minutes / 1440), unit: units.day },
      { count: Math.floor(minutes / 60) % 24, unit: units.hour },
      { count: minutes % 60, unit: units.minute },
    ]
      .filter(({ count }) => count > 0)
      .slice(0, 2)
      .map(({ count, unit }) => withUnit(count, unit))
      .join(' ') || withUnit(0, units.minute);

  return {
    number,
    duration,
    rub: (roubles: number) => withUnit(whole(roubles), '₽'),
    kop: (kopecks: number) => withUnit(hundredths(kopecks / 100), '₽'),
    km: (kilometres: number) => withUnit(number(kilometres), units.km),
    percent: (percent: number) => `${number(percent)}%`,
    /** Always three decimals, as the full cost of a loan is stated. */
    exactPercent: (percent: number) => `${thousandths(percent)}%`,
    /** "6 Jan 2027". Each date format takes an optional IANA zone, such as a dealership's. */
    date: dateFormat(language, { day: 'numeric', month: 'short', year: 'numeric' }),
    /** "Wed 6 Jan" */
    day: dateFormat(language, { weekday: 'short', day: 'numeric', month: 'short' }),
    /** "Jan 2027" */
    month: dateFormat(language, { month: 'short', year: 'numeric' }),
    /** "14:30" */
    time: dateFormat(language, CLOCK),
    /** "6 Jan, 14:30" */
    dateTime: dateFormat(language, { day: 'numeric', month: 'short', ...CLOCK }),
    /** "4:59" in the last hour, and a duration before it. */
    countdown(millisecondsLeft: number) {
      const seconds = Math.max(0, Math.ceil(millisecondsLeft / 1000));
      const minutes = Math.floor(seconds / 60);
      return minutes < 60 ? `${minutes}:${twoDigits(seconds % 60)}` : duration(minutes);
    },
  };
}

export type Format = ReturnType<typeof createFormat>;

export const formats = { en: createFormat('en'), ru: createFormat('ru') };

export function useFormat(): Format {
  return formats[useLanguage()];
}
