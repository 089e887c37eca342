export const catalogErrors = {
  car_unavailable: 409,
  car_held: 409,
  vin_taken: 409,
} as const;
