import type { VinReport } from '@car-marketplace/contract/history/records';
import type { HistoryConcern } from '@car-marketplace/contract/history/values';
import { LEGAL_RISK_TYPES } from '@car-marketplace/contract/history/verdicts';

import { activeRiskTypes, doubtOf } from './summaries';
import type { Wording } from './wording';

const DECIDING_SECTIONS = ['accidents', ...LEGAL_RISK_TYPES] as const;

function concernPhrase(concern: HistoryConcern, report: VinReport, { t }: Wording): string {
  if (concern === 'accident')
    return t('history.concerns.accident', { count: report.accidents.length });
  if (concern !== 'mileage') return t(`history.concerns.${concern}`);
  return t(
    `history.concerns.${report.mileage.verdict === 'rollback' ? 'rollback' : 'discrepancy'}`,
  );
}

export function verdictSentence(report: VinReport, words: Wording): string {
  const { t, list } = words;
  const gaps = DECIDING_SECTIONS.filter(section => doubtOf(report.checks[section]));
  const gapList = list(gaps.map(section => t(`history.gaps.${section}`)));
  switch (report.verdict) {
    case 'clean':
      return t('history.sentences.clean');
    case 'blocked': {
      const risks = activeRiskTypes(report).map(type => t(`history.legal.having.${type}`));
      return t('history.sentences.blocked', { list: list(risks) });
    }
    case 'attention': {
      const concerns = report.concerns.map(concern => concernPhrase(concern, report, words));
      const sentence = t('history.sentences.attention', { list: list(concerns) });
      // Naming one problem must not suggest that the rest was checked.
      if (gaps.length === 0) return sentence;
      return `${sentence} ${t('history.sentences.alsoIncomplete', { list: gapList })}`;
    }
    case 'incomplete':
      if (!report.vin) return t('history.noVin');
      return DECIDING_SECTIONS.every(section => report.checks[section].state === 'not_checked')
        ? t('history.sentences.unchecked')
        : t('history.sentences.incomplete', { list: gapList });
  }
}
