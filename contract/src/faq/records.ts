import { z } from 'zod';

import { id, text } from '../values';

const MAX_FAQ_ITEMS = 100;
const title = text(200);
const body = text(2000);

/** `title` and `body` are in Russian. An English reader sees them where there is no translation. */
const faqEntry = z.object({
  title,
  body,
  englishTitle: title.nullable().default(null),
  englishBody: body.nullable().default(null),
});
export type FaqEntry = z.output<typeof faqEntry>;

export const faqList = z.object({ items: z.array(faqEntry).min(1).max(MAX_FAQ_ITEMS) });

export const faqItem = faqEntry.extend({ id, order: z.int() });
export type FaqItem = z.output<typeof faqItem>;
