import { fireEvent, within } from '@testing-library/react-native';

import { fill, network, openApp, press, screen, useServer } from '../support/app';
import {
  advanceToAnHourBefore,
  bookSoon,
  requestWithTwoOffers,
  RIO,
  sellFive,
} from '../support/owner';

const server = useServer();

/** Late in a dealership's evening, today has no slots left. */
async function pickFirstSlot() {
  await press(/^Dealership/);
  await press(/Москва Север/, 'radio');
  const [first] = await screen.findAllByText(/^(\d\d:00|Try the next day)$/);
  const isSlot = first.props.children !== 'Try the next day';
  fireEvent.press(first);
  if (!isSlot) await press('09:00', 'radio');
}

it('6: a complete questionnaire gives a range, and Book diagnostic creates a booking', async () => {
  const year = new Date().getUTCFullYear() - 5;
  await sellFive(server, { ...RIO, model: 'Unlisted', year });
  const seller = await server.newUser();
  await openApp({ as: seller, path: 'sell' });

  await press('Continue');
  expect(await screen.findAllByText('This is required')).toHaveLength(3);
  await press(/^Make/);
  await press('Kia', 'radio');
  await press(/^Model/);
  await fill('Search', 'Unlisted');
  await press('Use “Unlisted”', 'radio');
  await fill('Year', String(year));
  await press('Continue');

  await fill('Mileage', '100000');
  expect(screen.queryByText('This is required')).toBeNull();
  await fill('Number of owners', '2');
  await press('4', 'radio');
  await press('Yes', 'radio');
  await press('Continue');
  await press('Get estimate');

  expect(await screen.findByText('771,900 – 888,100 ₽')).toBeOnTheScreen();
  expect(screen.getByText(/Based on 5 sales/)).toBeOnTheScreen();

  await press('Book diagnostic');
  await pickFirstSlot();
  await press('Confirm booking');
  expect(await screen.findByText('Diagnostic booked')).toBeOnTheScreen();
  expect((await seller.get('/bookings')).items).toMatchObject([{ kind: 'diagnostic' }]);
});

it('7: accepting one of two offers shows the other declined', async () => {
  const seller = await server.newUser();
  await requestWithTwoOffers(server, seller);
  await openApp({ as: seller, path: 'sell' });
  await press('My cars');

  const offer = async kind => within(await screen.findByLabelText(kind));
  fireEvent.press((await offer('Buyout')).getByRole('button', { name: 'Accept' }));
  await press('Yes, accept');

  expect(await (await offer('Trade-in')).findByText('Declined')).toBeOnTheScreen();
  expect((await offer('Buyout')).getByText('Accepted')).toBeOnTheScreen();
  expect(screen.getByText('What happens next')).toBeOnTheScreen();
  expect(screen.queryByText('Browse cars')).toBeNull();
});

it('books once when the reply is lost and the user retries', async () => {
  const owner = await server.newUser();
  await owner.post('/garage', RIO);
  await openApp({ as: owner, path: 'service' });
  await press('Wheel alignment');
  await pickFirstSlot();
  network.loseNextReply('POST /bookings');
  await press('Confirm booking');
  await press('Retry');

  expect(await screen.findByText('Requested')).toBeOnTheScreen();
  expect((await owner.get('/bookings')).items).toHaveLength(1);
});

it('8: cancelling a service that begins in an hour is refused with the reason', async () => {
  const owner = await server.newUser();
  const car = await owner.post('/garage', RIO);
  const { slotStart } = await bookSoon(server, owner, { kind: 'service', carRef: car.id });
  await advanceToAnHourBefore(server, slotStart);
  await openApp({ as: owner, path: 'service' });
  await press('My bookings');
  await press('Cancel booking');

  expect(await screen.findByText(/too late to cancel.*until 2 hours before/)).toBeOnTheScreen();
  expect((await owner.get('/bookings')).items).toMatchObject([{ status: 'requested' }]);
});
