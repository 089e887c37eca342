import { type Message, threadAddress } from '@car-marketplace/contract/chat/records';
import { nanoid } from 'nanoid/non-secure';
import { z } from 'zod';

import { createStore } from '../utils/store';
import { chat } from './chat';
import { keepForUser } from './keepForUser';
import { uploadPhoto } from './photos';

export const MAX_UNSENT = 50;

const keptMessage = z.object({
  clientId: z.string(),
  to: threadAddress,
  text: z.string(),
  /** Where the picker left the photo. */
  photoUri: z.string().optional(),
  /** Set once the photo is uploaded, so that a retry does not upload it again. */
  imageUrl: z.string().optional(),
});

/** A message that the server has not confirmed. After a restart it has neither of the two marks. */
export type Unsent = z.infer<typeof keptMessage> & { isSending?: boolean; error?: unknown };

type Draft = Pick<Unsent, 'to' | 'text' | 'photoUri'>;

/** Oldest first. */
export const unsent = createStore<Unsent[]>([]);

const isWanted = (clientId: string) => unsent.get().some(kept => kept.clientId === clientId);

function update(clientId: string, change: Partial<Unsent>): void {
  unsent.set(
    unsent.get().map(kept => (kept.clientId === clientId ? { ...kept, ...change } : kept)),
  );
}

/** Each step checks first that the message was not confirmed meanwhile, nor its user signed out. */
async function deliver({ clientId, to, text, photoUri, imageUrl }: Unsent) {
  if (photoUri && !imageUrl && isWanted(clientId)) {
    imageUrl = await uploadPhoto(photoUri);
    update(clientId, { imageUrl });
  }
  const sent = { ...to, clientId, text, imageUrl };
  const echo = isWanted(clientId) ? await chat.sendOverSocket(sent) : undefined;
  // The client id makes it safe to try the other way, which also says why if it fails.
  return echo ?? (isWanted(clientId) ? chat.sendOverRest(sent) : undefined);
}

let lastTurn = Promise.resolve();

/** One at a time, so that a text does not overtake the photo before it. */
function attempt(message: Unsent, onStored: (message: Message) => void): void {
  update(message.clientId, { isSending: true, error: undefined });
  lastTurn = lastTurn
    .then(() => deliver(message))
    .then(stored => stored && onStored(stored))
    .catch((error: unknown) => update(message.clientId, { isSending: false, error }));
}

/** Nothing here is ever sent except by `send` and `retry`, which only the user calls. */
export const outbox = {
  send(draft: Draft, onStored: (message: Message) => void): void {
    const message = { ...draft, clientId: nanoid() };
    unsent.set([...unsent.get(), message]);
    attempt(message, onStored);
  },

  retry: attempt,

  /** For messages that the user gives up, and those that the server turns out to have. */
  remove(messages: readonly { clientId: string }[]): void {
    const ids = new Set(messages.map(({ clientId }) => clientId));
    const left = unsent.get().filter(({ clientId }) => !ids.has(clientId));
    if (left.length < unsent.get().length) unsent.set(left);
  },
};

export const keepOutbox = () =>
  keepForUser(unsent, { key: 'chat-outbox', schema: z.array(keptMessage), empty: [] });
