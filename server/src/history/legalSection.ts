import type { LegalRisk } from '@car-marketplace/contract/history/records';
import { isOwnSource, LEGAL_FRESH_DAYS } from '@car-marketplace/contract/history/values';
import type { LegalRiskType } from '@car-marketplace/contract/history/verdicts';
import { millisecondsInDay } from 'date-fns/constants';

import { mergeLegalRisks } from './findings';
import { type EnteredCheck, readSection, type SectionStatus } from './sections';

/** Our own record of one risk says nothing of any other that the car may have. */
function isSingleRecord(check: EnteredCheck, type: LegalRiskType): boolean {
  const answer = check[type];
  return isOwnSource(check.source) && Array.isArray(answer) && answer.length > 0;
}

/** With no active risk a section vouches for the car, so only a check of all of it can date it. */
export function readLegalSection(
  checks: readonly EnteredCheck[],
  type: LegalRiskType,
): { risks: LegalRisk[]; check: SectionStatus } {
  const { answers, check } = readSection(checks, type);
  const risks = mergeLegalRisks(type, answers);
  if (risks.length === 0 || risks.some(({ active }) => active)) return { risks, check };

  const wholeChecks = checks.filter(each => !isSingleRecord(each, type));
  const whole = readSection(wholeChecks, type);
  const isAnswered = whole.answers.length > 0;
  return {
    risks,
    check: { ...whole.check, ...(isAnswered && { state: 'found', sources: check.sources }) },
  };
}

/** The last moment at which a legal section's answer is fresh; null if it has none. */
export function freshUntil({ state, checkedAt }: SectionStatus): number | null {
  if (checkedAt === null || state === 'unavailable') return null;
  return Date.parse(checkedAt) + LEGAL_FRESH_DAYS * millisecondsInDay;
}
