import { z } from 'zod';

import { createStore } from '../utils/store';
import { keepForUser } from './keepForUser';

/** A field that is empty or unreadable is kept as unanswered. */
const amount = z.number().optional().catch(undefined);

const draft = z.object({
  ownedCarId: z.string().nullable(),
  make: z.string(),
  model: z.string(),
  trim: z.string(),
  year: amount,
  mileageKm: amount,
  owners: amount,
  condition: amount,
  accidents: z.boolean().optional(),
  vin: z.string(),
  photos: z.array(z.string()),
});
type Draft = z.infer<typeof draft>;

export const BLANK_DRAFT: Draft = {
  ownedCarId: null,
  make: '',
  model: '',
  trim: '',
  vin: '',
  photos: [],
};

const store = createStore(BLANK_DRAFT);

/** The questionnaire's answers that have not been sent yet. */
export const valuationDraft = {
  read: store.get,
  save: (answers: unknown) => store.set(draft.safeParse(answers).data ?? store.get()),
  discard: () => store.set(BLANK_DRAFT),
  keep: () => keepForUser(store, { key: 'valuation-draft', schema: draft, empty: BLANK_DRAFT }),
};
