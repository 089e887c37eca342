import type { UploadedPhoto } from '@car-marketplace/contract/photos/endpoints';
import { and, eq, inArray } from 'drizzle-orm';

import { accountErased } from '../auth/events';
import { spend } from '../platform/allowances';
import { onlyRow } from '../platform/database/queries';
import type { Queryable, Transaction } from '../platform/database/types';
import type { Caller } from '../platform/http/caller';
import type { Platform } from '../platform/platform';
import { found, invalidField, Refusal } from '../platform/refusal';
import { reencode } from './encoding';
import { photos } from './tables';

const UPLOADS_PER_DAY = { client: 200, staff: 5000 };

const ADDRESS_PREFIX = '/photos/';
const idOf = (address: string) => address.slice(ADDRESS_PREFIX.length);

export async function storePhoto(
  platform: Platform,
  { userId, role }: Caller,
  upload: Buffer,
  visibility: 'private' | 'public',
): Promise<UploadedPhoto> {
  if (visibility === 'public' && role !== 'staff') {
    throw new Refusal('forbidden', 'Only staff may make a photo public');
  }
  const createdAt = platform.clock.now();
  const allowance = { bucket: `photos:${userId}`, count: UPLOADS_PER_DAY[role], seconds: 86_400 };
  await platform.transaction(tx => spend(tx, createdAt, [allowance]));

  const ownerId = visibility === 'public' ? null : userId;
  const photo = { ...(await reencode(upload)), ownerId, createdAt };
  const { id } = onlyRow(
    await platform.db.insert(photos).values(photo).returning({ id: photos.id }),
  );
  return { id, url: ADDRESS_PREFIX + id };
}

export async function readPhoto(
  db: Queryable,
  caller: Caller | null,
  id: string,
  size: 'full' | 'thumb',
) {
  const [photo] = await db
    .select({ bytes: photos[size], ownerId: photos.ownerId })
    .from(photos)
    .where(eq(photos.id, id));
  const isPublic = photo?.ownerId === null;
  const maySee = isPublic || caller?.role === 'staff' || photo?.ownerId === caller?.userId;
  return { bytes: found(maySee ? photo : null, 'photo').bytes, isPublic };
}

/** Refuses, naming `field`, unless the user uploaded every one of these private photos. */
export async function requireOwnPhotos(
  db: Queryable,
  userId: string,
  field: string,
  addresses: string[],
): Promise<void> {
  const ids = [...new Set(addresses.map(idOf))];
  if (ids.length === 0) return;
  const owned = await db.$count(photos, and(eq(photos.ownerId, userId), inArray(photos.id, ids)));
  if (owned < ids.length) throw invalidField(field, 'invalid', 'Upload the photo first');
}

/** Lets a client see what staff sent them, and erases it with their account. */
export async function givePhotoTo(tx: Transaction, userId: string, address: string): Promise<void> {
  await tx
    .update(photos)
    .set({ ownerId: userId })
    .where(eq(photos.id, idOf(address)));
}

export function erasePhotosWithAccounts({ events }: Platform): void {
  events.during(accountErased, async (tx, { userId }) => {
    await tx.delete(photos).where(eq(photos.ownerId, userId));
  });
}
