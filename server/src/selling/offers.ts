import { carWithYear } from '@car-marketplace/contract/garage/records';
import { OFFER_VALID_HOURS, type SaleOfferForm } from '@car-marketplace/contract/selling/records';
import { addHours } from 'date-fns';
import { eq, inArray } from 'drizzle-orm';

import { notify } from '../notifications/notify';
import type { Platform } from '../platform/platform';
import { found, Refusal } from '../platform/refusal';
import { requireStaffMay, setStage, takeStep } from './steps';
import { saleOffers } from './tables';

export function makeOffer(platform: Platform, sellRequestId: string, form: SaleOfferForm) {
  return takeStep(platform, { id: sellRequestId }, async (tx, request, now) => {
    requireStaffMay('offer', request);
    if (request.offers.some(({ kind, status }) => kind === form.kind && status === 'open')) {
      throw new Refusal('sale_offer_exists', `A ${form.kind} offer is still open`);
    }
    const validUntil = addHours(now, OFFER_VALID_HOURS);
    await tx.insert(saleOffers).values({ ...form, sellRequestId, validUntil });
    await setStage(tx, sellRequestId, 'inspected');
    const content = {
      topic: 'offers',
      sellRequestId,
      carName: carWithYear(request.answers),
    } as const;
    await notify(platform, tx, [{ userId: request.userId, content }]);
  });
}

/** Accepting declines the other open offers. Giving the same answer again changes nothing. */
export function answerOffer(
  platform: Platform,
  { offerId, ...ref }: { id: string; userId: string; offerId: string },
  answer: 'accepted' | 'declined',
) {
  return takeStep(platform, ref, async (tx, { id, offers }) => {
    const offer = found(
      offers.find(candidate => candidate.id === offerId),
      'offer',
    );
    if (offer.status === answer) return;
    if (offer.status === 'expired')
      throw new Refusal('sale_offer_expired', 'The offer has expired');
    if (offer.status !== 'open') {
      throw new Refusal('sale_offer_answered', `The offer is already ${offer.status}`);
    }

    await tx.update(saleOffers).set({ answer }).where(eq(saleOffers.id, offer.id));
    const otherIds = offers
      .filter(other => other !== offer && other.status === 'open')
      .map(other => other.id);
    if (answer === 'declined' && otherIds.length > 0) return;
    await tx.update(saleOffers).set({ answer: 'declined' }).where(inArray(saleOffers.id, otherIds));
    await setStage(tx, id, answer);
  });
}
