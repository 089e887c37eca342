import { endpoint } from '../endpoint';
import { listOf } from '../values';
import { faqItem, faqList } from './records';

export const faqEndpoints = {
  list: endpoint({
    method: 'GET',
    path: '/faq',
    access: 'guest',
    summary: "The company's services, as questions and answers",
    reply: listOf(faqItem),
  }),
  replace: endpoint({
    method: 'PUT',
    path: '/staff/faq',
    access: 'operator',
    summary: 'Replace the FAQ, in the order given',
    body: faqList,
    reply: listOf(faqItem),
  }),
};
