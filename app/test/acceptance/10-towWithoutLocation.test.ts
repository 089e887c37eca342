import { fireEvent } from '@testing-library/react-native';

import { fill, network, openApp, press, screen, useServer } from '../support/app';
import { RIO } from '../support/owner';

// The fake phone denies its location.
const server = useServer();

it('10: without a location, a tow needs an address or a pin, and goes with an address', async () => {
  const driver = await server.newUser();
  const car = await driver.post('/garage', RIO);
  await openApp({ as: driver, path: 'service' });
  await press('Tow truck');
  await screen.findByText('No access to your location');
  await screen.findByText('Kia Rio, 2019');

  await fill('What happened', 'It will not start');
  await press('Call a tow truck');
  await screen.findByText('Place a pin or type the address');
  expect(network.requestsTo('POST /tows')).toEqual([]);

  await fill('Address or landmark', 'M4, kilometre 62');
  await press('Call a tow truck');
  await screen.findByText('We are finding a truck');
  expect((await driver.get('/tows')).items).toMatchObject([
    { status: 'new', address: 'M4, kilometre 62', lat: null, carId: car.id },
  ]);
});

it('10: a pin does in place of the address', async () => {
  const driver = await server.newUser();
  await openApp({ as: driver, path: 'road/tow' });
  await press('Call a tow truck');
  await screen.findByText('Place a pin or type the address');

  const coordinate = { latitude: 55.7, longitude: 37.5 };
  fireEvent.press(await screen.findByTestId('map'), { nativeEvent: { coordinate } });
  await screen.findByText(/^Pin at 55.70000, 37.50000/);
  expect(screen.queryByText('Place a pin or type the address')).toBeNull();

  await fill('What happened', 'Two flat tyres');
  await press('Call a tow truck');
  await screen.findByText('We are finding a truck');
  expect((await driver.get('/tows')).items).toMatchObject([{ lat: 55.7, lng: 37.5, carId: null }]);
});
