import { describe, expect, it } from 'vitest';

import { createClient, ok, outcome } from '../support/client';
import { useServer } from '../support/server';

const server = useServer();
const refresh = refreshToken => server.guest.post('/auth/refresh', { refreshToken });
const me = accessToken => outcome(createClient(server.url, { accessToken }).get('/me'));

describe('a session', () => {
  it('has an access token that lives 15 minutes', async () => {
    const { accessToken } = await server.signIn();
    await server.advance(14 * 60);
    expect(await me(accessToken)).toBe('200');
    await server.advance(61);
    expect(await me(accessToken)).toBe('401 unauthenticated');
  });

  it('refuses an access token whose expiry was changed', async () => {
    const { accessToken } = await server.signIn();
    expect(await me(accessToken.replace('~', '~9'))).toBe('401 unauthenticated');
  });

  it('survives a lost refresh reply', async () => {
    const { refreshToken } = await server.signIn();
    const lost = await ok(refresh(refreshToken));
    const retried = await ok(refresh(refreshToken));
    expect(retried.refreshToken).toBe(lost.refreshToken);
    expect(retried.refreshToken).not.toBe(refreshToken);
    expect(await me(retried.accessToken)).toBe('200');
  });

  it('ends when a spent refresh token comes minutes later', async () => {
    const { refreshToken } = await server.signIn();
    const current = await ok(refresh(refreshToken));
    await server.advance(180);
    expect(await outcome(refresh(refreshToken))).toBe('401 session_ended');
    expect(await outcome(refresh(current.refreshToken))).toBe('401 session_ended');
    expect(await me(current.accessToken)).toBe('401 unauthenticated');
  });

  it('ends at sign-out, and leaves the other phone signed in', async () => {
    const first = await server.signIn();
    await server.advance(60);
    const second = await server.signIn(first.user.phone);
    await ok(server.guest.post('/auth/sign-out', { refreshToken: first.refreshToken }));
    expect(await me(first.accessToken)).toBe('401 unauthenticated');
    expect(await me(second.accessToken)).toBe('200');
  });
});

describe('an account', () => {
  it('changes one field and keeps the other', async () => {
    const client = await server.signIn();
    await ok(client.patch('/me', { name: ' Анна ', city: 'Казань' }));
    expect(await ok(client.patch('/me', { city: '' }))).toMatchObject({ name: 'Анна', city: null });
  });

  it('is gone after deletion, and its phone starts afresh', async () => {
    const client = await server.signIn();
    await ok(client.patch('/me', { name: 'Анна' }));
    await ok(client.delete('/me'));
    expect(await outcome(client.get('/me'))).toBe('401 unauthenticated');

    await server.advance(60);
    const { user } = await server.signIn(client.user.phone);
    expect(user.id).not.toBe(client.user.id);
    expect(user.name).toBeNull();
  });
});
