import { defineEvent } from '../platform/events';

/** Published before the row goes. A feature that still needs the car refuses during it. */
export const ownedCarRemoved = defineEvent<{ ownedCarId: string }>('ownedCar.removed');
