import { authEndpoints } from '@car-marketplace/contract/auth/endpoints';
import { garageEndpoints } from '@car-marketplace/contract/garage/endpoints';
import { photoEndpoints } from '@car-marketplace/contract/photos/endpoints';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor, within } from '@testing-library/react-native';
import { disk } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { account } from '../../src/services/account';
import { call, openDownload } from '../../src/services/call';
import { keychain } from '../../src/services/device/keychain';
import { privateImageSource } from '../../src/services/imageSources';
import {
  keptOffline,
  maintainOfflineCache,
  restoreOfflineCache,
} from '../../src/services/offlineCache';
import { createQueryClient } from '../../src/services/queryClient';
import { serverNow } from '../../src/services/serverClock';
import { session, setSession } from '../../src/services/session';
import { socket } from '../../src/services/socket';
import { network, openApp, press, restartApp, screen, useServer } from '../support/app';

const server = useServer();

const TOKEN_LIFE_SECONDS = 15 * 60 + 1;
const CAR = { make: 'Kia', model: 'Rio', year: 2019, mileageKm: 60_000 };
const ONE_PIXEL_PNG =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mP8z8BQDwAEhQGAhKmMIQAAAABJRU5ErkJggg==';

const readMe = () => call(authEndpoints.me);
const statusesOf = (route: string) => network.requestsTo(route).map(({ status }) => status);

async function signedIn() {
  const user = await server.newUser();
  await setSession(user.session);
  return user;
}

async function uploadPixel() {
  disk.set('file:///pixel.png', Buffer.from(ONE_PIXEL_PNG, 'base64'));
  return call(photoEndpoints.upload, { query: {}, fileUri: 'file:///pixel.png' });
}

describe('the session', () => {
  it('answers five 401s with one refresh and five retries', async () => {
    const user = await signedIn();
    await server.advanceClock(TOKEN_LIFE_SECONDS);

    const replies = await Promise.all(Array.from({ length: 5 }, readMe));

    expect(replies.map(({ phone }) => phone)).toEqual(Array(5).fill(user.phone));
    expect(statusesOf('POST /auth/refresh')).toEqual([200]);
    expect(statusesOf('GET /me').sort()).toEqual([...Array(5).fill(200), ...Array(5).fill(401)]);
    expect(JSON.parse(await keychain.read())).toEqual(session.get());
  });

  it('survives the loss of a refresh reply', async () => {
    const user = await signedIn();
    await server.advanceClock(TOKEN_LIFE_SECONDS);
    network.loseNextReply('POST /auth/refresh');
    expect(await readMe()).toMatchObject({ phone: user.phone });
  });

  it('is not ended by a refresh that gets no answer', async () => {
    const user = await signedIn();
    await server.advanceClock(TOKEN_LIFE_SECONDS);
    network.timeOutNext('POST /auth/refresh');
    await expect(readMe()).rejects.toMatchObject({ code: 'timeout' });
    expect(await readMe()).toMatchObject({ phone: user.phone });
  });

  it('ends when its refresh token was spent minutes ago', async () => {
    const user = await signedIn();
    await server.guest.post('/auth/refresh', user.session);
    await server.advanceClock(TOKEN_LIFE_SECONDS);
    await expect(readMe()).rejects.toMatchObject({ code: 'session_ended' });
    expect(await keychain.read()).toBeNull();
  });

  it("withholds one user's late reply from the next user", async () => {
    const next = await server.newUser();
    await signedIn();
    const late = readMe();
    await setSession(next.session);
    await expect(late).rejects.toMatchObject({ code: 'session_ended' });
    expect(session.get()).toEqual(next.session);
  });
});

describe('a call', () => {
  const addCar = (body = CAR) => call(garageEndpoints.add, { body });

  it('writes once when retried after a lost reply, and again when meant again', async () => {
    const user = await signedIn();
    network.loseNextReply('POST /garage');
    await expect(addCar()).rejects.toMatchObject({ code: 'network' });
    await addCar();
    expect((await user.get('/garage')).items).toHaveLength(1);
    await addCar();
    expect((await user.get('/garage')).items).toHaveLength(2);
  });

  it('is a new write once the user has changed it', async () => {
    await signedIn();
    network.loseNextReply('POST /garage');
    await expect(addCar()).rejects.toThrow();
    expect(await addCar({ ...CAR, year: 2020 })).toMatchObject({ year: 2020 });
  });

  it('throws the fields that the server refused', async () => {
    await signedIn();
    await expect(addCar({ ...CAR, year: 1 })).rejects.toMatchObject({
      code: 'invalid_input',
      fields: { year: 'too_small' },
    });
  });

  it("sets the app's clock by the server's", async () => {
    await signedIn();
    const { now } = await server.advanceClock(600);
    expect(serverNow()).toBeLessThan(Date.parse(now));
    await readMe();
    expect(serverNow()).toBeGreaterThanOrEqual(Date.parse(now));
  });

  it('uploads a private photo and reads it back, for its owner only', async () => {
    await signedIn();
    const { url } = await uploadPixel();
    await server.advanceClock(TOKEN_LIFE_SECONDS);
    expect((await privateImageSource(url, 'thumb')).uri).toMatch(/^data:image\/jpeg;base64,\/9j\//);

    await signedIn();
    await expect(privateImageSource(url, 'thumb')).rejects.toMatchObject({ code: 'not_found' });
  });

  it('hands a download to the system, and deletes it on sign-out', async () => {
    await openApp({ as: await server.newUser(), path: 'profile' });
    const { id } = await uploadPixel();
    await openDownload(photoEndpoints.read, { params: { id }, query: {} }, 'photo.jpg');
    const [uri] = jest.mocked(shareAsync).mock.lastCall;
    expect([...disk.get(uri).slice(0, 2)]).toEqual([0xff, 0xd8]);

    await account.signOut();
    expect(disk.has(uri)).toBe(false);
  });
});

describe('offline', () => {
  const stored = async () => (await AsyncStorage.getItem('offline-cache')) ?? '';

  async function afterRestart() {
    const client = createQueryClient();
    await restoreOfflineCache(client);
    return client;
  }

  async function whileRunning(use) {
    const client = createQueryClient();
    const stop = maintainOfflineCache(client);
    const load = (queryKey, data, options = keptOffline) =>
      client.fetchQuery({ ...options, queryKey, queryFn: () => data });
    await use(load, client).finally(() => (stop(), client.clear()));
  }

  it('shows the last catalog page after one restart and after another', async () => {
    await openApp();
    const [card] = await screen.findAllByTestId('car-card');
    const price = within(card).getByText(/^[\d,]+\s₽$/).props.children;
    network.goOffline();

    for (let restarts = 0; restarts < 2; restarts++) {
      await restartApp();
      await screen.findByText('Offline');
      const [first] = await screen.findAllByTestId('car-card');
      expect(within(first).getByText(price)).toBeOnTheScreen();
    }
  });

  it('keeps the user signed in', async () => {
    network.goOffline();
    await openApp({ as: await server.newUser(), path: 'profile' });
    expect(await screen.findByRole('button', { name: 'Sign out' })).toBeOnTheScreen();
    expect(network.requests).toEqual([]);
  });

  it('offers a retry for what was never loaded, and loads it on reconnecting', async () => {
    network.goOffline();
    await openApp();
    await press('Retry');
    await screen.findByText(/^You are offline/);
    network.goOnline();
    expect(await screen.findAllByTestId('car-card')).not.toHaveLength(0);
  });

  it('stores only what opted in, and keeps the plain list however many others follow', async () => {
    await signedIn();
    await whileRunning(async load => {
      await load(['loan'], 'passport', {});
      await load(['list'], 'plain');
      for (let search = 0; search < 50; search++) await load(['list', search], `found ${search}`);
      await waitFor(async () => expect(await stored()).toContain('found 49'));
    });
    const client = await afterRestart();
    expect(await stored()).not.toContain('passport');
    expect(client.getQueryData(['list'])).toBe('plain');
    expect(client.getQueryCache().getAll()).toHaveLength(20);
  });

  it('forgets the records on sign-out, in memory and on the device', async () => {
    await signedIn();
    await whileRunning(async (load, client) => {
      await load(['garage'], 'my car');
      await waitFor(async () => expect(await stored()).toContain('my car'));
      await load(['bookings'], 'my booking');
      await account.signOut();
      expect(client.getQueryData(['garage'])).toBeUndefined();
      await waitFor(async () => expect(await stored()).toContain('guest'));
      expect(await stored()).not.toContain('my ');
    });
  });

  it("never restores one user's records for another", async () => {
    await signedIn();
    await whileRunning(async load => {
      await load(['garage'], 'my car');
      await waitFor(async () => expect(await stored()).toContain('my car'));
    });
    expect((await afterRestart()).getQueryData(['garage'])).toBe('my car');
    await signedIn();
    expect((await afterRestart()).getQueryData(['garage'])).toBeUndefined();
  });

  it('starts over a damaged copy', async () => {
    jest.spyOn(console, 'error').mockImplementationOnce(() => {});
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    await AsyncStorage.setItem('offline-cache', '{"cut off');
    await openApp();
    expect(await screen.findAllByTestId('car-card')).not.toHaveLength(0);
  });
});

describe("the server's socket", () => {
  it('admits the app after one refresh when its token has run out', async () => {
    await signedIn();
    await server.advanceClock(TOKEN_LIFE_SECONDS);
    const ready = jest.fn();
    const stops = [socket.on('ready', ready), socket.keepOpen()];
    await waitFor(() => expect(ready).toHaveBeenCalled()).finally(() =>
      stops.forEach(stop => stop()),
    );
    expect(statusesOf('POST /auth/refresh')).toEqual([200]);
  });
});
