import type { LegalRisk, VinReport } from '@car-marketplace/contract/history/records';
import { LEGAL_RISK_TYPES, type LegalRiskType } from '@car-marketplace/contract/history/verdicts';
import { Fragment } from 'react';

import { radius, space, themed } from '../../../theme';
import { factLine } from '../../../utils/cars';
import { Divider, Stack, Text } from '../../ui';
import { RISK_ICONS } from '../looks';
import { doubtOf, emptySummary, type Summary } from '../summaries';
import { useWording, type Wording } from '../wording';
import { CheckResult } from './CheckResult';
import { NewestFirst } from './NewestFirst';

export function riskFacts({ active, date, liftedOn, number }: LegalRisk, { t, format }: Wording) {
  const state = liftedOn
    ? t('history.legal.liftedOn', { date: format.date(liftedOn) })
    : t(active ? 'history.legal.active' : 'history.legal.lifted');
  return {
    state,
    origin: factLine(
      date ? t('history.legal.since', { date: format.date(date) }) : t('history.undated'),
      number && t('history.number', { number }),
    ),
  };
}

function RiskEntry({ risk }: { risk: LegalRisk }) {
  const words = useWording();
  const styles = useStyles();
  const { state, origin } = riskFacts(risk, words);
  return (
    <Stack accessible gap="xs" style={[styles.risk, risk.active && styles.active]}>
      <Text variant="label" color={risk.active ? 'error' : 'text'}>
        {factLine(state, origin)}
      </Text>
      <Text variant="small">
        {words.t(
          risk.active ? `history.legal.meanings.${risk.type}` : 'history.legal.liftedMeaning',
        )}
      </Text>
      <Text variant="caption" color="onMuted">
        {words.sources(risk.sources)}
      </Text>
    </Stack>
  );
}

function RisksOfType({ type, report }: { type: LegalRiskType; report: VinReport }) {
  const words = useWording();
  const check = report.checks[type];
  const risks = report.legalRisks.filter(risk => risk.type === type);
  const active = risks.filter(risk => risk.active);
  const lifted = risks.filter(risk => !risk.active);

  function summary(): Summary {
    if (active.length > 0)
      return { check, standing: 'danger', text: words.t('history.legal.active') };
    if (lifted.length === 0 || doubtOf(check)) return emptySummary(check, words, 'good');
    const text = words.t('history.legal.liftedSummary', { count: lifted.length });
    return { check, standing: 'good', text };
  }

  return (
    <>
      <CheckResult
        icon={RISK_ICONS[type]}
        title={words.t(`history.legal.types.${type}`)}
        summary={summary()}
      />
      {/* The active ones come first, and are never folded away. */}
      <NewestFirst items={[...lifted, ...active]} atFirst={active.length + 2}>
        {risk => <RiskEntry key={risk.id} risk={risk} />}
      </NewestFirst>
    </>
  );
}

/** Each of the three registers has its own state and date. */
export function LegalFindings({ report }: { report: VinReport }) {
  return LEGAL_RISK_TYPES.map((type, position) => (
    <Fragment key={type}>
      {position > 0 && <Divider />}
      <RisksOfType type={type} report={report} />
    </Fragment>
  ));
}

const useStyles = themed(colors => ({
  risk: {
    marginBottom: space.md,
    padding: space.md,
    borderRadius: radius.field,
    backgroundColor: colors.muted,
  },
  active: { backgroundColor: colors.errorTint },
}));
