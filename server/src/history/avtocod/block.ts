import { type CheckAnswers, MAX_NUMBER_LENGTH } from '@car-marketplace/contract/history/checks';
import type { NamedSource } from '@car-marketplace/contract/history/values';

type Maybe<T> = T | null | undefined;

/** What one block of the report says. A section that it did not check is undefined. */
export interface BlockReading {
  source: NamedSource;
  checkedAt: string | undefined;
  answers: CheckAnswers;
}

export function latestOf(moments: Maybe<string>[]): string | undefined {
  return moments
    .filter(moment => moment != null)
    .sort((a, b) => Date.parse(a) - Date.parse(b))
    .at(-1);
}

/** A block's `date.update`; without one, its items' latest `actuality.date`. */
export function checkDateOf(
  block: Maybe<{
    date?: Maybe<{ update?: Maybe<string> }>;
    items?: Maybe<
      { date?: unknown; in_pledge?: unknown; actuality?: Maybe<{ date?: Maybe<string> }> }[]
    >;
  }>,
): string | undefined {
  return block?.date?.update ?? latestOf(block?.items?.map(item => item.actuality?.date) ?? []);
}

/**
 * A list beside its yes-or-no flag. Items always count. Without any, a raised flag is one finding
 * with no details, and only a lowered flag is a clear answer.
 */
export function flagged<F>(findings: Maybe<F[]>, flag: Maybe<boolean>, bare: F): F[] | undefined {
  if (findings?.length) return findings;
  if (flag == null) return undefined;
  return flag ? [bare] : [];
}

/** A side register's empty list says nothing while the main register was not checked. */
export function beside<F>(main: Maybe<unknown[]>, findings: Maybe<F[]>): F[] | undefined {
  return findings && (main || findings.length > 0) ? findings : undefined;
}

export function numberOf(given: Maybe<string>): string | null {
  const number = given?.trim().slice(0, MAX_NUMBER_LENGTH) ?? '';
  return number === '' ? null : number;
}

/** A planned end counts only if the check came after it. */
export function endedBy(end: Maybe<string>, checkedAt: string | undefined): string | null {
  return end && checkedAt && end <= checkedAt ? end : null;
}
