import { z } from 'zod';

import { endpoint } from '../endpoint';
import { byId, listOf } from '../values';
import {
  attribution,
  MAX_PLACES_FILE_BYTES,
  placesReport,
  pointQuery,
  restaurant,
  RESTAURANT_RANGE_KM,
  RESTAURANTS_LISTED,
  staffTow,
  tow,
  towForm,
} from './records';

export const towEndpoints = {
  request: endpoint({
    method: 'POST',
    path: '/tows',
    access: 'user',
    summary: 'Call a tow truck to a point or an address',
    body: towForm,
    reply: tow,
  }),
  list: endpoint({
    method: 'GET',
    path: '/tows',
    access: 'user',
    summary: 'My last 20 tow requests, newest first',
    reply: listOf(tow),
  }),
  read: endpoint({
    method: 'GET',
    path: '/tows/:id',
    access: 'user',
    summary: 'One of my tow requests',
    params: byId,
    reply: tow,
  }),
  cancel: endpoint({
    method: 'POST',
    path: '/tows/:id/cancel',
    access: 'user',
    summary: 'Cancel my request, until the truck arrives',
    params: byId,
    reply: tow,
  }),
};

function deskStep(step: string, summary: string) {
  return endpoint({
    method: 'POST',
    path: `/staff/tows/:id/${step}`,
    access: 'staff',
    summary,
    params: byId,
    reply: staffTow,
  });
}

export const towDeskEndpoints = {
  queue: endpoint({
    method: 'GET',
    path: '/staff/tows',
    access: 'staff',
    summary: 'Up to 200 tows: open ones, oldest first, then those that ended in the last 24 hours',
    reply: listOf(staffTow),
  }),
  /** By the status that each leads to. The client is told of every one. */
  moves: {
    assigned: deskStep('assign', 'A truck has set off'),
    arrived: deskStep('arrived', 'The truck has reached the client'),
    done: deskStep('done', 'The car has been delivered'),
    cancelled: deskStep('cancel', 'Cancel an open request'),
  },
};

export const placeEndpoints = {
  restaurants: endpoint({
    method: 'GET',
    path: '/places/restaurants',
    access: 'guest',
    summary: `The ${RESTAURANTS_LISTED} nearest restaurants with parking within ${RESTAURANT_RANGE_KM} km, nearest first`,
    query: pointQuery,
    reply: listOf(restaurant),
  }),
  import: endpoint({
    method: 'POST',
    path: '/staff/places',
    access: 'operator',
    summary: "Add or update restaurants from GeoJSON. `attribution` replaces the file's own.",
    query: z.object({ attribution: attribution.optional() }),
    upload: { maxBytes: MAX_PLACES_FILE_BYTES },
    reply: placesReport,
  }),
};
