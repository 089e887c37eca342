import type {
  OwnerPeriod,
  UsagePeriod,
  VinReport,
} from '@car-marketplace/contract/history/records';

import { factLine } from '../../../utils/cars';
import { Row, Text } from '../../ui';
import { useWording } from '../wording';
import { Finding, Footnote } from './Finding';
import { NewestFirst } from './NewestFirst';
import { PeriodBar } from './PeriodBar';

interface PeriodEntryProps {
  period: OwnerPeriod | UsagePeriod;
  title: string;
  text: string;
  today: string;
}

function PeriodEntry({ period, title, text, today }: PeriodEntryProps) {
  const words = useWording();
  return (
    <Finding>
      <Row spread wrap>
        <Text variant="strong">{title}</Text>
        <Text variant="label">{words.length(period, today)}</Text>
      </Row>
      <Text variant="small">{text}</Text>
      <Footnote>{factLine(words.period(period), words.sourceNames(period.sources))}</Footnote>
    </Finding>
  );
}

export function OwnerFindings({ report }: { report: VinReport }) {
  const { t } = useWording();
  return (
    <>
      <PeriodBar report={report} />
      <NewestFirst items={report.owners} atFirst={4}>
        {owner => (
          <PeriodEntry
            key={owner.id}
            period={owner}
            title={t('history.owners.ordinal', { number: report.owners.indexOf(owner) + 1 })}
            text={t(`history.owners.kinds.${owner.kind}`)}
            today={report.asOf}
          />
        )}
      </NewestFirst>
    </>
  );
}

export function UsageFindings({ report }: { report: VinReport }) {
  const { t } = useWording();
  return (
    <NewestFirst items={report.usage} atFirst={4}>
      {period => (
        <PeriodEntry
          key={period.id}
          period={period}
          title={t(`history.usage.kinds.${period.kind}`)}
          text={t(`history.usage.meanings.${period.kind}`)}
          today={report.asOf}
        />
      )}
    </NewestFirst>
  );
}
