import type { FindingOf, HistoryCheck } from '@car-marketplace/contract/history/checks';
import type { SectionCheck } from '@car-marketplace/contract/history/records';
import { type HistorySection, isOwnSource } from '@car-marketplace/contract/history/values';

import { canonicalJson, compareText, distinctSorted } from './canonical';

/** A check, with the moment at which we stored it if we have. */
export type EnteredCheck = HistoryCheck & { enteredAt?: string };

/** A source that names no time zone may be hours ahead, but it did not check after we heard of it. */
export function knownBy({ checkedAt, enteredAt = checkedAt }: EnteredCheck): number {
  return Math.min(Date.parse(checkedAt), Date.parse(enteredAt));
}

/** One source's list for one section. */
export interface Answer<F> {
  source: string;
  checkedAt: number;
  findings: F[];
}

/** How a section was checked, before the time comes into it. */
export type SectionStatus = Omit<SectionCheck, 'stale'>;

interface Section<F> {
  /** The answers that stand, the latest first, in an order that their arrival does not affect. */
  answers: Answer<F>[];
  check: SectionStatus;
}

function inCanonicalOrder<T>(values: readonly T[]): T[] {
  if (values.length < 2) return [...values];
  const distinct = new Map(values.map(value => [canonicalJson(value), value]));
  return [...distinct].sort(([a], [b]) => compareText(a, b)).map(([, value]) => value);
}

/** With the time by its source's own clock, which orders that source's answers rightly. */
type StatedAnswer<F> = Answer<F> & { statedAt: number };

/** A source's latest answer replaces its earlier ones. Our own records all stand. */
function standing<F>(answers: StatedAnswer<F>[]): Answer<F>[] {
  const latest = new Map<string, number>();
  for (const { source, statedAt } of answers) {
    latest.set(source, Math.max(statedAt, latest.get(source) ?? statedAt));
  }
  const current = answers
    .filter(({ source, statedAt }) => isOwnSource(source) || statedAt === latest.get(source))
    .map(({ source, checkedAt, findings }) => ({
      source,
      checkedAt,
      findings: inCanonicalOrder(findings),
    }));
  return inCanonicalOrder(current).sort((a, b) => b.checkedAt - a.checkedAt);
}

export function latestInstant(moments: readonly number[]): string | null {
  return moments.length > 0 ? new Date(Math.max(...moments)).toISOString() : null;
}

export function readSection<S extends HistorySection>(
  checks: readonly EnteredCheck[],
  section: S,
): Section<FindingOf<S>> {
  const given: StatedAnswer<FindingOf<S>>[] = [];
  const failures: { source: string; checkedAt: number }[] = [];
  for (const check of checks) {
    const findings = check[section] as FindingOf<S>[] | 'unavailable' | undefined;
    if (!findings) continue;
    const origin = { source: check.source, checkedAt: knownBy(check) };
    if (findings === 'unavailable') failures.push(origin);
    else given.push({ ...origin, statedAt: Date.parse(check.checkedAt), findings });
  }

  const answers = standing(given);
  const [newest] = answers;
  const heard = newest ? answers : failures;
  const laterFailures = failures.filter(({ checkedAt }) => newest && checkedAt > newest.checkedAt);
  const withoutAnswer = failures.length > 0 ? 'unavailable' : 'not_checked';
  const withAnswer = answers.some(({ findings }) => findings.length > 0) ? 'found' : 'clear';
  return {
    answers,
    check: {
      state: newest ? withAnswer : withoutAnswer,
      checkedAt: latestInstant(heard.map(({ checkedAt }) => checkedAt)),
      sources: distinctSorted(heard.map(({ source }) => source)),
      failedAt: latestInstant(laterFailures.map(({ checkedAt }) => checkedAt)),
    },
  };
}
