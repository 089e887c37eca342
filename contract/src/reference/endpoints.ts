import { z } from 'zod';

import { endpoint } from '../endpoint';
import { listOf, numeric, optionalText, text } from '../values';
import { city, referenceData } from './records';

const names = listOf(z.string());

export const referenceEndpoints = {
  makes: endpoint({
    method: 'GET',
    path: '/reference/makes',
    access: 'guest',
    summary: 'The known makes, by name',
    reply: names,
  }),
  models: endpoint({
    method: 'GET',
    path: '/reference/models',
    access: 'guest',
    summary: 'The known models of a make; none for an unknown make',
    query: z.object({ make: text(100) }),
    reply: names,
  }),
  trims: endpoint({
    method: 'GET',
    path: '/reference/trims',
    access: 'guest',
    summary: 'The known trims of a model; none for an unknown model',
    query: z.object({ make: text(100), model: text(100) }),
    reply: names,
  }),
  cities: endpoint({
    method: 'GET',
    path: '/reference/cities',
    access: 'guest',
    summary: 'Cities by the start of a word of their Russian or English name, largest first',
    query: z.object({
      q: optionalText(100).default(''),
      limit: numeric(z.int().min(1).max(100)).default(20),
    }),
    reply: listOf(city),
  }),
  add: endpoint({
    method: 'POST',
    path: '/staff/reference',
    access: 'operator',
    summary: 'Add makes, models, trims, spellings and cities to the built-in tables',
    body: referenceData,
  }),
};
