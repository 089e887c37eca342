import {
  placeEndpoints,
  towDeskEndpoints as desk,
  towEndpoints as client,
} from '@car-marketplace/contract/road/endpoints';
import type { Point } from '@car-marketplace/contract/road/geography';
import type { TowForm } from '@car-marketplace/contract/road/records';
import type { TowMove } from '@car-marketplace/contract/road/steps';

import { call } from './call';

export const tows = {
  request: (body: TowForm) => call(client.request, { body }),
  list: async () => (await call(client.list)).items,
  read: (id: string) => call(client.read, { params: { id } }),
  cancel: (id: string) => call(client.cancel, { params: { id } }),
};

export const towDesk = {
  queue: async () => (await call(desk.queue)).items,
  move: (id: string, status: TowMove) => call(desk.moves[status], { params: { id } }),
};

export const places = {
  /** The point stands in a URL, so it is blurred to about 100 metres. */
  async restaurants({ lat, lng }: Point) {
    const query = { lat: lat.toFixed(3), lng: lng.toFixed(3) };
    return (await call(placeEndpoints.restaurants, { query })).items;
  },
};
