import notifee, { EventType } from '@notifee/react-native';
import { act, waitFor } from '@testing-library/react-native';

import { openApp, screen, useServer } from '../support/app';
import { bookSoon, requestWithTwoOffers, RIO } from '../support/owner';

const server = useServer({ cars: 20 });
const system = jest.mocked(notifee);
let client, staff;

beforeEach(async () => {
  system.displayNotification.mockClear();
  [client, staff] = [await server.newUser(), await server.newStaff()];
});

async function tapPushAbout(topic: string) {
  await openApp({ as: client, path: 'profile' });
  const notification = await waitFor(() => {
    const shown = system.displayNotification.mock.lastCall?.[0];
    expect(shown?.data.content).toContain(`"topic":"${topic}"`);
    return shown;
  });
  const [hear] = system.onForegroundEvent.mock.lastCall;
  await act(async () => hear({ type: EventType.PRESS, detail: { notification } }));
}

it('opens the sell request from a push about an offer', async () => {
  await requestWithTwoOffers(server, client);
  await tapPushAbout('offers');
  expect(await screen.findByLabelText('Buyout')).toBeVisible();
});

it('opens My bookings from a push about a confirmation', async () => {
  const car = await client.post('/garage', RIO);
  const { id } = await bookSoon(server, client, { kind: 'service', carRef: car.id });
  await staff.post(`/staff/bookings/${id}/confirm`);
  await tapPushAbout('bookings');
  expect(await screen.findByText('Confirmed')).toBeVisible();
});

it('opens the tow from a push about its truck', async () => {
  const { id } = await client.post('/tows', { address: 'Ring road, 12 km', problem: 'No fuel' });
  await staff.post(`/staff/tows/${id}/assign`);
  await tapPushAbout('tows');
  expect(await screen.findByText('Ring road, 12 km')).toBeVisible();
});

it('opens the lot from a push about a win', async () => {
  const lot = (await client.get('/lots')).items.find(({ status }) => status === 'live');
  await client.post(`/lots/${lot.id}/bids`, { amountRub: lot.currentRub + lot.stepRub });
  await server.advanceClock(Math.ceil((Date.parse(lot.endsAt) - Date.now()) / 1000) + 120);
  client = await server.newUser(client.phone);
  await tapPushAbout('auctions');
  expect(await screen.findByText('You won this car')).toBeVisible();
});
