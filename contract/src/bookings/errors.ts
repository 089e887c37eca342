export const bookingErrors = {
  slot_taken: 409,
  slot_passed: 409,
  slot_not_offered: 409,
  too_many_bookings: 409,
  too_late_to_cancel: 409,
  booking_closed: 409,
} as const;
