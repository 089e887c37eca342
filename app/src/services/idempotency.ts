import { nanoid } from 'nanoid/non-secure';

import { failedWith, isUnanswered } from './failure';

/** A write that is still in progress after this long died with its server, and must start anew. */
const LONGEST_WRITE_MS = 2 * 60 * 1000;

const unansweredWrites = new Map<string, { content: string; key: string; firstSentAt: number }>();

/**
 * Sends a write under a new key, unless it repeats the last one to its target and that one went
 * unanswered. The server may have carried that out, and knows it again by its key.
 */
export async function withIdempotencyKey<Reply>(
  target: string,
  content: string,
  send: (key: string) => Promise<Reply>,
): Promise<Reply> {
  const earlier = unansweredWrites.get(target);
  const write =
    earlier?.content === content ? earlier : { content, key: nanoid(), firstSentAt: Date.now() };
  unansweredWrites.delete(target);
  try {
    return await send(write.key);
  } catch (error) {
    const isStuck =
      failedWith(error, 'request_in_progress') && Date.now() - write.firstSentAt > LONGEST_WRITE_MS;
    if (isUnanswered(error) && !isStuck) unansweredWrites.set(target, write);
    throw error;
  }
}
