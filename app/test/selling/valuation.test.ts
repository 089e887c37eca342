import { act, waitFor } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { fill, network, openApp, press, restartApp, screen, useServer } from '../support/app';
import { requestWithTwoOffers, RIO } from '../support/owner';

const server = useServer({ cars: 5 });

async function startWithOwnCar() {
  const seller = await server.newUser();
  const car = await seller.post('/garage', RIO);
  await openApp({ as: seller, path: 'sell' });
  await press(/^One of my cars/);
  await press('Kia Rio, 2019', 'radio');
  await press('Continue');
  await fill('Number of owners', '2');
  await press('4', 'radio');
  await press('No', 'radio');
  return { seller, car };
}

async function submitFromFirstStep() {
  for (const step of [1, 2]) {
    await screen.findByText(`Step ${step} of 3`);
    await press('Continue');
  }
  await press('Get estimate');
  await screen.findByRole('button', { name: 'Book diagnostic' });
}

it('keeps the answers over a restart, and forgets them once they are sent', async () => {
  const { seller, car } = await startWithOwnCar();
  await restartApp({ path: 'sell' });
  await submitFromFirstStep();
  expect((await seller.get('/sell-requests')).items).toMatchObject([
    { ownedCarId: car.id, condition: 4, answers: { ...RIO, owners: 2, accidents: false } },
  ]);

  await restartApp({ path: 'sell' });
  expect(await screen.findByLabelText('Year')).toHaveDisplayValue('');
});

it("does not show one user's answers to the next", async () => {
  await startWithOwnCar();
  screen.unmount();
  await openApp({ as: await server.newUser(), path: 'sell' });
  expect(await screen.findByLabelText('Year')).toHaveDisplayValue('');
});

it('still values a car that was deleted from My cars meanwhile', async () => {
  const { seller, car } = await startWithOwnCar();
  await seller.delete(`/garage/${car.id}`);
  await restartApp({ path: 'sell' });
  expect(await screen.findByLabelText('Year')).toHaveDisplayValue('2019');
  await submitFromFirstStep();
});

it("goes to the previous step on Android's back button", async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  await startWithOwnCar();
  const [, pressBack] = listen.mock.lastCall;
  act(() => expect(pressBack()).toBe(true));
  expect(await screen.findByText('Step 1 of 3')).toBeVisible();
});

it('lists requests offline, though the list was never opened', async () => {
  const seller = await server.newUser();
  await requestWithTwoOffers(server, seller);
  await openApp({ as: seller, path: 'profile' });
  await waitFor(() => expect(network.requestsTo('GET /sell-requests').at(-1)?.status).toBe(200));
  network.goOffline();
  await restartApp({ path: 'sell/requests' });
  expect(await screen.findByLabelText('Buyout')).toBeVisible();
});

it('shows a request with its offers after a restart offline', async () => {
  const seller = await server.newUser();
  const path = `sell/requests/${(await requestWithTwoOffers(server, seller)).id}`;
  await openApp({ as: seller, path });
  await screen.findByLabelText('Buyout');
  await waitFor(async () => expect((await seller.get('/notifications')).items).toEqual([]));
  network.goOffline();
  await restartApp({ path });
  expect(await screen.findByLabelText('Buyout')).toBeVisible();
});
