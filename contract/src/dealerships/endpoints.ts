import { z } from 'zod';

import { endpoint } from '../endpoint';
import { listOf } from '../values';
import { dealership, dealershipDetails } from './records';

export const dealershipEndpoints = {
  list: endpoint({
    method: 'GET',
    path: '/dealerships',
    access: 'guest',
    summary: 'Every dealership',
    reply: listOf(dealership),
  }),
  load: endpoint({
    method: 'PUT',
    path: '/staff/dealerships',
    access: 'operator',
    summary: 'Add dealerships, or update those of the same names',
    body: z.object({ items: z.array(dealershipDetails).max(500) }),
    reply: listOf(dealership),
  }),
};
