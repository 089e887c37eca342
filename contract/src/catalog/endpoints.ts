import { z } from 'zod';

import { endpoint } from '../endpoint';
import { byId, pageOf, pageQuery } from '../values';
import { car, carFacets, carFilters, carForm } from './records';
import { CAR_SORTS } from './values';

export const catalogEndpoints = {
  search: endpoint({
    method: 'GET',
    path: '/cars',
    access: 'guest',
    summary: 'A page of the catalog',
    query: carFilters.extend({ ...pageQuery.shape, sort: z.enum(CAR_SORTS).default('newest') }),
    reply: pageOf(car).extend({ total: z.int() }),
  }),
  facets: endpoint({
    method: 'GET',
    path: '/cars/facets',
    access: 'guest',
    summary: 'The makes, models and cities in stock',
    reply: carFacets,
  }),
  read: endpoint({
    method: 'GET',
    path: '/cars/:id',
    access: 'guest',
    summary: 'A car',
    params: byId,
    reply: car,
  }),
  publish: endpoint({
    method: 'POST',
    path: '/staff/cars',
    access: 'staff',
    summary: 'Publish a car',
    body: carForm,
    reply: car,
  }),
  edit: endpoint({
    method: 'PATCH',
    path: '/staff/cars/:id',
    access: 'staff',
    summary: 'Edit a car or change its status',
    params: byId,
    body: carForm.partial(),
    reply: car,
  }),
};
