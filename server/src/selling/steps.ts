import { isTooLateToCancel } from '@car-marketplace/contract/bookings/rules';
import type { SellRequest, StaffSellRequest } from '@car-marketplace/contract/selling/records';
import { staffMay, type StaffStep } from '@car-marketplace/contract/selling/steps';
import { and, eq, or } from 'drizzle-orm';

import { cancelOwnBooking, finishBooking } from '../bookings/steps';
import { lockGarage } from '../garage/ownedCars';
import type { Transaction } from '../platform/database/types';
import type { Platform } from '../platform/platform';
import { found, Refusal } from '../platform/refusal';
import { isOpenOffer, readSellRequest, type RequestRef } from './reading';
import { saleOffers, sellRequests, type Stage } from './tables';

export async function setStage(tx: Transaction, id: string, stage: Stage): Promise<void> {
  await tx.update(sellRequests).set({ stage }).where(eq(sellRequests.id, id));
}

/** Runs a step on the request as it stands under its seller's lock, and returns the outcome. */
export function takeStep(
  platform: Platform,
  ref: RequestRef,
  step: (tx: Transaction, request: SellRequest, now: Date) => Promise<void>,
): Promise<StaffSellRequest> {
  return platform.transaction(async tx => {
    await lockGarage(
      tx,
      ref.userId ?? (await readSellRequest(tx, platform.clock.now(), ref)).userId,
    );
    const now = platform.clock.now();
    await step(tx, await readSellRequest(tx, now, ref), now);
    return readSellRequest(tx, now, ref);
  });
}

export function requireStaffMay(step: StaffStep, { status }: SellRequest): void {
  if (staffMay(step, status)) return;
  throw new Refusal('sell_request_moved_on', `Cannot ${step} while the request is ${status}`);
}

/** Finishing the diagnostic is what moves the request on, from either desk. */
export function markInspected(platform: Platform, id: string, staffId: string) {
  return takeStep(platform, { id }, async (tx, request) => {
    requireStaffMay('inspect', request);
    await finishBooking(platform, tx, { id: found(request.diagnostic, 'diagnostic').id, staffId });
  });
}

export function closeRequest(platform: Platform, id: string) {
  return takeStep(platform, { id }, async (tx, request) => {
    if (request.status === 'closed') return;
    requireStaffMay('close', request);
    await setStage(tx, id, 'closed');
  });
}

export function withdrawRequest(platform: Platform, ref: Required<RequestRef>) {
  return takeStep(platform, ref, async (tx, { id, status, diagnostic }, now) => {
    if (status === 'closed') return;
    if (diagnostic && !isTooLateToCancel(new Date(diagnostic.slotStart), now)) {
      await cancelOwnBooking(tx, now, diagnostic);
    }
    const stillStands = or(isOpenOffer(now), eq(saleOffers.answer, 'accepted'));
    await tx
      .update(saleOffers)
      .set({ answer: 'declined' })
      .where(and(eq(saleOffers.sellRequestId, id), stillStands));
    await setStage(tx, id, 'closed');
  });
}
