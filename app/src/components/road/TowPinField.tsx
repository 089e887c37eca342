import type { Point } from '@car-marketplace/contract/road/geography';
import { useEffect, useEffectEvent, useRef } from 'react';

import { useHomeCity, usePlaceName, useWhereabouts } from '../../hooks/places';
import { useT } from '../../i18n';
import { useDistance } from '../../i18n/distance';
import { PinMap } from '../../services/device/PinMap';
import type { Pin } from '../../services/device/pins';
import { coordinatesOf } from '../../utils/places';
import { IconButton, Notice, Row, Skeleton, Stack, Text } from '../ui';
import { LocationNotice } from './LocationNotice';

const MAP_HEIGHT = 200;
const STREET_VIEW_M = 400;
const CITY_VIEW_M = 10_000;
/** A driver cannot find a car from a position rougher than this. */
const ROUGH_FROM_M = 200;

interface TowPinFieldProps {
  value: Point | null;
  onChange: (point: Point | null) => void;
}

/** The pin starts at the phone's position, unless the user has been quicker. */
export function TowPinField({ value, onChange }: TowPinFieldProps) {
  const t = useT();
  const distance = useDistance();
  const placeName = usePlaceName();
  const whereabouts = useWhereabouts();
  const city = useHomeCity();
  const { point: here, accuracyM = 0 } = whereabouts.data ?? {};

  const isChosen = useRef(false);
  const suggest = useEffectEvent(onChange);
  useEffect(() => {
    if (here && !isChosen.current) suggest(here);
  }, [here]);

  function choose(point: Point | null) {
    isChosen.current = true;
    onChange(point);
  }

  const centre = here ?? city.data;
  const isHere = value?.lat === here?.lat;
  const isRough = isHere && accuracyM > ROUGH_FROM_M;
  const pins: Pin[] = value
    ? [{ ...value, id: 'car', kind: 'chosen', title: t('road.tow.pin') }]
    : [];

  function caption() {
    if (value) return t('road.tow.pinAt', { point: coordinatesOf(value) });
    if (whereabouts.isFetching) return t('road.location.finding');
    if (!here && city.data) return t('road.tow.tapInCity', { city: placeName(city.data) });
    return here ? t('road.tow.tap') : '';
  }

  return (
    <Stack gap="sm">
      <LocationNotice whereabouts={whereabouts} text={t('road.tow.withoutLocation')} />
      {centre ? (
        <PinMap
          label={t('road.tow.mapLabel')}
          centre={centre}
          radiusM={here ? Math.max(STREET_VIEW_M, accuracyM) : CITY_VIEW_M}
          height={MAP_HEIGHT}
          pins={pins}
          onPointPress={choose}
        />
      ) : (
        city.isPending && <Skeleton height={MAP_HEIGHT} />
      )}
      <Row>
        <Stack grow>
          <Text aria-live="polite" variant="small" color="secondary">
            {caption()}
          </Text>
        </Stack>
        {value ? (
          <IconButton
            icon="map-marker-remove-outline"
            label={t('road.tow.removePin')}
            variant="neutral"
            onPress={() => choose(null)}
          />
        ) : null}
        {here && (
          <IconButton
            icon="crosshairs-gps"
            label={t('road.location.use')}
            variant="secondary"
            onPress={() => choose(here)}
          />
        )}
      </Row>
      {isRough && (
        <Notice tone="warning" text={t('road.tow.rough', { distance: distance(accuracyM) })} />
      )}
    </Stack>
  );
}
