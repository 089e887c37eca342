import { online } from '../../src/services/connectivity';
import { session } from '../../src/services/session';
import { socket } from '../../src/services/socket';
import { backoffMs } from '../../src/utils/backoff';
import { useSocketEmitter } from '../support/socketEmitter';

const emitter = useSocketEmitter();

const SESSION = { accessToken: 'access', refreshToken: 'refresh', user: { id: 'anna' } };
const AUTH = { type: 'auth', accessToken: 'access' };

const pass = (milliseconds = 0) => jest.advanceTimersByTimeAsync(milliseconds);

let stops;

beforeEach(async () => {
  jest.useFakeTimers();
  online.set(true);
  session.set(SESSION);
  stops = [socket.keepOpen()];
  await pass();
});

afterEach(() => stops.forEach(stop => stop()));

it('sends the token in the first frame, not in the address', () => {
  expect(emitter.latest.url).toMatch(/^ws:\/\/[^?]+\/ws$/);
  expect(emitter.latest.sent).toEqual([AUTH]);
});

it('restores live subscriptions after a drop, and tells listeners to catch up', async () => {
  const ready = jest.fn();
  stops.push(socket.on('ready', ready), socket.subscribe('lot.subscribe', { lotId: 'kept' }));
  socket.subscribe('lot.subscribe', { lotId: 'left' })();

  emitter.latest.drop();
  await pass(1000);

  expect(emitter.latest.sent).toEqual([AUTH, { type: 'lot.subscribe', lotId: 'kept' }]);
  expect(ready).toHaveBeenCalledTimes(1);
});

it('refuses a frame while disconnected, and never sends it later', async () => {
  emitter.latest.drop();
  expect(socket.send('typing', {})).toBe(false);
  await pass(1000);
  expect(emitter.latest.sent).toEqual([AUTH]);
});

it('passes on known events and skips the rest', () => {
  const heard = jest.fn();
  stops.push(socket.on('error', heard));
  const error = { code: 'forbidden', message: 'No' };
  for (const frame of [
    null,
    { type: 'constructor' },
    { type: 'error' },
    { type: 'error', error },
  ]) {
    emitter.latest.emit(frame);
  }
  expect(heard.mock.calls).toEqual([[{ error }]]);
});

it('gives up on a handshake that is never answered, and tries again', async () => {
  emitter.admits = false;
  emitter.latest.drop();
  await pass(1000 + 15_000 + 2000);
  expect(emitter.connections.map(({ closed }) => closed)).toEqual([true, true, false]);
});

it('rests while offline, and returns at once', async () => {
  online.set(false);
  await pass(60_000);
  expect(emitter.connections.map(({ closed }) => closed)).toEqual([true]);
  online.set(true);
  expect(emitter.connections).toHaveLength(2);
});

it('stays open when tokens rotate, and closes for good on sign-out', async () => {
  session.set({ ...SESSION, accessToken: 'newer' });
  expect(emitter.latest.closed).toBe(false);
  session.set(null);
  await pass(60_000);
  expect(emitter.connections.map(({ closed }) => closed)).toEqual([true]);
});

it('waits twice as long each time, up to 30 s, with half of it left to chance', () => {
  const waits = random => [0, 1, 2, 5, 5000].map(failures => backoffMs(failures, () => random));
  expect(waits(1)).toEqual([1000, 2000, 4000, 30_000, 30_000]);
  expect(waits(0)).toEqual([500, 1000, 2000, 15_000, 15_000]);
});
