import { parseAmount } from '@car-marketplace/contract/amount';
import { instant, isoDate } from '@car-marketplace/contract/values';
import { normaliseVin } from '@car-marketplace/contract/vin';
import { millisecondsInDay } from 'date-fns/constants';

import { nameKey } from '../reference/words';
import type { Field, RawCar } from './fields';
import { meaningOf, type Meanings } from './meanings';

const MAX_CELL_LENGTH = 300;
const QUOTED_LENGTH = 40;
const SPREADSHEET_EPOCH = Date.UTC(1899, 11, 30);
const NO_VALUE = /^(?:\p{Pd}*|#?n\/a|#?н\/д|null|none|nan|нет|нет данных|не указано?)$/iu;

/** Why one car of a file is refused. */
export class Rejection extends Error {}

/** Reads the values of one car. A missing value is undefined, and a wrong one rejects the car. */
export class Cells {
  constructor(private readonly values: RawCar['values']) {}

  text(field: Field): string | undefined {
    const value = this.values[field] ?? '';
    if (value.length > MAX_CELL_LENGTH) throw new Rejection(`${field}: too long`);
    const tidy = value
      .replace(/\p{Cf}/gu, '')
      .replace(/\s+/g, ' ')
      .trim();
    return NO_VALUE.test(tidy) ? undefined : tidy;
  }

  amount(field: Field): number | undefined {
    return this.read(field, 'a number', text =>
      parseAmount(withoutExponent(text.normalize('NFKC'))),
    );
  }

  year(): number | undefined {
    return this.read('year', 'a year', text => parseAmount(text.replace(/г(?:од|\.)?$/i, '')));
  }

  vin(): string | undefined {
    return this.read('vin', 'a VIN or a frame number', normaliseVin);
  }

  /** In `03/04/2026` the day cannot be told from the month, so that form is refused. */
  date(field: Field): Date | undefined {
    return this.read(field, 'a date such as 2026-03-31 or 31.03.2026', text => {
      if (instant.safeParse(text).success) return new Date(text);
      if (/^\d{5}$/.test(text))
        return new Date(SPREADSHEET_EPOCH + Number(text) * millisecondsInDay);
      const day = text
        .replace(/[ T]\d\d?:\d\d(?::\d\d)?$/, '')
        .replace(/\b\d\b/g, '0$&')
        .replace(/^(\d\d)\.(\d\d)\.(\d{4})$/, '$3-$2-$1')
        .replace(/^(\d{4})[./](\d\d)[./](\d\d)$/, '$1-$2-$3');
      return isoDate.safeParse(day).success ? new Date(day) : null;
    });
  }

  choice<T extends string>(field: Field, meanings: Meanings<T>): T | undefined {
    const expected = `one of ${meanings.map(([value]) => value).join(', ')}`;
    return this.read(field, expected, text =>
      meaningOf(meanings, nameKey(text).replace(/\.$/, '')),
    );
  }

  private read<T>(field: Field, expected: string, parse: (text: string) => T | null | undefined) {
    const text = this.text(field);
    if (text === undefined) return undefined;
    const value = parse(text);
    if (value != null) return value;
    throw new Rejection(`${field}: "${text.slice(0, QUOTED_LENGTH)}" is not ${expected}`);
  }
}

/** Only if every digit is there: a narrow column saves 2,074,000 as `2.07E+06`. */
function withoutExponent(text: string): string {
  const [, fraction, exponent] = /^\d[.,](\d+)E\+?(\d+)$/i.exec(text) ?? [];
  const isExact = fraction !== undefined && fraction.length >= Number(exponent);
  return isExact ? Number(text.replace(',', '.')).toFixed(2) : text;
}
