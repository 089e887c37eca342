import { MAX_PROGRAMMES, type Programme } from '@car-marketplace/contract/lenders/records';

import { prepared } from '../platform/database/prepared';
import { lockName } from '../platform/database/queries';
import type { Queryable } from '../platform/database/types';
import { defineEvent } from '../platform/events';
import type { Platform } from '../platform/platform';
import { Refusal } from '../platform/refusal';
import { programmes } from './tables';

export const programmesChanged = defineEvent<{ slug: string }>('programmes.changed');

const everyProgramme = prepared('every_programme', db =>
  db.select().from(programmes).orderBy(programmes.ratePct, programmes.slug),
);

/** Every programme, paused ones too, from the lowest rate. */
export function loadProgrammes(db: Queryable): Promise<Programme[]> {
  return everyProgramme(db).execute();
}

export function saveProgramme(platform: Platform, programme: Programme): Promise<Programme> {
  return platform.transaction(async tx => {
    await lockName(tx, 'programmes');
    await tx
      .insert(programmes)
      .values(programme)
      .onConflictDoUpdate({ target: programmes.slug, set: programme });
    if ((await tx.$count(programmes)) > MAX_PROGRAMMES) {
      throw new Refusal('too_many_programmes', `There may be ${MAX_PROGRAMMES} programmes at most`);
    }
    await platform.events.publish(tx, programmesChanged, { slug: programme.slug });
    return programme;
  });
}

/** The active programmes in memory, for quotes. A decision reads the database instead. */
export type ActiveProgrammes = () => Promise<Programme[]>;

export function cacheActiveProgrammes({ db, events }: Platform): ActiveProgrammes {
  let cached: Promise<Programme[]> | undefined;
  const forget = () => {
    cached = undefined;
  };
  events.after(programmesChanged, forget);
  events.afterGap(forget);
  return () =>
    (cached ??= loadProgrammes(db).then(
      all => all.filter(({ active }) => active),
      (error: unknown) => {
        forget();
        throw error;
      },
    ));
}
