import { defineEvent } from '../platform/events';

/** A feature erases the user's data during it, or refuses with `accountInUse`. */
export const accountErased = defineEvent<{ userId: string }>('account.erased');

export const sessionsEnded = defineEvent<{ sessionIds: string[] }>('sessions.ended');
