import {
  auctionDeskEndpoints as desk,
  auctionEndpoints as bidder,
} from '@car-marketplace/contract/auctions/endpoints';
import type { LotForm } from '@car-marketplace/contract/auctions/records';

import { call } from './call';
import { socket } from './socket';

export const auctions = {
  list: async () => (await call(bidder.list)).items,
  read: (id: string) => call(bidder.read, { params: { id } }),
  bid: (id: string, amountRub: number) => call(bidder.bid, { params: { id }, body: { amountRub } }),

  /** Asks for a lot's `lot.update` events, until the returned function is called. */
  watch(lotId: string): () => void {
    const stopRenewing = socket.subscribe('lot.subscribe', { lotId });
    return () => {
      stopRenewing();
      socket.send('lot.unsubscribe', { lotId });
    };
  },
};

export const auctionDesk = {
  list: async () => (await call(desk.list)).items,
  open: (body: LotForm) => call(desk.open, { body }),
  collect: (id: string) => call(desk.collect, { params: { id } }),
  cancel: (id: string) => call(desk.cancel, { params: { id } }),
};
