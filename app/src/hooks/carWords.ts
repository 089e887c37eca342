import type { CarFilters } from '@car-marketplace/contract/catalog/records';
import {
  BODIES,
  CAR_SORTS,
  CAR_STATUSES,
  COLOURS,
  DRIVES,
  FUELS,
  TRANSMISSIONS,
} from '@car-marketplace/contract/catalog/values';

import { useFormat, useT } from '../i18n';
import { useCityName } from './reference';

/** The values of a car's fields, worded for a choice. */
export function useCarOptions() {
  const t = useT();
  return {
    body: BODIES.map(value => ({ value, label: t(`catalog.body.${value}`) })),
    fuel: FUELS.map(value => ({ value, label: t(`catalog.fuel.${value}`) })),
    transmission: TRANSMISSIONS.map(value => ({
      value,
      label: t(`catalog.transmission.${value}`),
    })),
    drive: DRIVES.map(value => ({ value, label: t(`catalog.drive.${value}`) })),
    colour: COLOURS.map(value => ({ value, label: t(`catalog.colour.${value}`) })),
    status: CAR_STATUSES.map(value => ({ value, label: t(`catalog.status.${value}`) })),
    sort: CAR_SORTS.map(value => ({ value, label: t(`catalog.sort.${value}`) })),
  };
}

export interface FilterLabel {
  name: keyof CarFilters;
  label: string;
}

/** Each filter that is set, in a few words: "Toyota", "up to 1,000,000 ₽". */
export function useFilterLabels(filters: CarFilters): FilterLabel[] {
  const t = useT();
  const { rub, km } = useFormat();
  const cityName = useCityName();
  const from = (value: string | number) => t('catalog.filters.from', { value });
  const upTo = (value: string | number) => t('catalog.filters.upTo', { value });

  function worded<Name extends keyof CarFilters>(
    name: Name,
    word: (value: NonNullable<CarFilters[Name]>) => string,
  ): FilterLabel[] {
    const value = filters[name];
    return value == null || value === false || value === '' ? [] : [{ name, label: word(value) }];
  }

  return [
    worded('q', String),
    worded('make', String),
    worded('model', String),
    worded('body', body => t(`catalog.body.${body}`)),
    worded('priceMin', price => from(rub(price))),
    worded('priceMax', price => upTo(rub(price))),
    worded('monthlyMax', payment => t('catalog.filters.upToMonthly', { value: rub(payment) })),
    worded('yearMin', from),
    worded('yearMax', upTo),
    worded('mileageMax', mileage => upTo(km(mileage))),
    worded('fuel', fuel => t(`catalog.fuel.${fuel}`)),
    worded('transmission', transmission => t(`catalog.transmission.${transmission}`)),
    worded('drive', drive => t(`catalog.drive.${drive}`)),
    worded('city', cityName),
    worded('loanAvailable', () => t('catalog.filters.loanAvailable')),
    worded('noAccidents', () => t('catalog.filters.noAccidents')),
  ].flat();
}
