import type { City } from '@car-marketplace/contract/reference/records';
import { useRef, useState } from 'react';
import type { ScrollView } from 'react-native';

import { CitySearch } from '../../components/road/CitySearch';
import { LocationNotice } from '../../components/road/LocationNotice';
import { NearbyRestaurants } from '../../components/road/NearbyRestaurants';
import { Button, CardsSkeleton, Loaded, Loading, Screen, Section } from '../../components/ui';
import { useHomeCity, usePlaceName, useWhereabouts } from '../../hooks/places';
import { useT } from '../../i18n';

export function RestaurantsScreen() {
  const t = useT();
  const placeName = usePlaceName();
  const whereabouts = useWhereabouts();
  const home = useHomeCity();
  const [searched, setSearched] = useState<City>();
  const page = useRef<ScrollView>(null);
  const showMap = () => page.current?.scrollTo({ y: 0 });
  const here = whereabouts.data?.point;

  function nearMe() {
    setSearched(undefined);
    return whereabouts.refetch();
  }

  const inCity = (city: City) => (
    <Section
      title={placeName(city)}
      action={
        searched && (
          <Button
            label={t('road.restaurants.nearMe')}
            icon="crosshairs-gps"
            variant="plain"
            onPress={nearMe}
          />
        )
      }
    >
      <NearbyRestaurants centre={city} onShowMap={showMap} />
    </Section>
  );

  function results() {
    if (searched) return inCity(searched);
    if (here) {
      return (
        <Section title={t('road.restaurants.nearYou')}>
          <NearbyRestaurants isHere centre={here} onShowMap={showMap} />
        </Section>
      );
    }
    if (whereabouts.isPending) {
      return (
        <Section title={t('road.location.finding')}>
          <Loading>
            <CardsSkeleton />
          </Loading>
        </Section>
      );
    }
    return (
      <>
        <LocationNotice whereabouts={whereabouts} text={t('road.restaurants.withoutLocation')} />
        <Loaded query={home}>{city => city && inCity(city)}</Loaded>
      </>
    );
  }

  return (
    <Screen scrollRef={page} onRefresh={searched ? undefined : nearMe}>
      <CitySearch onPick={setSearched} />
      {results()}
    </Screen>
  );
}
