import {
  futureDateFields,
  type HistoryCheck,
  historyCheck,
} from '@car-marketplace/contract/history/checks';
import {
  HISTORY_SECTIONS,
  type HistorySection,
  STAFF_SOURCE,
} from '@car-marketplace/contract/history/values';
import { pinpoint } from '@car-marketplace/contract/validation';
import type { FieldErrors, ResolverResult } from 'react-hook-form';

import { serverNow } from '../../../services/serverClock';

export const DRAFT_KINDS = ['result', ...HISTORY_SECTIONS] as const;

/** The fields of every kind of record. The contract's schema takes those of the chosen kind. */
export interface Draft {
  record: (typeof DRAFT_KINDS)[number];
  sections: HistorySection[];
  outcome: 'clear' | 'unavailable';
  date?: string;
  number: string;
  damageCodes: string[];
  active: boolean;
  mileageKm: number | null;
  work: string;
  kind?: string;
  from?: string;
  to?: string;
}

export const EMPTY_DRAFT: Draft = {
  record: 'result',
  sections: [],
  outcome: 'clear',
  number: '',
  damageCodes: [],
  active: true,
  mileageKm: null,
  work: '',
};

export function staffCheck<Answers extends object>(answers: Answers) {
  return { source: STAFF_SOURCE, checkedAt: new Date(serverNow()).toISOString(), ...answers };
}

function answersOf({ record, sections, outcome, number, ...fields }: Draft) {
  if (record !== 'result') return { [record]: [{ ...fields, number: number.trim() || null }] };
  return Object.fromEntries(sections.map(name => [name, outcome === 'clear' ? [] : outcome]));
}

/** Validates a draft as the check that it becomes, and puts each problem beside its field. */
export function resolveDraft(draft: Draft): ResolverResult<Draft, HistoryCheck> {
  const { data: check, error } = historyCheck.safeParse(staffCheck(answersOf(draft)));
  const problems = check
    ? futureDateFields(check, new Date(serverNow())).map(path => [path, 'future_date'] as const)
    : error.issues.flatMap(pinpoint).map(({ path, message }) => [path.join('.'), message] as const);
  if (check && problems.length === 0) return { values: check, errors: {} };

  const fieldOf = (path: string) =>
    draft.record === 'result' ? 'sections' : path.replace(/.*\./, '');
  const errors: FieldErrors<Draft> = Object.fromEntries(
    problems.map(([path, message]) => [fieldOf(path), { type: 'validate', message }]),
  );
  return { values: {}, errors };
}
