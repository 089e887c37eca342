import Geolocation from '@react-native-community/geolocation';
import { act, fireEvent } from '@testing-library/react-native';

import { fill, network, openApp, press, screen, useServer } from '../support/app';
import { RIO } from '../support/owner';

const server = useServer();
const ask = jest.mocked(Geolocation.getCurrentPosition);
const fix = accuracy => ({ coords: { latitude: 55.79, longitude: 49.11, accuracy } });

async function openTowForm(path = 'road/tow') {
  const driver = await server.newUser();
  await driver.post('/garage', RIO);
  await openApp({ as: driver, path });
  await fill('What happened', 'No drive');
  return async () => (await driver.get('/tows')).items;
}

it('sends the current location, warns that it is rough, and can leave the car out', async () => {
  ask.mockImplementationOnce(found => found(fix(2000)));
  const stored = await openTowForm();
  await screen.findByText(/^Your location may be 2\skm out/);
  await press('It is another car', 'checkbox');
  await press('Call a tow truck');
  await screen.findByText('We are finding a truck');
  expect(await stored()).toMatchObject([{ lat: 55.79, lng: 49.11, carId: null }]);
});

it('keeps the chosen car when "another car" is ticked and unticked', async () => {
  const driver = await server.newUser();
  await driver.post('/garage', RIO);
  await driver.post('/garage', { ...RIO, model: 'Ceed' });
  await openApp({ as: driver, path: 'road/tow' });
  await press(/^Car: Kia Ceed/);
  await press('Kia Rio, 2019', 'radio');
  await press('It is another car', 'checkbox');
  await press('It is another car', 'checkbox');
  expect(await screen.findByRole('button', { name: /^Car: Kia Rio/ })).toBeVisible();
});

it('keeps a pin that the user placed before the location arrived', async () => {
  let arrive;
  ask.mockImplementationOnce(found => (arrive = found));
  await openTowForm();
  const coordinate = { latitude: 55.7, longitude: 37.5 };
  fireEvent.press(await screen.findByTestId('map'), { nativeEvent: { coordinate } });
  await act(async () => arrive(fix(10)));
  await screen.findByRole('button', { name: 'Use my location' });
  expect(screen.getByText(/^Pin at 55.70000, 37.50000/)).toBeTruthy();
});

it('shows the one request that was made when its reply is lost', async () => {
  // The list's first read began before the request, so it must not be waited for.
  network.stallNext('GET /tows');
  const stored = await openTowForm();
  await fill('Address or landmark', 'M4');
  network.loseNextReply('POST /tows');
  await press('Call a tow truck');
  await screen.findByText('We are finding a truck');
  expect(await stored()).toHaveLength(1);
});
