import { KOPECKS_IN_RUB } from '@car-marketplace/contract/loans/maths';
import numberToWords from 'number-to-words-ru';

function figuresIn(locale: string, dateOptions: Intl.DateTimeFormatOptions) {
  const decimals = (least: number, most: number) =>
    new Intl.NumberFormat(locale, { minimumFractionDigits: least, maximumFractionDigits: most });
  const [whole, money, loose, exact] = [
    decimals(0, 0),
    decimals(2, 2),
    decimals(0, 3),
    decimals(3, 3),
  ];
  const day = new Intl.DateTimeFormat(locale, { ...dateOptions, timeZone: 'UTC' });
  const kopecks = (kop: number) => money.format(kop / KOPECKS_IN_RUB);
  return {
    whole: (value: number) => whole.format(value),
    kopecks,
    rub: (amountRub: number) => `${whole.format(amountRub)}\u00a0₽`,
    kop: (amountKop: number) => `${kopecks(amountKop)}\u00a0₽`,
    percent: (pct: number) => `${loose.format(pct)}%`,
    /** The law wants the full cost to three decimals. */
    exactPercent: (pct: number) => `${exact.format(pct)}%`,
    date: (isoDate: string) => day.format(new Date(isoDate)),
  };
}

export const ru = figuresIn('ru-RU', { dateStyle: 'short' });
export const en = figuresIn('en-GB', { dateStyle: 'long' });

const IN_WORDS = { convertNumberToWords: { integer: true, fractional: true } };

export function moneyInWords(kop: number): string {
  return numberToWords.convert((kop / KOPECKS_IN_RUB).toFixed(2), IN_WORDS).toUpperCase();
}

export function percentInWords(pct: number): string {
  const [whole = '', thousandths = ''] = pct.toFixed(3).split('.');
  const count = (value: string, noun: [string, string, string]) =>
    numberToWords.convert(Number(value), {
      currency: { currencyNameCases: noun, currencyNounGender: { integer: 1 } },
      showNumberParts: { fractional: false },
    });
  return [
    count(whole, ['целая', 'целых', 'целых']),
    count(thousandths, ['тысячная', 'тысячных', 'тысячных']),
    'процента годовых',
  ]
    .join(' ')
    .toUpperCase();
}
