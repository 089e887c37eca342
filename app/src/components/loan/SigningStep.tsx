import type {
  LoanApplication,
  LoanContract,
  LoanOffer,
} from '@car-marketplace/contract/loans/records';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import type { ScrollView } from 'react-native';

import { useUser } from '../../context/session';
import { useCar } from '../../hooks/catalog';
import { useHistoryChanges, useSelectOffer } from '../../hooks/loans';
import { useFormat, useT } from '../../i18n';
import { useLargeText } from '../../theme';
import { carTitle, factLine } from '../../utils/cars';
import { selectedOffer } from '../../utils/loans';
import { unbrokenPhone } from '../../utils/phones';
import { BrowseButton } from '../catalog/BrowseButton';
import { Button, Checkbox, Screen, Text } from '../ui';
import { LoanDocuments } from './LoanDocuments';
import { LoanFigures } from './LoanFigures';
import { SigningCode } from './SigningCode';
import { SigningNotices } from './SigningNotices';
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
  // With large text, a pinned code field and a keyboard would leave no room for the terms.
  const pinned = !useLargeText();
  const scroll = useRef<ScrollView>(null);
  const [warningAccepted, setWarningAccepted] = useState(false);
  const changes = useHistoryChanges(loan.id, contract.sha256).data ?? [];
  const renew = useSelectOffer(loan.id);
  const [refusedForHistory, setRefusedForHistory] = useState(false);
  const historyChanged = refusedForHistory || changes.length > 0;
  const carBlocked = Boolean(useCar(loan.carId).data?.loanBlock) && historyChanged;
  const needsRenewal = contract.outdated || historyChanged;
  const phone = unbrokenPhone(useUser()?.phone ?? '');
  const openOffers = () => navigation.navigate('LoanStep', { loanId: loan.id, step: 'offers' });

  // The reason stands at the top, and must be seen before the button under it is pressed.
  useEffect(() => {
    if (needsRenewal) scroll.current?.scrollTo({ y: 0 });
  }, [needsRenewal]);

  const action = needsRenewal ? (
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
          hint={warningAccepted ? undefined : t('loan.signing.acceptDebtHint')}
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
          onHistoryChanged={() => setRefusedForHistory(true)}
        />
      )}
    </>
  );

  const footer = carBlocked ? <BrowseButton /> : action;
  return (
    <Screen footer={pinned && footer} scrollRef={scroll}>
      <StepHeading
        step="signing"
        text={needsRenewal ? undefined : t('loan.signing.text', { phone })}
      />
      <SigningNotices
        offer={offer}
        contract={contract}
        historyChanges={historyChanged ? changes : null}
        carBlocked={carBlocked}
      />
      <Text variant="strong">
        {factLine(carTitle(loan.car), loan.car.year, format.rub(loan.car.priceRub))}
      </Text>
      <LoanFigures loan={loan} offer={offer} />
      <LoanDocuments loan={loan} contract={contract} />
      {!pinned && footer}
      {loan.acceptBy && !carBlocked && (
        <>
          <Text variant="small" color="secondary" centered>
            {t('loan.signing.noHurry', { date: format.date(loan.acceptBy) })}
          </Text>
          <Button variant="plain" label={t('loan.signing.otherOffer')} onPress={openOffers} />
        </>
      )}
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
