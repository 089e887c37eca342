export const garageErrors = {
  garage_full: 409,
  car_has_booking: 409,
  car_has_sell_request: 409,
} as const;
