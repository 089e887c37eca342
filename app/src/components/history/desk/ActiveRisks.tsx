import type { LegalRisk } from '@car-marketplace/contract/history/records';

import { useAddCheck } from '../../../hooks/history';
import { factLine } from '../../../utils/cars';
import { Card, ConfirmButton, Section, Text } from '../../ui';
import { useWording } from '../wording';
import { staffCheck } from './draft';

function ActiveRisk({ vin, risk }: { vin: string; risk: LegalRisk }) {
  const { t, day, sourceNames } = useWording();
  const lift = useAddCheck(vin);
  const { type, date, number } = risk;
  return (
    <Card>
      <Text variant="strong">{t(`history.legal.types.${type}`)}</Text>
      <Text variant="small" color="secondary">
        {factLine(day(date), number && t('history.number', { number }), sourceNames(risk.sources))}
      </Text>
      <ConfirmButton
        variant="secondary"
        label={t('historyDesk.lift')}
        busy={lift.isPending}
        question={{
          title: t('historyDesk.liftQuestion'),
          message: t('historyDesk.liftHint'),
          confirmLabel: t('historyDesk.lift'),
        }}
        // The same number and date make it the same event, and the later check stands.
        onPress={() => lift.run(staffCheck({ [type]: [{ active: false, date, number }] }))}
      />
    </Card>
  );
}

export function ActiveRisks({ vin, risks }: { vin: string; risks: LegalRisk[] }) {
  const { t } = useWording();
  const active = risks.filter(risk => risk.active);
  if (active.length === 0) return null;
  return (
    <Section title={t('historyDesk.activeRisks')}>
      {active.map(risk => (
        <ActiveRisk key={risk.id} vin={vin} risk={risk} />
      ))}
    </Section>
  );
}
