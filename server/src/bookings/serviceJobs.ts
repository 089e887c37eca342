import type { ServiceJob, ServiceJobDetails } from '@car-marketplace/contract/bookings/records';
import { and, eq, sql } from 'drizzle-orm';

import { lockName } from '../platform/database/queries';
import type { Queryable, Transaction } from '../platform/database/types';
import { found } from '../platform/refusal';
import { serviceJobs } from './tables';

const isOffered = eq(serviceJobs.offered, true);

export function listServiceJobs(db: Queryable): Promise<ServiceJob[]> {
  return db.select().from(serviceJobs).where(isOffered).orderBy(serviceJobs.position);
}

export async function readServiceJob(db: Queryable, id: string): Promise<ServiceJob> {
  const [job] = await db
    .select()
    .from(serviceJobs)
    .where(and(isOffered, eq(serviceJobs.id, id)));
  return found(job, 'service job');
}

/** A job keeps its id for as long as it keeps its name. */
export async function replaceServiceJobs(
  tx: Transaction,
  jobs: ServiceJobDetails[],
): Promise<ServiceJob[]> {
  await lockName(tx, 'service jobs');
  await tx.update(serviceJobs).set({ offered: false });
  await tx
    .insert(serviceJobs)
    .values(jobs.map((job, position) => ({ ...job, position, offered: true })))
    .onConflictDoUpdate({
      target: serviceJobs.name,
      set: {
        englishName: sql`excluded.english_name`,
        fromPriceRub: sql`excluded.from_price_rub`,
        durationMin: sql`excluded.duration_min`,
        position: sql`excluded.position`,
        offered: true,
      },
    });
  return listServiceJobs(tx);
}
