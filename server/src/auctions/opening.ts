import { randomUUID } from 'node:crypto';

import type { AuctionLot, LotForm } from '@car-marketplace/contract/auctions/records';

import { holdCar, lockCar } from '../catalog/holds';
import { onlyRow } from '../platform/database/queries';
import type { Transaction } from '../platform/database/types';
import type { Platform } from '../platform/platform';
import { invalidField } from '../platform/refusal';
import { toLot } from './lots';
import { lots } from './tables';

/** The lot takes the car's one hold at once, so the car cannot be financed from here on. */
export async function openLot(
  platform: Platform,
  tx: Transaction,
  form: LotForm,
): Promise<AuctionLot> {
  const now = platform.clock.now();
  const startsAt = new Date(form.startsAt ?? now);
  const endsAt = new Date(form.endsAt);
  if (endsAt <= now) throw invalidField('endsAt', 'past_date', 'endsAt has passed');
  if (endsAt <= startsAt) throw invalidField('endsAt', 'too_small', 'endsAt must follow startsAt');

  const id = randomUUID();
  await holdCar(platform, tx, await lockCar(tx, form.carId), { kind: 'lot', id });
  const opened = await tx
    .insert(lots)
    .values({ ...form, id, currentRub: form.startRub, startsAt, endsAt })
    .returning();
  return toLot(onlyRow(opened), now);
}
