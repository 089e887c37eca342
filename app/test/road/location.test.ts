import Geolocation from '@react-native-community/geolocation';
import { PermissionsAndroid, Platform } from 'react-native';

import { locate } from '../../src/services/device/location';

const ask = jest.mocked(Geolocation.getCurrentPosition);
const FIX = { coords: { latitude: 55.79, longitude: 49.11, accuracy: 30 } };
const FOUND = { point: { lat: 55.79, lng: 49.11 }, accuracyM: 30 };
const TIMEOUT = 3;
const accuraciesAsked = () => ask.mock.calls.map(([, , options]) => options.enableHighAccuracy);

function onAndroid(precise: string, approximate: string) {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(PermissionsAndroid, 'requestMultiple').mockResolvedValue({
    'android.permission.ACCESS_FINE_LOCATION': precise,
    'android.permission.ACCESS_COARSE_LOCATION': approximate,
  });
}

beforeEach(() => ask.mockClear().mockImplementation(found => found(FIX)));
afterEach(() => jest.restoreAllMocks());

it("falls back on the network's position when the satellites time out", async () => {
  ask.mockImplementationOnce((_found, failed) => failed({ code: TIMEOUT }));
  expect(await locate()).toEqual(FOUND);
  expect(accuraciesAsked()).toEqual([true, false]);
});

it('does not ask for a position that Android has refused', async () => {
  onAndroid('never_ask_again', 'denied');
  expect(await locate()).toEqual({ problem: 'denied' });
  expect(ask).not.toHaveBeenCalled();
});

it('makes do with the approximate location where Android allows only that', async () => {
  onAndroid('denied', 'granted');
  expect(await locate()).toEqual(FOUND);
  expect(accuraciesAsked()).toEqual([false]);
});
