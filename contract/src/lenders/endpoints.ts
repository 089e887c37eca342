import { z } from 'zod';

import { endpoint } from '../endpoint';
import { listOf } from '../values';
import { programme, programmeForm, programmeSlug } from './records';

export const lenderEndpoints = {
  active: endpoint({
    method: 'GET',
    path: '/programmes',
    access: 'guest',
    summary: 'The programmes that make offers now, for a calculator that needs no round trip',
    reply: listOf(programme),
  }),
  all: endpoint({
    method: 'GET',
    path: '/staff/programmes',
    access: 'staff',
    summary: 'Every programme, paused ones too',
    reply: listOf(programme),
  }),
  save: endpoint({
    method: 'PUT',
    path: '/staff/programmes/:slug',
    access: 'operator',
    summary: 'Create or replace a programme. Offers already made do not change.',
    params: z.object({ slug: programmeSlug }),
    body: programmeForm,
    reply: programme,
  }),
};
