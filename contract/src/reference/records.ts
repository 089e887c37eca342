import { z } from 'zod';

import { latitude, longitude, text } from '../values';

export const city = z.object({
  /** In Russian: the spelling that records store. */
  name: text(100),
  englishName: text(100),
  lat: latitude,
  lng: longitude,
});
export type City = z.infer<typeof city>;

const spelledName = z.object({
  name: text(100),
  /** Other ways to write it. Search finds them, and a record that uses one stores `name`. */
  spellings: z.array(text(100)).max(30).default([]),
});

const carModel = spelledName.extend({ trims: z.array(text(200)).max(200).default([]) });
export type CarModel = z.output<typeof carModel>;

const carMake = spelledName.extend({ models: z.array(carModel).max(500).default([]) });
export type CarMake = z.output<typeof carMake>;

/** What an operator may add to the built-in tables. */
export const referenceData = z.object({
  makes: z.array(carMake).max(1000).default([]),
  cities: z.array(city).max(5000).default([]),
});
export type ReferenceData = z.output<typeof referenceData>;
