import type { Point } from '@car-marketplace/contract/road/geography';
import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';

import { useUser } from '../context/session';
import { useLanguage } from '../i18n';
import { locate } from '../services/device/location';
import { reference } from '../services/reference';
import { places } from '../services/road';
import { useSettled } from './settled';

const MAX_CITY_QUERY_LENGTH = 100;

/** Asked once as a screen opens, and again only by the user, since asking may raise a prompt. */
export function useWhereabouts() {
  return useQuery({ queryKey: ['whereabouts'], queryFn: locate, staleTime: Infinity, gcTime: 0 });
}

/** The city in the user's profile, or the largest one for a guest and for a city that is unknown. */
export function useHomeCity() {
  const home = useUser()?.city;
  return useQuery({
    queryKey: ['reference', 'home-city', home],
    async queryFn() {
      const alike = home ? await reference.cities(home) : [];
      const exact = alike.find(({ name, englishName }) => home === name || home === englishName);
      return exact ?? alike[0] ?? (await reference.cities())[0] ?? null;
    },
  });
}

export function useCitySearch(typed: string) {
  const query = useSettled(typed.trim().slice(0, MAX_CITY_QUERY_LENGTH));
  return useQuery({
    queryKey: ['reference', 'city-search', query],
    queryFn: query ? () => reference.cities(query) : skipToken,
    placeholderData: keepPreviousData,
  });
}

export function useRestaurants(point: Point) {
  return useQuery({
    queryKey: ['restaurants', point.lat, point.lng],
    queryFn: () => places.restaurants(point),
  });
}

/** Names a city or a restaurant in the user's language, where it has such a name. */
export function usePlaceName(): (place: { name: string; englishName: string | null }) => string {
  const english = useLanguage() === 'en';
  return ({ name, englishName }) => (english ? englishName : null) ?? name;
}
