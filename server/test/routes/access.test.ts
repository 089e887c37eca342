import { subscribe } from 'node:diagnostics_channel';

import { beforeAll, describe, expect, it } from 'vitest';

import { dumpTables } from '../support/dump';
import { makeEverything, PERSONAL } from '../support/everything';
import { useServer } from '../support/server';
import { nameOf, sampleFor, send } from './samples';

/** Pages, which show no record; the portal's redirect and the socket, which check for themselves. */
const NOT_ENDPOINTS = [
  /^GET \/(app(\/.*)?)?$/,
  /^GET \/docs(\/.*)?$/,
  /^(GET|POST) \/demo\/portal(\/.*)?$/,
  /^GET \/identity\/callback$/,
  /^GET \/ws$/,
];

/** Outside /staff, these are the only routes that let staff at a client's record. */
const SHARED_WITH_STAFF = [
  'GET /chat/threads/:id/messages',
  'POST /chat/messages',
  'GET /photos/:id',
];

const OWN_RECORDS = [
  'booking',
  'openLoan',
  'ownedCar',
  'photo',
  'search',
  'sellRequest',
  'signedLoan',
  'thread',
  'tow',
];

const servedRoutes = new Set();
subscribe('fastify.initialization', ({ fastify }) =>
  fastify.addHook('onRoute', ({ method, url }) => {
    for (const one of [method].flat()) servedRoutes.add(`${one.replace('HEAD', 'GET')} ${url}`);
  }),
);

const server = useServer();
let client, staff, records, ownIds;

beforeAll(async () => {
  ({ client, staff, records } = await makeEverything(server));
  ownIds = OWN_RECORDS.map(kind => records[kind].id);
});

const isForStaff = ({ path }) => path.startsWith('/staff/');
const endpoints = () => server.router.endpoints;

/** Calls each endpoint, reads before writes. `newCaller` is asked each time, since one deletes itself. */
async function callEach(chosen, newCaller) {
  const calls = [];
  for (const endpoint of chosen.toSorted((a, b) => (b.method === 'GET') - (a.method === 'GET'))) {
    const request = sampleFor(endpoint, records, server);
    const { status, body } = await send(await newCaller(), endpoint, request);
    const text = Buffer.isBuffer(body) ? String(body) : JSON.stringify(body);
    calls.push({ ...endpoint, name: nameOf(endpoint), status, text, isOwn: namesOwn(request) });
  }
  return calls;
}

const namesOwn = request => ownIds.some(id => JSON.stringify(request).includes(id));

/** `expected` gives the statuses allowed; without any, the caller must get past the access rule. */
function expectStatuses(calls, expected) {
  expect(calls).not.toEqual([]);
  const wrong = calls.filter(call => {
    const admitted = call.path.startsWith('/auth/') ? [200, 400, 401] : [200, 409];
    return !(expected(call) ?? admitted).includes(call.status);
  });
  expect(wrong.map(({ name, status, text }) => `${name}: ${status} ${text.slice(0, 200)}`)).toEqual(
    [],
  );
}

function expectNothingOfTheClient(calls) {
  const secrets = [client.user.id, client.user.phone, ...ownIds, ...Object.values(PERSONAL)];
  const leaks = calls.filter(({ text }) => secrets.some(secret => text.includes(secret)));
  expect(leaks.map(({ name }) => name)).toEqual([]);
}

async function rowsOfTheClient() {
  const rows = Object.values(await dumpTables(server.platform.db)).flat();
  return rows.filter(namesOwn);
}

describe('the route table', () => {
  it('has no route without an access rule', () => {
    const declared = endpoints().map(nameOf);
    expect([...servedRoutes]).toEqual(expect.arrayContaining(declared));
    const others = [...servedRoutes].filter(name => !declared.includes(name));
    expect(others.filter(name => !NOT_ENDPOINTS.some(known => known.test(name)))).toEqual([]);
  });

  it('lets a guest write only to sign in', () => {
    const writes = endpoints().filter(
      ({ access, method }) => access === 'guest' && method !== 'GET',
    );
    expect(writes.filter(({ path }) => !/^\/(auth|demo)\//.test(path)).map(nameOf)).toEqual([]);
  });
});

// In order: the last two change the records.
describe('every route', () => {
  it('asks a guest to sign in, unless it is public', async () => {
    const calls = await callEach(endpoints(), () => server.guest);
    expectStatuses(calls, ({ access, isOwn }) => {
      if (access !== 'guest') return [401];
      if (isOwn) return [404];
    });
    expectNothingOfTheClient(calls);
  });

  it('refuses the operator token, unless it loads the company’s own records', async () => {
    const closed = endpoints().filter(({ access }) => access === 'user' || access === 'staff');
    expectStatuses(await callEach(closed, () => server.operator), () => [401]);
  });

  it('keeps another client out of /staff, and from a client’s records', async () => {
    const before = await rowsOfTheClient();
    const calls = await callEach(endpoints(), () => server.signIn());
    expectStatuses(calls, call => {
      if (isForStaff(call)) return [403];
      if (call.isOwn) return [404];
    });
    expectNothingOfTheClient(calls);
    expect(await rowsOfTheClient()).toEqual(before);
  });

  it('keeps staff from acting as a client', async () => {
    const outside = endpoints().filter(endpoint => !isForStaff(endpoint));
    const calls = await callEach(outside, () => server.signInStaff());
    const unshared = calls.filter(({ name }) => !SHARED_WITH_STAFF.includes(name));
    expectStatuses(calls, call => (call.isOwn && unshared.includes(call) ? [404] : undefined));
    expectNothingOfTheClient(unshared);
  });

  it('admits staff under /staff', async () => {
    expectStatuses(await callEach(endpoints().filter(isForStaff), () => staff), () => undefined);
  });

  it('admits the client to the records that it hid from the others', async () => {
    const own = endpoints().filter(
      endpoint => !isForStaff(endpoint) && namesOwn(sampleFor(endpoint, records, server)),
    );
    const removalsLast = own.toSorted((a, b) => (a.method === 'DELETE') - (b.method === 'DELETE'));
    expectStatuses(await callEach(removalsLast, () => client), () => undefined);
  });
});
