import { z } from 'zod';

import { endpoint } from '../endpoint';
import { byId, id, listOf, pageOf, pageQuery } from '../values';
import {
  questionnaire,
  saleOfferForm,
  SELL_STATUSES,
  sellRequest,
  staffSellRequest,
} from './records';

const byOffer = z.object({ id, offerId: id });

export const sellingEndpoints = {
  value: endpoint({
    method: 'POST',
    path: '/sell-requests',
    access: 'user',
    summary: 'Value a car. It replaces an earlier estimate of the same car.',
    body: questionnaire,
    reply: sellRequest,
  }),
  list: endpoint({
    method: 'GET',
    path: '/sell-requests',
    access: 'user',
    summary: 'My sell requests, newest first, with the latest closed ones last',
    reply: listOf(sellRequest),
  }),
  read: endpoint({
    method: 'GET',
    path: '/sell-requests/:id',
    access: 'user',
    summary: 'My sell request',
    params: byId,
    reply: sellRequest,
  }),
  accept: endpoint({
    method: 'POST',
    path: '/sell-requests/:id/offers/:offerId/accept',
    access: 'user',
    summary: 'Accept an offer, which declines the others',
    params: byOffer,
    reply: sellRequest,
  }),
  decline: endpoint({
    method: 'POST',
    path: '/sell-requests/:id/offers/:offerId/decline',
    access: 'user',
    summary: 'Decline an offer',
    params: byOffer,
    reply: sellRequest,
  }),
  withdraw: endpoint({
    method: 'POST',
    path: '/sell-requests/:id/withdraw',
    access: 'user',
    summary:
      'Close my request, declining its offers and cancelling its diagnostic if there is time',
    params: byId,
    reply: sellRequest,
  }),
};

export const sellDeskEndpoints = {
  queue: endpoint({
    method: 'GET',
    path: '/staff/sell-requests',
    access: 'staff',
    summary: 'Sell requests in one status, oldest first; by default those awaiting an offer',
    query: pageQuery.extend({
      status: z.enum(SELL_STATUSES).default('inspected'),
      cursor: id.optional(),
    }),
    reply: pageOf(staffSellRequest).extend({ total: z.int() }),
  }),
  read: endpoint({
    method: 'GET',
    path: '/staff/sell-requests/:id',
    access: 'staff',
    summary: "A sell request, with the seller's phone",
    params: byId,
    reply: staffSellRequest,
  }),
  inspect: endpoint({
    method: 'POST',
    path: '/staff/sell-requests/:id/inspect',
    access: 'staff',
    summary: 'Mark the car inspected, and its diagnostic booking done',
    params: byId,
    reply: staffSellRequest,
  }),
  offer: endpoint({
    method: 'POST',
    path: '/staff/sell-requests/:id/offers',
    access: 'staff',
    summary: 'Make an offer for an inspected car. It is open for 72 hours.',
    params: byId,
    body: saleOfferForm,
    reply: staffSellRequest,
  }),
  close: endpoint({
    method: 'POST',
    path: '/staff/sell-requests/:id/close',
    access: 'staff',
    summary: 'Close a finished request',
    params: byId,
    reply: staffSellRequest,
  }),
};
