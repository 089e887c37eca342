import { randomUUID } from 'node:crypto';

import { clientEvents, MAX_FRAME_BYTES } from '@car-marketplace/contract/socket';
import { beforeAll, describe, expect, it } from 'vitest';

import { allowanceUses } from '../../src/platform/tables';
import { openLot } from '../auctions/lots';
import { applyUntil, publishLoanCar } from '../loans/flow';
import { publishCar } from '../support/cars';
import { makeEverything } from '../support/everything';
import { newOwner, newSellerWithOffers } from '../support/owner';
import { useServer } from '../support/server';
import { connectAs, openSocket } from '../support/socket';
import { addressOf, nameOf, sampleFor, send, toJson } from './samples';
import { spoilings, withValue } from './spoiling';

const MINUTES = 60_000;
const MAX_JSON_BYTES = 1024 * 1024;
const CLOSED_TOO_BIG = 1009;

const server = useServer();
let client, staff, records;

beforeAll(async () => {
  ({ client, staff, records } = await makeEverything(server));
});

async function withNewOwner() {
  const { client: caller, car: ownedCar } = await newOwner(server);
  return { caller, ownedCar };
}

/** New records after each success, where the next request would be refused before it is looked at. */
const RENEWALS = {
  'POST /bookings': withNewOwner,
  'POST /sell-requests': withNewOwner,
  'POST /tows': withNewOwner,
  'POST /saved-searches': withNewOwner,
  'POST /lots/:id/bids': async () => ({ lot: await openLot(server, staff) }),
  'POST /staff/lots': async () => ({ car: await publishCar(staff) }),
  'PATCH /staff/cars/:id': async () => ({ car: await publishCar(staff) }),
  async 'POST /staff/sell-requests/:id/offers'() {
    const { id } = await (await newSellerWithOffers(server, staff, [])).read();
    return { sellRequest: { ...records.sellRequest, id } };
  },
};

const loggedErrors = () => server.logLines.splice(0).filter(line => line.includes('"level":50'));
const callerOf = ({ path }) => (path.startsWith('/staff/') ? staff : client);

/** Sends every spoiling of each endpoint's sample. Resolves to what went wrong. */
async function spoilEach(endpoints) {
  const faults = [];
  for (const endpoint of endpoints) {
    const renew = async () => ({ ...records, ...(await RENEWALS[nameOf(endpoint)]?.()) });
    let current = await renew();
    for (const part of ['params', 'query', 'body', 'file']) {
      const valid = sampleFor(endpoint, current, server)[part];
      if (!valid || Buffer.isBuffer(valid)) continue;
      for (const { path, value } of spoilings(endpoint[part], valid)) {
        // Only a body can be anything other than a set of fields.
        if (path.length === 0 && part !== 'body') continue;
        const request = withValue(sampleFor(endpoint, current, server), [part, ...path], value);
        const { status } = await send(current.caller ?? callerOf(endpoint), endpoint, request);
        const errors = loggedErrors();
        if (status >= 500 || errors.length > 0) {
          const field = [part, ...path].join('.');
          const shown = JSON.stringify(value)?.slice(0, 60);
          faults.push(
            `${nameOf(endpoint)} ${field}=${shown}: ${status} ${errors[0]?.slice(0, 700)}`,
          );
        }
        if (status === 429) await server.platform.db.delete(allowanceUses);
        if (status === 200 && endpoint.method !== 'GET') current = await renew();
      }
    }
  }
  return faults;
}

const endpointsWhere = matches => server.router.endpoints.filter(matches);
const isDemo = ({ path }) => path.startsWith('/demo/');

const FRAMES = {
  auth: () => ({ accessToken: client.accessToken }),
  'message.send': () => ({ threadId: records.thread.id, clientId: randomUUID(), text: 'Стучит' }),
  typing: () => ({ threadId: records.thread.id }),
  'lot.subscribe': () => ({ lotId: records.lot.id }),
  'lot.unsubscribe': () => ({ lotId: records.lot.id }),
};

describe('oversized input', () => {
  it('is refused by every route from its declared length alone', async () => {
    for (const endpoint of endpointsWhere(({ method }) => method !== 'GET')) {
      const { statusCode } = await server.router.fastify.inject({
        method: endpoint.method,
        url: addressOf(endpoint, sampleFor(endpoint, records, server)),
        headers: {
          authorization: `Bearer ${staff.accessToken}`,
          'content-type': 'application/json',
          'content-length': (endpoint.upload?.maxBytes ?? MAX_JSON_BYTES) + 1,
        },
        payload: '{}',
      });
      expect(statusCode, nameOf(endpoint)).toBe(413);
    }
  });

  it('closes a socket', async () => {
    const { send: sendFrame, closed } = await connectAs(server.url, client);
    sendFrame('typing', { topic: 'x'.repeat(MAX_FRAME_BYTES) });
    expect(await closed).toBe(CLOSED_TOO_BIG);
  });
});

// In order: later tests meet the odd records that earlier ones were allowed to store.
describe('one spoiled field causes no failure', { timeout: 5 * MINUTES }, () => {
  it.each(Object.keys(clientEvents))('in a %s frame', async type => {
    for (const { path, value } of spoilings(clientEvents[type], FRAMES[type]())) {
      const connection = await (type === 'auth' ? openSocket : connectAs)(server.url, client);
      connection.socket.send(toJson(withValue({ type, ...FRAMES[type]() }, path, value)) ?? '');
      // Frames are served in order, so the answer to this one comes last.
      connection.send('auth', { clientId: 'last' });
      const isOver = () =>
        connection.socket.readyState === connection.socket.CLOSED ||
        connection.frames.some(({ clientId }) => clientId === 'last');
      await expect.poll(isOver, { interval: 2, timeout: MINUTES }).toBe(true);
      connection.socket.close();
      expect(loggedErrors(), `${path}=${JSON.stringify(value)}`).toEqual([]);
    }
  });

  it('in a client’s write', async () => {
    const isClients = endpoint => callerOf(endpoint) === client && !isDemo(endpoint);
    const writes = endpointsWhere(endpoint => endpoint.method !== 'GET' && isClients(endpoint));
    expect(await spoilEach(writes)).toEqual([]);
  });

  it('in a write by staff', async () => {
    const writes = endpointsWhere(one => one.method !== 'GET' && callerOf(one) === staff);
    expect(await spoilEach(writes)).toEqual([]);
  });

  it('in a read', async () => {
    expect(await spoilEach(endpointsWhere(({ method }) => method === 'GET'))).toEqual([]);
  });

  it('in the portal’s redirect', async () => {
    const callback = { method: 'GET', path: '/identity/callback' };
    const valid = { state: randomUUID(), code: 'code', error_description: 'text' };
    for (const { path, value } of spoilings(undefined, valid).filter(one => one.path.length > 0)) {
      const { status } = await send(server.guest, callback, {
        query: withValue(valid, path, value),
      });
      expect(status).toBeLessThan(500);
    }
  });

  it('later, when what was stored is read, swept or lent on', async () => {
    await server.advance(0);
    for (const endpoint of endpointsWhere(({ method }) => method === 'GET')) {
      const sample = sampleFor(endpoint, records, server);
      const request = withValue(sample, ['query', 'limit'], 100);
      const { status } = await send(callerOf(endpoint), endpoint, request);
      expect(status, nameOf(endpoint)).toBeLessThan(500);
    }
    const loan = await applyUntil('signed', await server.signIn(), await publishLoanCar(staff));
    expect(loan.status).toBe('signed');
    expect(loggedErrors()).toEqual([]);
  });

  it('in the demo’s controls', async () => {
    expect(await spoilEach(endpointsWhere(isDemo))).toEqual([]);
  });
});
