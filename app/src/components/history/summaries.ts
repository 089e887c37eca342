import type { SectionCheck, VinReport } from '@car-marketplace/contract/history/records';
import { KNOWN_SEVERITIES } from '@car-marketplace/contract/history/values';
import { LEGAL_RISK_TYPES, type LegalRiskType } from '@car-marketplace/contract/history/verdicts';

import type { Standing, Topic } from './looks';
import type { Wording } from './wording';

/** One topic of a report in a line, with the check that it rests on. */
export interface Summary {
  standing: Standing;
  text: string;
  check: SectionCheck;
}

/** Why a section cannot vouch for the car, if it cannot. */
export function doubtOf({ state, stale }: SectionCheck) {
  if (state === 'unavailable' || state === 'not_checked') return state;
  return stale ? 'stale' : null;
}

/** For a section with nothing to show. "No records" is said only of a fresh, clear answer. */
export function emptySummary(check: SectionCheck, { t }: Wording, clear: Standing): Summary {
  const doubt = doubtOf(check);
  return {
    check,
    standing: doubt ? 'unknown' : clear,
    text: t(`history.states.${doubt ?? 'clear'}`),
  };
}

export function activeRiskTypes({ legalRisks }: VinReport): LegalRiskType[] {
  return LEGAL_RISK_TYPES.filter(type =>
    legalRisks.some(risk => risk.type === type && risk.active),
  );
}

function accidents(report: VinReport, words: Wording): Summary {
  const check = report.checks.accidents;
  const count = report.accidents.length;
  if (count === 0) return emptySummary(check, words, 'good');
  const severities = report.accidents.map(({ severity }) => severity);
  const worst = KNOWN_SEVERITIES.filter(severity => severities.includes(severity)).at(-1);
  // An accident of unknown severity may be the worst one.
  if (!worst || (worst !== 'severe' && severities.includes('unknown'))) {
    return { check, standing: 'warning', text: words.t('history.accidents.count', { count }) };
  }
  const severity = words.t(`history.accidents.severities.${worst}`).toLowerCase();
  return {
    check,
    standing: worst === 'severe' ? 'danger' : 'warning',
    text: words.t('history.accidents.summary', { count, severity }),
  };
}

/** Three checks are as good as the weakest of them, and as fresh as the oldest. */
function weakest(checks: SectionCheck[]): SectionCheck {
  const rank = (check: SectionCheck) =>
    check.state === 'unavailable' ? -Infinity : Date.parse(check.checkedAt ?? '0000');
  return checks.reduce((a, b) => (rank(b) < rank(a) ? b : a));
}

function legal(report: VinReport, words: Wording): Summary {
  const { t } = words;
  const checksOf = (types: readonly LegalRiskType[]) => types.map(type => report.checks[type]);
  const active = activeRiskTypes(report);
  if (active.length > 0) {
    const list = words.list(active.map(type => t(`history.legal.types.${type}`).toLowerCase()));
    const text = t('history.legal.activeSummary', { list });
    return { check: weakest(checksOf(active)), standing: 'danger', text };
  }
  const check = weakest(checksOf(LEGAL_RISK_TYPES));
  const count = report.legalRisks.length;
  if (count === 0 || doubtOf(check)) return emptySummary(check, words, 'good');
  return { check, standing: 'good', text: t('history.legal.liftedSummary', { count }) };
}

function mileage({ mileage: history, checks }: VinReport, words: Wording): Summary {
  const { t, format } = words;
  if (history.verdict === 'unknown') return emptySummary(checks.mileage, words, 'unknown');
  const check = checks.mileage.state === 'found' ? checks.mileage : checks.service;
  if (history.verdict === 'consistent') {
    const text = t('history.mileage.consistent', { count: history.readings.length });
    return { check, standing: 'good', text };
  }
  return {
    check,
    standing: history.verdict === 'rollback' ? 'danger' : 'warning',
    text: t(`history.mileage.${history.verdict}`, { km: format.km(history.rollbackKm ?? 0) }),
  };
}

function owners({ owners: { length: count }, checks }: VinReport, words: Wording): Summary {
  if (count === 0) return emptySummary(checks.owners, words, 'plain');
  return {
    check: checks.owners,
    standing: 'plain',
    text: words.t('history.owners.count', { count }),
  };
}

function usage(report: VinReport, words: Wording): Summary {
  const kinds = [...new Set(report.usage.map(({ kind }) => kind))];
  if (kinds.length === 0) return emptySummary(report.checks.usage, words, 'good');
  return {
    check: report.checks.usage,
    standing: kinds.every(kind => kind === 'leasing') ? 'plain' : 'warning',
    text: kinds.map(kind => words.t(`history.usage.kinds.${kind}`)).join(' · '),
  };
}

function service(
  { serviceRecords: { length: count }, checks }: VinReport,
  words: Wording,
): Summary {
  if (count === 0) return emptySummary(checks.service, words, 'plain');
  return {
    check: checks.service,
    standing: 'plain',
    text: words.t('history.service.count', { count }),
  };
}

const SUMMARIES = { accidents, legal, mileage, owners, usage, service };

export function summarise(topic: Topic, report: VinReport, words: Wording): Summary {
  return SUMMARIES[topic](report, words);
}

/** "Checked 5 Jan 2027", or null if no source was ever asked. */
export function checkedLine({ state, checkedAt }: SectionCheck, { t, format }: Wording) {
  const key = state === 'unavailable' ? 'history.triedOn' : 'history.checkedOn';
  return checkedAt ? t(key, { date: format.date(checkedAt) }) : null;
}
