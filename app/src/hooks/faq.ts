import type { FaqItem } from '@car-marketplace/contract/faq/records';
import { useQuery } from '@tanstack/react-query';

import { useLanguage } from '../i18n';
import { faq } from '../services/faq';
import { keptOffline } from '../services/offlineCache';

function inEnglish(item: FaqItem): FaqItem {
  return { ...item, title: item.englishTitle ?? item.title, body: item.englishBody ?? item.body };
}

/** Each `title` and `body` is in the user's language, where the company has translated it. */
export function useFaq() {
  const english = useLanguage() === 'en';
  return useQuery({
    ...keptOffline,
    queryKey: ['faq'],
    queryFn: faq.list,
    select: items => (english ? items.map(inEnglish) : items),
  });
}
