import { defineEvent } from '../platform/events';

/** Cars were added or changed in any way. */
export const carsChanged = defineEvent<{ carIds: string[] }>('cars.changed');

/** Cars came on sale, for the first time or again. It follows their `carsChanged`. */
export const carsPublished = defineEvent<{ carIds: string[] }>('cars.published');
