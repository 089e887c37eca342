import { fill, openApp, press, screen, useServer } from '../support/app';

const server = useServer();

async function openDemoLot() {
  const bidder = await server.newUser();
  const { items } = await bidder.get('/lots');
  const lot = items.find(({ startRub }) => startRub === 800_000);
  await openApp({ as: bidder, path: `cars/${lot.carId}` });
  await press('Go to auction');
  return { bidder, lot };
}

it('9. rejects a bid of 805,000 on a live lot at 800,000 with a step of 10,000', async () => {
  const { bidder, lot } = await openDemoLot();
  expect(lot).toMatchObject({ status: 'live', currentRub: 800_000, stepRub: 10_000 });

  await fill('Your bid', '805000');
  await press('Place bid');
  expect(await screen.findByText('Too low. Bid at least 810,000 ₽')).toBeOnTheScreen();
  await expect(bidder.post(`/lots/${lot.id}/bids`, { amountRub: 805_000 })).rejects.toThrow(
    /409.*bid_too_low/,
  );
  expect(await bidder.get(`/lots/${lot.id}`)).toMatchObject({ currentRub: 800_000, bidCount: 0 });

  await fill('Your bid', '810000');
  await press('Place bid');
  await press('Confirm bid');
  expect(await screen.findByText('Your bid is the highest')).toBeOnTheScreen();
});

it('sends the amount that was agreed to, even if a rival bids while the question is open', async () => {
  const { bidder, lot } = await openDemoLot();
  await press('Place bid');
  await (await server.newUser()).post(`/lots/${lot.id}/bids`, { amountRub: 900_000 });
  await screen.findByText('At least 910,000 ₽', { includeHiddenElements: true });

  await press('Confirm bid');
  expect(await screen.findByText(/Someone bid before you/)).toBeOnTheScreen();
  expect(await bidder.get(`/lots/${lot.id}`)).toMatchObject({ myBidRub: null });
});
