import { defineEvent } from '../platform/events';

/** Checks were added or retracted, and these VINs' digests have been rewritten. */
export const historyChanged = defineEvent<{ vins: string[] }>('history.changed');
