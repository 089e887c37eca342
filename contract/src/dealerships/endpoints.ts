import { endpoint } from '../endpoint';
import { listOf } from '../values';
import { dealership } from './records';

export const dealershipEndpoints = {
  list: endpoint({
    method: 'GET',
    path: '/dealerships',
    access: 'guest',
    summary: 'Every dealership',
    reply: listOf(dealership),
  }),
};
