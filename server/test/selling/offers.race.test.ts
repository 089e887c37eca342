import { expect, it } from 'vitest';

import { outcome } from '../support/client';
import { newSellerWithOffers } from '../support/owner';
import { useServer } from '../support/server';

const server = useServer();

it('leaves one offer accepted when two are accepted at once', async () => {
  const staff = await server.signInStaff();
  for (let round = 0; round < 10; round++) {
    const { answer, read } = await newSellerWithOffers(server, staff);
    const replies = [answer('buyout', 'accept'), answer('tradein', 'accept')];
    expect((await Promise.all(replies.map(outcome))).sort()).toEqual([
      '200',
      '409 sale_offer_answered',
    ]);
    expect((await read()).offers.map(offer => offer.status).sort()).toEqual([
      'accepted',
      'declined',
    ]);
  }
});
