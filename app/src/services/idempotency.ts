import { nanoid } from 'nanoid/non-secure';

import { isUnanswered } from './failure';

const unansweredWrites = new Map<string, { content: string; key: string }>();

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
  const key = earlier?.content === content ? earlier.key : nanoid();
  unansweredWrites.delete(target);
  try {
    return await send(key);
  } catch (error) {
    if (isUnanswered(error)) unansweredWrites.set(target, { content, key });
    throw error;
  }
}
