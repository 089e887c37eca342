import { z } from 'zod';

import { endpoint } from '../endpoint';
import { byId, instant, listOf } from '../values';
import {
  booking,
  bookingForm,
  serviceJob,
  serviceJobList,
  serviceReadings,
  slotQuery,
  staffBooking,
  staffBookingQuery,
} from './records';

export const bookingEndpoints = {
  jobs: endpoint({
    method: 'GET',
    path: '/service-jobs',
    access: 'guest',
    summary: 'The repair and maintenance jobs that can be booked',
    reply: listOf(serviceJob),
  }),
  replaceJobs: endpoint({
    method: 'PUT',
    path: '/staff/service-jobs',
    access: 'operator',
    summary: 'Replace the list of jobs, matching by name. Bookings of a job left out still stand.',
    body: serviceJobList,
    reply: listOf(serviceJob),
  }),
  slots: endpoint({
    method: 'GET',
    path: '/dealerships/:id/slots',
    access: 'guest',
    summary: "The free future slots on one of the dealership's days",
    params: byId,
    query: slotQuery,
    reply: listOf(z.object({ slotStart: instant })),
  }),
  book: endpoint({
    method: 'POST',
    path: '/bookings',
    access: 'user',
    summary: 'Book a viewing of a catalog car, or a diagnostic or service of one of my cars',
    body: bookingForm,
    reply: booking,
  }),
  list: endpoint({
    method: 'GET',
    path: '/bookings',
    access: 'user',
    summary: 'My last 100 bookings: upcoming ones soonest first, then the rest latest first',
    reply: listOf(booking),
  }),
  cancel: endpoint({
    method: 'POST',
    path: '/bookings/:id/cancel',
    access: 'user',
    summary: 'Cancel my booking, until 2 hours before its slot',
    params: byId,
    reply: booking,
  }),
};

export const bookingDeskEndpoints = {
  day: endpoint({
    method: 'GET',
    path: '/staff/bookings',
    access: 'staff',
    summary: "A day's bookings; by default today's, at every dealership",
    query: staffBookingQuery,
    reply: listOf(staffBooking),
  }),
  unconfirmed: endpoint({
    method: 'GET',
    path: '/staff/bookings/unconfirmed',
    access: 'staff',
    summary: 'The soonest 100 bookings that await confirmation',
    query: staffBookingQuery.pick({ dealershipId: true }),
    reply: listOf(staffBooking),
  }),
  confirm: endpoint({
    method: 'POST',
    path: '/staff/bookings/:id/confirm',
    access: 'staff',
    summary: 'Confirm a booking and tell the client',
    params: byId,
    reply: staffBooking,
  }),
  cancel: endpoint({
    method: 'POST',
    path: '/staff/bookings/:id/cancel',
    access: 'staff',
    summary: 'Cancel a booking at any time and tell the client',
    params: byId,
    reply: staffBooking,
  }),
  finish: endpoint({
    method: 'POST',
    path: '/staff/bookings/:id/done',
    access: 'staff',
    summary: "Mark a booking done. A service needs the VIN and mileage, for the car's history.",
    params: byId,
    body: serviceReadings.partial(),
    reply: staffBooking,
  }),
};
