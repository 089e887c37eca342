import type { FaqEntry, FaqItem } from '@car-marketplace/contract/faq/records';

import { lockName } from '../platform/database/queries';
import type { Queryable, Transaction } from '../platform/database/types';
import { faqItems } from './tables';

export function listFaq(db: Queryable): Promise<FaqItem[]> {
  return db.select().from(faqItems).orderBy(faqItems.order);
}

export async function replaceFaq(tx: Transaction, entries: FaqEntry[]): Promise<FaqItem[]> {
  await lockName(tx, 'faq');
  await tx.delete(faqItems);
  await tx.insert(faqItems).values(entries.map((entry, order) => ({ ...entry, order })));
  return listFaq(tx);
}
