import {
  sellDeskEndpoints as desk,
  sellingEndpoints as seller,
} from '@car-marketplace/contract/selling/endpoints';
import type {
  Questionnaire,
  SaleOffer,
  SaleOfferForm,
  SellStatus,
} from '@car-marketplace/contract/selling/records';

import { call } from './call';

export const selling = {
  value: (body: Questionnaire) => call(seller.value, { body }),
  list: async () => (await call(seller.list)).items,
  read: (id: string) => call(seller.read, { params: { id } }),
  answer: (offer: SaleOffer, answer: 'accept' | 'decline') =>
    call(seller[answer], { params: { id: offer.sellRequestId, offerId: offer.id } }),
  withdraw: (id: string) => call(seller.withdraw, { params: { id } }),
};

export const sellDesk = {
  queue: (status: SellStatus, cursor?: string) => call(desk.queue, { query: { status, cursor } }),
  read: (id: string) => call(desk.read, { params: { id } }),
  inspect: (id: string) => call(desk.inspect, { params: { id } }),
  offer: (id: string, body: SaleOfferForm) => call(desk.offer, { params: { id }, body }),
  close: (id: string) => call(desk.close, { params: { id } }),
};
