import {
  bookingDeskEndpoints as desk,
  bookingEndpoints as client,
} from '@car-marketplace/contract/bookings/endpoints';
import type {
  BookingForm,
  ServiceReadings,
  SlotQuery,
  StaffBookingQuery,
} from '@car-marketplace/contract/bookings/records';

import { call } from './call';

export const bookings = {
  jobs: async () => (await call(client.jobs)).items,
  slots: async (id: string, query: SlotQuery) =>
    (await call(client.slots, { params: { id }, query })).items,
  book: (body: BookingForm) => call(client.book, { body }),
  list: async () => (await call(client.list)).items,
  cancel: (id: string) => call(client.cancel, { params: { id } }),
};

export const bookingDesk = {
  day: async (query: StaffBookingQuery = {}) => (await call(desk.day, { query })).items,
  unconfirmed: async (dealershipId?: string) =>
    (await call(desk.unconfirmed, { query: { dealershipId } })).items,
  confirm: (id: string) => call(desk.confirm, { params: { id } }),
  cancel: (id: string) => call(desk.cancel, { params: { id } }),
  finish: (id: string, body: Partial<ServiceReadings>) =>
    call(desk.finish, { params: { id }, body }),
};
