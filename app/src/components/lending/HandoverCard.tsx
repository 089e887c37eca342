import type { HandoverCase } from '@car-marketplace/contract/loans/records';
import { StyleSheet } from 'react-native';

import { useDealership } from '../../hooks/dealerships';
import { useOpenSignedContract, useOpenSignedEvidence } from '../../hooks/lending';
import { useFormat, useT } from '../../i18n';
import { space } from '../../theme';
import { FinancedCarRow } from '../loan/FinancedCarRow';
import { ClientRow } from '../staff/ClientRow';
import { Button, Buttons, Card, Divider, LabelValue, Stack, Text } from '../ui';

interface HandoverCardProps {
  handover: HandoverCase;
  onComplete: () => void;
  onCancel: () => void;
}

export function HandoverCard({ handover, onComplete, onCancel }: HandoverCardProps) {
  const t = useT();
  const format = useFormat();
  const openContract = useOpenSignedContract();
  const openEvidence = useOpenSignedEvidence();
  const { car, offer, buyerName, buyerPhone, signedAt, downPaymentRub } = handover;
  const dealership = useDealership(handover.dealershipId).data;
  const facts = [
    { label: t('lending.handovers.signed'), value: format.dateTime(signedAt) },
    { label: t('lending.handovers.dealership'), value: dealership?.name },
    { label: t('lending.handovers.contract'), value: handover.contractNumber },
    { label: t('catalog.field.vin'), value: car.vin },
    { label: t('lending.handovers.bank'), value: offer.bank },
    { label: t('loan.figures.amount'), value: format.rub(offer.amountRub) },
    { label: t('loan.terms.downPayment'), value: format.rub(downPaymentRub) },
    {
      label: t('loan.figures.insurance'),
      value: offer.requiredCostRub > 0 && format.rub(offer.requiredCostRub),
    },
  ];

  return (
    <Card testID={`handover-${handover.id}`} style={styles.card}>
      <Text role="heading" variant="subheading">
        {buyerName}
      </Text>
      <FinancedCarRow car={car} />
      <Stack gap="sm">
        {facts.map(
          ({ label, value }) => !!value && <LabelValue key={label} label={label} value={value} />,
        )}
      </Stack>
      <ClientRow client={{ phone: buyerPhone, name: null }} />
      <Buttons>
        <Button
          variant="neutral"
          icon="file-document-outline"
          label={t('lending.handovers.contract')}
          busy={openContract.isPending}
          onPress={() => openContract.run(handover)}
        />
        <Button
          variant="neutral"
          icon="certificate-outline"
          label={t('lending.handovers.evidence')}
          busy={openEvidence.isPending}
          onPress={() => openEvidence.run(handover)}
        />
      </Buttons>
      <Divider />
      <Buttons>
        <Button variant="danger" label={t('lending.handovers.cancel')} onPress={onCancel} />
        <Button label={t('lending.handovers.complete')} onPress={onComplete} />
      </Buttons>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: space.lg },
});
