import { endpoint } from '../endpoint';
import { byId, listOf } from '../values';
import { auctionLot, bidderLot, bidForm, lotForm, staffLot } from './records';

export const MAX_LISTED_LOTS = 200;

export const auctionEndpoints = {
  list: endpoint({
    method: 'GET',
    path: '/lots',
    access: 'user',
    summary: `My uncollected wins and the live and upcoming lots: the ${MAX_LISTED_LOTS} that end first`,
    reply: listOf(bidderLot),
  }),
  read: endpoint({
    method: 'GET',
    path: '/lots/:id',
    access: 'user',
    summary: 'A lot, with my highest bid on it',
    params: byId,
    reply: bidderLot,
  }),
  bid: endpoint({
    method: 'POST',
    path: '/lots/:id/bids',
    access: 'user',
    summary: 'Bid at least the current bid plus the step',
    params: byId,
    body: bidForm,
    reply: bidderLot.omit({ car: true }),
  }),
};

export const auctionDeskEndpoints = {
  list: endpoint({
    method: 'GET',
    path: '/staff/lots',
    access: 'staff',
    summary: `Uncollected wins with their winners, and open lots: the ${MAX_LISTED_LOTS} that end first`,
    reply: listOf(staffLot),
  }),
  open: endpoint({
    method: 'POST',
    path: '/staff/lots',
    access: 'staff',
    summary: 'Open a lot on an available car',
    body: lotForm,
    reply: auctionLot,
  }),
  collect: endpoint({
    method: 'POST',
    path: '/staff/lots/:id/collect',
    access: 'staff',
    summary: 'Sell the car to the winner, at the winning bid',
    params: byId,
    reply: auctionLot,
  }),
  cancel: endpoint({
    method: 'POST',
    path: '/staff/lots/:id/cancel',
    access: 'staff',
    summary: 'Cancel a win, or a lot that nobody has bid on, and free the car',
    params: byId,
    reply: auctionLot,
  }),
};
