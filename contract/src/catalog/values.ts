export const BODIES = [
  'sedan',
  'hatchback',
  'liftback',
  'wagon',
  'suv',
  'coupe',
  'convertible',
  'minivan',
  'pickup',
  'van',
] as const;
export type Body = (typeof BODIES)[number];

export const FUELS = ['petrol', 'diesel', 'hybrid', 'electric', 'gas'] as const;
export type Fuel = (typeof FUELS)[number];

export const TRANSMISSIONS = ['manual', 'automatic', 'robot', 'cvt'] as const;
export type Transmission = (typeof TRANSMISSIONS)[number];

export const DRIVES = ['fwd', 'rwd', 'awd'] as const;
export type Drive = (typeof DRIVES)[number];

export const COLOURS = [
  'white',
  'black',
  'silver',
  'grey',
  'blue',
  'red',
  'green',
  'brown',
  'beige',
  'orange',
  'yellow',
  'purple',
] as const;
export type Colour = (typeof COLOURS)[number];

export const CAR_STATUSES = ['available', 'reserved', 'sold'] as const;
export type CarStatus = (typeof CAR_STATUSES)[number];

export const CAR_SORTS = ['newest', 'price_asc', 'price_desc', 'year_desc', 'mileage_asc'] as const;
export type CarSort = (typeof CAR_SORTS)[number];

/** A car that is back in stock sooner than this was not really sold. */
export const SALE_SETTLES_DAYS = 30;
