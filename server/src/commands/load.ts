import { readFile } from 'node:fs/promises';

import { bookingEndpoints } from '@car-marketplace/contract/bookings/endpoints';
import { dealershipEndpoints } from '@car-marketplace/contract/dealerships/endpoints';
import { faqEndpoints } from '@car-marketplace/contract/faq/endpoints';
import { lenderEndpoints } from '@car-marketplace/contract/lenders/endpoints';
import { programmeFile } from '@car-marketplace/contract/lenders/records';
import { referenceEndpoints } from '@car-marketplace/contract/reference/endpoints';
import { reportFieldProblems } from '@car-marketplace/contract/validation';

import { validated } from '../platform/http/validation';
import { SetupError } from '../platform/setupError';
import type { Loadable } from './loadables';
import { connectAsOperator } from './operatorClient';

type Call = Awaited<ReturnType<typeof connectAsOperator>>;

/** Each sends a file's content, and returns the lines to print. */
const LOADERS: Record<Loadable, (call: Call, content: unknown) => Promise<string[]>> = {
  async dealerships(call, items) {
    const loaded = await call(dealershipEndpoints.load, { body: { items } });
    return loaded.items.map(({ id, name }) => `${id}  ${name}`);
  },
  async programmes(call, content) {
    const programmes = validated(programmeFile, content);
    for (const { slug, ...body } of programmes) {
      await call(lenderEndpoints.save, { params: { slug }, body });
    }
    return [`${programmes.length} programmes saved`];
  },
  async 'service-jobs'(call, items) {
    const loaded = await call(bookingEndpoints.replaceJobs, { body: { items } });
    return [`${loaded.items.length} service jobs are on offer`];
  },
  async faq(call, items) {
    const loaded = await call(faqEndpoints.replace, { body: { items } });
    return [`${loaded.items.length} questions are in the FAQ`];
  },
  async reference(call, body) {
    await call(referenceEndpoints.add, { body });
    return ['Reference data added'];
  },
};

async function readJson(path: string): Promise<unknown> {
  const text = new TextDecoder('utf-8', { fatal: true });
  const bytes = await readFile(path);
  try {
    return JSON.parse(text.decode(bytes));
  } catch (error) {
    throw new SetupError(`${path} is not JSON in UTF-8. ${String(error)}`);
  }
}

export async function runLoad(kind: Loadable, path: string): Promise<void> {
  reportFieldProblems();
  const content = await readJson(path);
  const lines = await LOADERS[kind](await connectAsOperator(), content);
  console.log(lines.join('\n'));
}
