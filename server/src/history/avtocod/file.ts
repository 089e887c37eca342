import { type HistoryCheck, historyCheck } from '@car-marketplace/contract/history/checks';
import { normaliseVin } from '@car-marketplace/contract/vin';
import { z } from 'zod';

import { parseJsonFile, validated } from '../../platform/http/validation';
import { invalidField } from '../../platform/refusal';
import { avtocodFormat, avtocodIdentifiers } from './format';
import { readLegalBlocks } from './legal';
import { readLifeBlocks } from './life';

// A file holds the report's content, one report, or the API's whole reply with one report in it.
const wrapped = z.object({ content: z.record(z.string(), z.unknown()) });
const apiReply = z.object({ data: z.tuple([wrapped]) });

export function parseAvtocodContent(bytes: Buffer): unknown {
  const json = parseJsonFile(bytes);
  const report = apiReply.safeParse(json).data?.data[0] ?? wrapped.safeParse(json).data;
  return report ? report.content : json;
}

/** The VIN and the body number that the report says it is about, normalised. */
export function statedVins(content: unknown): string[] {
  const vehicle = avtocodIdentifiers.safeParse(content).data?.identifiers?.vehicle;
  return [vehicle?.vin, vehicle?.body].flatMap(stated => normaliseVin(stated ?? '') ?? []);
}

/** One check for each block that the vendor checked, since each has its own date. */
export function readAvtocodFile(bytes: Buffer, vin: string, now: Date): HistoryCheck[] {
  const content = parseAvtocodContent(bytes);
  const report = validated(avtocodFormat(now), content);
  const stated = statedVins(content);
  if (stated.length > 0 && !stated.includes(vin)) {
    throw invalidField(
      'identifiers.vehicle.vin',
      'invalid_vin',
      `The report is about ${stated[0]}, not ${vin}`,
    );
  }

  const blocks = [...readLegalBlocks(report), ...readLifeBlocks(report)];
  const answered = blocks.filter(({ answers }) => Object.values(answers).some(Boolean));
  if (answered.length === 0) {
    throw invalidField('body', 'invalid', 'The file is not an Avtocod report with history in it');
  }
  // An undated block takes the report's oldest date, so that it never looks fresher than it is.
  const [oldest] = blocks.flatMap(({ checkedAt }) => checkedAt ?? []).sort();
  if (!oldest) throw invalidField('date.update', 'required', 'No block of the report has a date');
  return answered.map(({ source, checkedAt = oldest, answers }) =>
    validated(historyCheck, { source, checkedAt, ...answers }),
  );
}
