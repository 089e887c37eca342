import { SERVER_TIME_HEADER } from '@car-marketplace/contract/headers';
import { describe, expect, it, onTestFinished } from 'vitest';

import { ok, outcome } from '../support/client';
import { startServer, useServer } from '../support/server';

const server = useServer();

describe('the API', () => {
  it('describes every endpoint in OpenAPI', async () => {
    const { paths } = await ok(server.guest.get('/openapi.json'));
    for (const { method, path, summary } of server.router.endpoints) {
      expect(paths[path.replace(/:(\w+)/g, '{$1}')][method.toLowerCase()].summary).toBe(summary);
    }
    expect((await server.guest.get('/docs')).status).toBe(200);
  });

  it('gives every failure the same shape', async () => {
    const json = { 'content-type': 'application/json' };
    expect(await outcome(server.guest.get('/nowhere'))).toBe('404 not_found');
    expect(await outcome(server.guest.get('/photos/%E0'))).toBe('400 invalid_input');
    expect(await outcome(server.guest.get('/photos/not-an-id'))).toBe('404 not_found');
    expect(await outcome(server.guest.post('/auth/refresh', '{', json))).toBe('400 invalid_input');
    expect(await outcome(server.guest.post('/auth/refresh', ' '.repeat(2 ** 20 + 1), json))).toBe(
      '413 too_large',
    );
    expect((await server.guest.post('/auth/refresh')).body.error.fields).toEqual({
      refreshToken: 'required',
    });
  });

  it('gives an answer and a refusal the same headers', async () => {
    for (const path of ['/cars', '/nowhere']) {
      expect(Object.fromEntries((await server.guest.get(path)).headers)).toMatchObject({
        'cache-control': 'no-store',
        'x-content-type-options': 'nosniff',
        'x-request-id': expect.stringMatching(/^[\w-]{36}$/),
        [SERVER_TIME_HEADER]: expect.stringMatching(/^\d{13}$/),
      });
    }
  });

  it('counts an address’s requests before it looks their tokens up', async () => {
    const config = { trustedProxies: ['127.0.0.1'], requestsPerMinutePerAddress: 1 };
    const limited = await startServer({ config });
    onTestFinished(() => limited.close());
    const stranger = { 'x-forwarded-for': '192.0.2.1', authorization: 'Bearer made-up' };
    expect(await outcome(limited.guest.get('/me', stranger))).toBe('401 unauthenticated');
    expect(await outcome(limited.guest.get('/me', stranger))).toBe('429 rate_limited');
  });

  it('logs the route of a request, and not its address', async () => {
    await server.smsTo('+79165550123');
    expect(server.logLines.join()).toContain('"route":"/demo/sms"');
    expect(server.logLines.join()).not.toContain('5550123');
  });
});

describe('a write with an idempotency key', () => {
  const key = { 'idempotency-key': 'one' };

  it('is replayed, not repeated', async () => {
    const client = await server.signIn();
    const first = await ok(client.patch('/me', { name: 'First' }, key));
    await ok(client.patch('/me', { name: 'Second' }));
    expect(await ok(client.patch('/me', { name: 'First' }, key))).toEqual(first);
    expect((await ok(client.get('/me'))).name).toBe('Second');
  });

  it('refuses another request under the same key, but not another user', async () => {
    const [client, other] = [await server.signIn(), await server.signIn()];
    await ok(client.patch('/me', { name: 'First' }, key));
    expect(await outcome(client.patch('/me', { name: 'Other' }, key))).toBe(
      '422 idempotency_key_reused',
    );
    expect((await ok(other.patch('/me', { name: 'First' }, key))).id).toBe(other.user.id);
  });
});
