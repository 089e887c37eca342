/** Each is the root of its queries' keys. */
export const ownerKeys = {
  garage: ['garage'],
  bookings: ['bookings'],
  slots: ['slots'],
  sellRequests: ['sell-requests'],
} as const;

/** A valuation adds a car, a booking moves a sell request, and a withdrawal frees a slot. */
export const allOwnerKeys = Object.values(ownerKeys);
