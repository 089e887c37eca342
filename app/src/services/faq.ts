import { faqEndpoints } from '@car-marketplace/contract/faq/endpoints';

import { call } from './call';

export const faq = {
  list: async () => (await call(faqEndpoints.list)).items,
};
