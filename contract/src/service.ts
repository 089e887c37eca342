import { z } from 'zod';

import { endpoint } from './endpoint';

export const serviceEndpoints = {
  health: endpoint({
    method: 'GET',
    path: '/health',
    access: 'guest',
    summary: '200 while this node can reach its database',
    reply: z.object({ status: z.literal('ready') }),
  }),
  openApi: endpoint({
    method: 'GET',
    path: '/openapi.json',
    access: 'guest',
    summary: 'This description',
    reply: z.looseObject({ openapi: z.string() }),
  }),
};
