import type { ReferenceData } from '@car-marketplace/contract/reference/records';
import { eq } from 'drizzle-orm';

import { cacheUpdates } from '../platform/cacheUpdates';
import type { Queryable } from '../platform/database/types';
import { defineEvent } from '../platform/events';
import type { Platform } from '../platform/platform';
import { BUILT_IN_CITIES } from './cities';
import { Directory } from './directory';
import { BUILT_IN_MAKES } from './makes';
import { referenceAdditions } from './tables';

export const referenceChanged = defineEvent<null>('reference.changed');

/** Holds the current directory. Read `directory` at each use: an addition replaces it. */
export interface Reference {
  readonly directory: Directory;
}

export async function loadDirectory(db: Queryable): Promise<Directory> {
  const additions = await db.select().from(referenceAdditions).orderBy(referenceAdditions.id);
  return new Directory([
    { makes: BUILT_IN_MAKES, cities: BUILT_IN_CITIES },
    ...additions.map(({ data }) => data),
  ]);
}

export async function openReference(platform: Platform): Promise<Reference> {
  const reference = { directory: new Directory([]) };
  const reload = async () => {
    reference.directory = await loadDirectory(platform.db);
  };
  const inTurn = cacheUpdates(platform, 'reference data', reload);
  platform.events.after(referenceChanged, () => inTurn(reload));
  await inTurn(reload);
  return reference;
}

/** Adds makes, models, trims, spellings and cities. Adding the same data twice stores it once. */
export function addReferenceData(platform: Platform, data: ReferenceData): Promise<void> {
  return platform.transaction(async tx => {
    await tx.delete(referenceAdditions).where(eq(referenceAdditions.data, data));
    await tx.insert(referenceAdditions).values({ data });
    await platform.events.publish(tx, referenceChanged, null);
  });
}
