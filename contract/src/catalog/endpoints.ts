import { z } from 'zod';

import { endpoint } from '../endpoint';
import { byId, pageOf, pageQuery } from '../values';
import { car, carFacets, carFilters, carForm, staffCar, staffCarFilters } from './records';
import { CAR_SORTS } from './values';

const paging = { ...pageQuery.shape, sort: z.enum(CAR_SORTS).default('newest') };

export const catalogEndpoints = {
  search: endpoint({
    method: 'GET',
    path: '/cars',
    access: 'guest',
    summary: 'A page of the catalog',
    query: carFilters.extend(paging),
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
  searchStock: endpoint({
    method: 'GET',
    path: '/staff/cars',
    access: 'staff',
    summary: 'A page of all stock, unlisted cars included',
    query: staffCarFilters.extend(paging),
    reply: pageOf(staffCar).extend({ total: z.int() }),
  }),
  readStock: endpoint({
    method: 'GET',
    path: '/staff/cars/:id',
    access: 'staff',
    summary: 'A car, listed or not',
    params: byId,
    reply: staffCar,
  }),
  publish: endpoint({
    method: 'POST',
    path: '/staff/cars',
    access: 'staff',
    summary: 'Publish a car',
    body: carForm,
    reply: staffCar,
  }),
  edit: endpoint({
    method: 'PATCH',
    path: '/staff/cars/:id',
    access: 'staff',
    summary: 'Edit a car, change its status, unlist or relist it',
    params: byId,
    body: carForm.partial(),
    reply: staffCar,
  }),
};
