type Headers = Record<string, string>;
type Reply = ReturnType<ReturnType<typeof createClient>['request']>;

/**
 * An HTTP client of the server at `url`. A reply is `{status, headers, body}`; `body` is a Buffer
 * unless it is JSON. Like the app, it refreshes once on a 401, so it survives moves of the clock.
 */
export function createClient(
  url: string,
  session: { accessToken?: string; refreshToken?: string } = {},
) {
  async function send(method: string, path: string, body: unknown, headers?: Headers) {
    const isFile = Buffer.isBuffer(body) || typeof body === 'string';
    const response = await fetch(new URL(path, url), {
      method,
      body: isFile ? body : JSON.stringify(body),
      headers: {
        ...(client.accessToken && { authorization: `Bearer ${client.accessToken}` }),
        ...(body !== undefined && !isFile && { 'content-type': 'application/json' }),
        ...headers,
      },
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const isJson = response.headers.get('content-type')?.startsWith('application/json');
    return {
      status: response.status,
      headers: response.headers,
      body: isJson ? JSON.parse(bytes.toString()) : bytes,
    };
  }

  async function request(method: string, path: string, body?: unknown, headers?: Headers) {
    const reply = await send(method, path, body, headers);
    if (reply.status !== 401 || !client.refreshToken) return reply;
    const refreshed = await send('POST', '/auth/refresh', { refreshToken: client.refreshToken });
    if (refreshed.status !== 200) return reply;
    Object.assign(client, refreshed.body);
    return send(method, path, body, headers);
  }

  const client = {
    ...session,
    request,
    get: (path: string, headers?: Headers) => request('GET', path, undefined, headers),
    post: (path: string, body?: unknown, headers?: Headers) => request('POST', path, body, headers),
    put: (path: string, body?: unknown, headers?: Headers) => request('PUT', path, body, headers),
    patch: (path: string, body?: unknown, headers?: Headers) =>
      request('PATCH', path, body, headers),
    delete: (path: string, headers?: Headers) => request('DELETE', path, undefined, headers),
  };
  return client;
}

/** The body of a reply that must have succeeded. */
export async function ok(pendingReply: Reply) {
  const { status, body } = await pendingReply;
  if (status !== 200) throw new Error(`Expected 200, got ${status}: ${JSON.stringify(body)}`);
  return body;
}

/** A reply as `409 car_held`, or `200`, to compare in one assertion. */
export async function outcome(pendingReply: Reply) {
  const { status, body } = await pendingReply;
  return body.error ? `${status} ${body.error.code}` : String(status);
}

let phonesUsed = 0;

export function newPhone() {
  return `+7911${String(++phonesUsed).padStart(7, '0')}`;
}

/** A client signed in to a demo server, with its `user`, `accessToken` and `refreshToken`. */
export async function signInTo(url: string, phone = newPhone()) {
  const guest = createClient(url);
  await ok(guest.post('/auth/sms/request', { phone }));
  return createClient(url, await ok(guest.post('/auth/sms/verify', { phone, code: '123456' })));
}
