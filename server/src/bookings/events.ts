import { defineEvent } from '../platform/events';

export const diagnosticDone = defineEvent<{ ownedCarId: string }>('diagnostic.done');
