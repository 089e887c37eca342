import type { LoanApplication, LoanOffer } from '@car-marketplace/contract/loans/records';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { useT } from '../../i18n';
import { space } from '../../theme';
import { Button, Card, IconDisc, Screen, Section, Stack, Text } from '../ui';
import { FinancedCarRow } from './FinancedCarRow';
import { LoanDocuments } from './LoanDocuments';
import { LoanFigures } from './LoanFigures';
import { NextSteps } from './NextSteps';

export function Receipt({ loan, offer }: { loan: LoanApplication; offer: LoanOffer }) {
  const t = useT();
  const navigation = useNavigation();
  return (
    <Screen footer={<Button large label={t('common.done')} onPress={() => navigation.goBack()} />}>
      <Stack gap="sm" aria-live="polite" style={styles.hero}>
        <IconDisc name="check-bold" tone="success" size={72} />
        <Text role="heading" variant="display" centered>
          {t('loan.receipt.title')}
        </Text>
        <Text color="secondary" centered>
          {t('loan.receipt.text')}
        </Text>
      </Stack>
      <Card>
        <FinancedCarRow car={loan.car} />
      </Card>
      <NextSteps loan={loan} offer={offer} />
      <Section title={t('loan.details.yourLoan')}>
        <LoanFigures loan={loan} offer={offer} />
        {loan.contract && <LoanDocuments loan={loan} contract={loan.contract} />}
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({ hero: { alignItems: 'center', paddingVertical: space.sm } });
