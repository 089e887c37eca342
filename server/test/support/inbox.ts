import { ok } from './client';

/** What the pushes in a user's inbox say, oldest first. */
export async function pushesOf(user) {
  return (await ok(user.get('/notifications'))).items.map(push => push.content);
}
