import { queryOptions, skipToken, useQuery } from '@tanstack/react-query';

import { useLanguage } from '../i18n';
import { keptOffline } from '../services/offlineCache';
import { reference } from '../services/reference';

const staleTime = 60 * 60_000;

export function useMakes() {
  return useQuery({ queryKey: ['reference', 'makes'], queryFn: reference.makes, staleTime });
}

export function useModels(make: string | undefined) {
  return useQuery({
    queryKey: ['reference', 'models', make],
    queryFn: make ? () => reference.models(make) : skipToken,
    staleTime,
  });
}

export function useTrims(make: string | undefined, model: string | undefined) {
  return useQuery({
    queryKey: ['reference', 'trims', make, model],
    queryFn: make && model ? () => reference.trims(make, model) : skipToken,
    staleTime,
  });
}

/** The largest cities. */
export const citiesQuery = queryOptions({
  ...keptOffline,
  queryKey: ['cities'],
  queryFn: () => reference.cities(),
  staleTime,
});

export const useCities = () => useQuery(citiesQuery);

/** Records name a city in Russian. An English reader gets its English name, where one is known. */
export function useCityName(): (name: string) => string {
  const cities = useCities().data;
  const english = useLanguage() === 'en';
  return name => (english ? cities?.find(city => city.name === name)?.englishName : null) ?? name;
}
