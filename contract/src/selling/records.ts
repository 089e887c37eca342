import { z } from 'zod';

import { booking, clientContact } from '../bookings/records';
import { ownedCarForm } from '../garage/records';
import { photoAddress } from '../photos/endpoints';
import { id, instant, optionalText, rub } from '../values';

export const MAX_VALUATION_PHOTOS = 10;
export const CONDITIONS = [1, 2, 3, 4, 5] as const;
export const OFFER_VALID_HOURS = 72;

export const SELL_STATUSES = [
  'estimated',
  'diagnostic_booked',
  'inspected',
  'offered',
  'accepted',
  'declined',
  'closed',
] as const;
export type SellStatus = (typeof SELL_STATUSES)[number];

export const SALE_KINDS = ['tradein', 'buyout', 'commission', 'auction'] as const;

export const questionnaire = ownedCarForm.omit({ plate: true }).extend({
  trim: optionalText(200).nullish(),
  owners: z.int().min(1).max(99),
  condition: z.int().min(1).max(5),
  accidents: z.boolean(),
  photos: z.array(photoAddress).max(MAX_VALUATION_PHOTOS).optional(),
  /** Left out, the car is found among the user's own by its VIN, or added to them. */
  ownedCarId: id.nullish(),
});
export type Questionnaire = z.output<typeof questionnaire>;

const answers = z.object({
  make: z.string(),
  model: z.string(),
  trim: z.string().nullable(),
  year: z.int(),
  mileageKm: z.int(),
  owners: z.int(),
  accidents: z.boolean(),
  vin: z.string().nullable(),
  photos: z.array(z.string()),
});
export type Answers = z.infer<typeof answers>;

export const saleOfferForm = z.object({ kind: z.enum(SALE_KINDS), amountRub: rub.min(1) });
export type SaleOfferForm = z.output<typeof saleOfferForm>;

const saleOffer = saleOfferForm.extend({
  id,
  sellRequestId: id,
  validUntil: instant,
  status: z.enum(['open', 'accepted', 'declined', 'expired']),
});
export type SaleOffer = z.infer<typeof saleOffer>;

export const sellRequest = z.object({
  id,
  userId: id,
  /** Null once the car has been deleted from the user's own. */
  ownedCarId: id.nullable(),
  answers,
  condition: z.int(),
  /** Both null where too few such cars were sold: "estimate after diagnostic". */
  estimateMinRub: z.int().nullable(),
  estimateMaxRub: z.int().nullable(),
  /** How many such cars were sold in the 12 months before the estimate. */
  salesCount: z.int(),
  status: z.enum(SELL_STATUSES),
  /** While the status is `diagnostic_booked`. */
  diagnostic: booking.nullable(),
  /** Newest first. */
  offers: z.array(saleOffer),
  createdAt: instant,
});
export type SellRequest = z.infer<typeof sellRequest>;

export const staffSellRequest = sellRequest.extend({ client: clientContact });
export type StaffSellRequest = z.infer<typeof staffSellRequest>;
