import type { Point } from '@car-marketplace/contract/road/geography';
import { RESTAURANT_RANGE_KM } from '@car-marketplace/contract/road/records';
import { useState } from 'react';

import { usePlaceName, useRestaurants } from '../../hooks/places';
import { useFormat, useT } from '../../i18n';
import { PinMap } from '../../services/device/PinMap';
import type { Pin } from '../../services/device/pins';
import { attributionsOf, viewRadiusM } from '../../utils/places';
import { EmptyState, Loaded, RowGroup, Text } from '../ui';
import { RestaurantRow } from './RestaurantRow';

interface NearbyRestaurantsProps {
  centre: Point;
  /** The centre is where the user stands. */
  isHere?: boolean;
  /** A row far down the list was pressed, so the map should come into view. */
  onShowMap: () => void;
}

export function NearbyRestaurants({ centre, isHere, onShowMap }: NearbyRestaurantsProps) {
  const t = useT();
  const format = useFormat();
  const placeName = usePlaceName();
  const query = useRestaurants(centre);
  const [chosenId, setChosenId] = useState<string>();
  const restaurants = query.data ?? [];
  const chosen = restaurants.find(({ id }) => id === chosenId);
  const pins = restaurants.map<Pin>(place => ({
    ...place,
    title: placeName(place),
    kind: place === chosen ? 'chosen' : 'place',
  }));
  const user: Pin = { ...centre, id: 'user', kind: 'user', title: t('road.location.here') };

  return (
    <Loaded query={query}>
      {() =>
        restaurants.length === 0 ? (
          <EmptyState
            icon="silverware-fork-knife"
            title={t('road.restaurants.empty')}
            text={t('road.restaurants.emptyHint', { distance: format.km(RESTAURANT_RANGE_KM) })}
          />
        ) : (
          <>
            <PinMap
              label={t('road.restaurants.mapLabel')}
              centre={centre}
              radiusM={viewRadiusM(restaurants, chosen)}
              height={260}
              pins={isHere ? [user, ...pins] : pins}
              onPinPress={setChosenId}
            />
            {attributionsOf(restaurants).map(credit => (
              <Text key={credit} variant="caption" color="secondary">
                {credit}
              </Text>
            ))}
            {chosen && (
              <RowGroup>
                <RestaurantRow restaurant={chosen} />
              </RowGroup>
            )}
            <RowGroup>
              {restaurants.map(place => (
                <RestaurantRow
                  key={place.id}
                  restaurant={place}
                  onPress={() => {
                    setChosenId(place.id);
                    onShowMap();
                  }}
                />
              ))}
            </RowGroup>
            <Text variant="small" color="secondary">
              {t('road.restaurants.caveat')}
            </Text>
          </>
        )
      }
    </Loaded>
  );
}
