import type {
  LoanApplication,
  LoanContract,
  LoanOffer,
} from '@car-marketplace/contract/loans/records';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import type { ScrollView } from 'react-native';

import { useHistoryChanges, useSelectOffer } from '../../hooks/loans';
import { useFormat, useT } from '../../i18n';
import { selectedOffer } from '../../utils/loans';
import { HistoryChangeList } from '../history/HistoryChangeList';
import { Button, Card, Checkbox, Notice, Screen, Text } from '../ui';
import { FinancedCarRow } from './FinancedCarRow';
import { LoanDocuments } from './LoanDocuments';
import { LoanFigures } from './LoanFigures';
import { PendingHandoverNotice } from './PendingHandoverNotice';
import { SigningCode } from './SigningCode';
import { StepHeading } from './StepHeading';

interface ContractProps {
  loan: LoanApplication;
  offer: LoanOffer;
  contract: LoanContract;
}

function ContractToSign({ loan, offer, contract }: ContractProps) {
  const t = useT();
  const format = useFormat();
  const navigation = useNavigation();
  const scroll = useRef<ScrollView>(null);
  const [warningAccepted, setWarningAccepted] = useState(false);
  const changes = useHistoryChanges(loan.id, contract.sha256).data ?? [];
  const renew = useSelectOffer(loan.id);
  const needsRenewal = contract.outdated || changes.length > 0;
  const openOffers = () => navigation.navigate('LoanStep', { loanId: loan.id, step: 'offers' });

  // The reason stands at the top, and must be seen before the button under it is pressed.
  useEffect(() => {
    if (needsRenewal) scroll.current?.scrollTo({ y: 0 });
  }, [needsRenewal]);

  const footer = needsRenewal ? (
    <Button
      large
      label={t('loan.signing.renew')}
      busy={renew.isPending}
      onPress={() => renew.run(offer.id)}
    />
  ) : (
    <>
      {contract.debtWarning && (
        <Checkbox
          label={t('loan.signing.acceptDebt')}
          value={warningAccepted}
          onChange={setWarningAccepted}
        />
      )}
      {loan.code && (warningAccepted || !contract.debtWarning) && (
        <SigningCode
          loanId={loan.id}
          code={loan.code}
          contractSha256={contract.sha256}
          acceptDebtWarning={warningAccepted}
        />
      )}
    </>
  );

  return (
    <Screen footer={footer} scrollRef={scroll}>
      <StepHeading step="signing" text={needsRenewal ? undefined : t('loan.signing.text')} />
      {changes.length > 0 && (
        <>
          <Notice
            tone="warning"
            title={t('loan.signing.historyChanged')}
            text={t('loan.signing.historyChangedText')}
          />
          <HistoryChangeList changes={changes} />
        </>
      )}
      {contract.outdated && <Notice tone="warning" text={t('loan.errors.contract_outdated')} />}
      <PendingHandoverNotice />
      {contract.debtWarning && (
        <Notice
          tone="warning"
          title={t('loan.offers.burden', { share: format.percent(offer.debtBurdenPct) })}
          text={t('loan.signing.debtWarning')}
        />
      )}
      {contract.legalChecks !== 'fresh' && (
        <Notice
          tone="warning"
          icon="shield-alert-outline"
          title={t(`loan.signing.legalChecks.${contract.legalChecks}`)}
          text={t('loan.signing.legalChecks.text')}
        />
      )}
      <LoanFigures loan={loan} offer={offer} />
      <LoanDocuments loan={loan} contract={contract} />
      <Card>
        <FinancedCarRow car={loan.car} />
      </Card>
      {loan.acceptBy && (
        <Text variant="small" color="secondary" centered>
          {t('loan.signing.noHurry', { date: format.date(loan.acceptBy) })}
        </Text>
      )}
      <Button variant="plain" label={t('loan.signing.otherOffer')} onPress={openOffers} />
    </Screen>
  );
}

export function SigningStep({ loan }: { loan: LoanApplication }) {
  const offer = selectedOffer(loan);
  const { contract } = loan;
  // A new contract starts afresh: no digits, and no warning accepted in advance.
  return (
    offer &&
    contract && (
      <ContractToSign key={contract.sha256} loan={loan} offer={offer} contract={contract} />
    )
  );
}
