export const sellingErrors = {
  sale_in_progress: 409,
  sell_request_moved_on: 409,
  sale_offer_expired: 409,
  sale_offer_answered: 409,
  sale_offer_exists: 409,
} as const;
