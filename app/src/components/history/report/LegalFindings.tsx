import type { LegalRisk, VinReport } from '@car-marketplace/contract/history/records';
import { LEGAL_RISK_TYPES, type LegalRiskType } from '@car-marketplace/contract/history/verdicts';
import { Fragment } from 'react';

import { radius, space, themed } from '../../../theme';
import { factLine } from '../../../utils/cars';
import { Divider, Stack, Text } from '../../ui';
import { RISK_ICONS } from '../looks';
import { doubtOf, emptySummary, type Summary } from '../summaries';
import { useWording } from '../wording';
import { CheckResult } from './CheckResult';
import { NewestFirst } from './NewestFirst';

function RiskEntry({ risk }: { risk: LegalRisk }) {
  const { t, period, sources } = useWording();
  const styles = useStyles();
  const { type, active, date, liftedOn, number } = risk;
  return (
    <Stack accessible gap="xs" style={[styles.risk, active && styles.active]}>
      <Text variant="label" color={active ? 'error' : 'text'}>
        {factLine(
          t(active ? 'history.legal.active' : 'history.legal.lifted'),
          period({ from: date, to: liftedOn }),
        )}
      </Text>
      <Text variant="small">
        {t(active ? `history.legal.meanings.${type}` : 'history.legal.liftedMeaning')}
      </Text>
      <Text variant="caption" color="onMuted" style={styles.source}>
        {factLine(sources(risk.sources), number && t('history.number', { number }))}
      </Text>
    </Stack>
  );
}

function RisksOfType({ type, report }: { type: LegalRiskType; report: VinReport }) {
  const words = useWording();
  const check = report.checks[type];
  const risks = report.legalRisks.filter(risk => risk.type === type);
  const active = risks.filter(risk => risk.active);

  function summary(): Summary {
    if (active.length > 0)
      return { check, standing: 'danger', text: words.t('history.legal.active') };
    if (risks.length === 0 || doubtOf(check)) return emptySummary(check, words, 'good');
    const text = words.t('history.legal.liftedSummary', { count: risks.length });
    return { check, standing: 'good', text };
  }

  return (
    <>
      <CheckResult
        icon={RISK_ICONS[type]}
        title={words.t(`history.legal.types.${type}`)}
        summary={summary()}
      />
      <NewestFirst items={risks} atFirst={2} pinned={active}>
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
  source: { fontWeight: '400' },
  active: { backgroundColor: colors.errorTint },
}));
