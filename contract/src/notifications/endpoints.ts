import { z } from 'zod';

import { endpoint } from '../endpoint';
import { id, listOf } from '../values';
import { push, PUSH_TOPICS, pushSettings } from './records';

export const INBOX_PAGE_SIZE = 50;

export const notificationEndpoints = {
  inbox: endpoint({
    method: 'GET',
    path: '/notifications',
    access: 'user',
    summary: 'The oldest pushes that the app has not yet shown',
    reply: listOf(push),
  }),
  markShown: endpoint({
    method: 'POST',
    path: '/notifications/shown',
    access: 'user',
    summary: 'Take pushes out of the inbox',
    body: z.object({ ids: z.array(id).min(1).max(INBOX_PAGE_SIZE) }),
  }),
  settings: endpoint({
    method: 'GET',
    path: '/notifications/settings',
    access: 'user',
    summary: 'Which topics are on',
    reply: pushSettings,
  }),
  changeSettings: endpoint({
    method: 'PATCH',
    path: '/notifications/settings',
    access: 'user',
    summary: 'Switch topics on or off',
    body: z.partialRecord(z.enum(PUSH_TOPICS), z.boolean()),
    reply: pushSettings,
  }),
};
