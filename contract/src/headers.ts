/** On every reply: the server's clock in milliseconds, which the app's countdowns follow. */
export const SERVER_TIME_HEADER = 'x-server-time';

/** On a signed-in write: repeating it with the same key replays the first reply. */
export const IDEMPOTENCY_HEADER = 'idempotency-key';
