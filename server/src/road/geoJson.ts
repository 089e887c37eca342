import { setImmediate as letOthersRun } from 'node:timers/promises';

import {
  attribution,
  MAX_ADDRESS_LENGTH,
  MAX_PLACES_IN_FILE,
  type PlacesReport,
  RESTAURANT_KINDS,
} from '@car-marketplace/contract/road/records';
import { latitude, longitude, numeric, optionalText, text } from '@car-marketplace/contract/values';
import { z } from 'zod';

import { parseJsonFile, validated } from '../platform/http/validation';
import { Refusal } from '../platform/refusal';
import { roundedToAMetre } from './restaurants';
import type { Place } from './tables';

const FEATURES_BETWEEN_PAUSES = 500;
const MAX_PARKING_DISTANCE_M = 2000;

/** Exports write a missing value as null or as empty text, or leave it out. */
function maybe<S extends z.ZodType>(schema: S) {
  return z
    .preprocess(value => (value === '' ? null : value), schema.nullish())
    .transform(value => value ?? null);
}

const collection = z.object({
  type: z.literal('FeatureCollection', 'must be FeatureCollection'),
  attribution: maybe(attribution),
  /** Overpass's name for it. */
  copyright: maybe(attribution),
  features: z
    .array(z.unknown())
    .min(1, 'the file has none')
    .max(MAX_PLACES_IN_FILE, `a file holds at most ${MAX_PLACES_IN_FILE}`),
});

const placeName = text(200).normalize();
const kind = maybe(z.enum(RESTAURANT_KINDS, `must be one of ${RESTAURANT_KINDS.join(', ')}`));
const osmId = maybe(z.union([z.int(), text(50)]));

const feature = z.object({
  geometry: z.discriminatedUnion(
    'type',
    [
      z.object({
        type: z.literal('Point'),
        coordinates: z.tuple([numeric(longitude), numeric(latitude)], z.unknown()),
      }),
    ],
    'must be a Point',
  ),
  properties: z.object({
    name: placeName,
    'name:en': maybe(placeName),
    kind,
    amenity: kind,
    address: maybe(optionalText(MAX_ADDRESS_LENGTH).normalize()),
    nearestParkingM: maybe(numeric(z.number().min(0).max(MAX_PARKING_DISTANCE_M))),
    osmId,
    '@id': osmId,
  }),
});

function toPlace(raw: unknown, credit: string | null): Place {
  const { geometry, properties } = validated(feature, raw);
  const [lng, lat] = geometry.coordinates;
  const point = roundedToAMetre({ lat, lng });
  const { name, address, nearestParkingM } = properties;
  // A feature's own `id` is often just its row in one export, so it cannot identify a place.
  const knownAs = properties['@id'] ?? properties.osmId;
  return {
    ...point,
    sourceKey: knownAs === null ? `at ${point.lat} ${point.lng} ${name}` : `osm ${knownAs}`,
    name,
    englishName: properties['name:en'],
    kind: properties.kind ?? properties.amenity ?? 'restaurant',
    address,
    nearestParkingM: nearestParkingM === null ? null : Math.round(nearestParkingM),
    attribution: credit,
  };
}

/** Refuses a file that is not a feature collection. A bad feature is rejected alone. */
export async function readPlacesFile(bytes: Buffer, givenCredit: string | undefined) {
  const file = validated(collection, parseJsonFile(bytes));
  const credit = givenCredit ?? file.attribution ?? file.copyright;
  const places: Place[] = [];
  const rejected: PlacesReport['rejected'] = [];
  const rowsByKey = new Map<string, number>();

  for (const [index, raw] of file.features.entries()) {
    const row = index + 1;
    if (row % FEATURES_BETWEEN_PAUSES === 0) await letOthersRun();
    try {
      const place = toPlace(raw, credit);
      const twin = rowsByKey.get(place.sourceKey);
      if (twin) throw new Refusal('invalid_input', `the same place as feature ${twin}`);
      rowsByKey.set(place.sourceKey, row);
      places.push(place);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      rejected.push({ row, reason: error.message });
    }
  }
  return { places, rejected };
}
