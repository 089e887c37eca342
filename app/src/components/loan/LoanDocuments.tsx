import type { LoanApplication, LoanContract } from '@car-marketplace/contract/loans/records';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ActivityIndicator } from 'react-native';

import { useContractTerms, useOpenContract, useOpenEvidence } from '../../hooks/loans';
import { useLanguage, useT } from '../../i18n';
import { useColors } from '../../theme';
import { ListRow, Loaded, RowGroup, Sheet, Stack, Text } from '../ui';

interface LoanDocumentsProps {
  loan: LoanApplication;
  contract: LoanContract;
}

function IndividualTerms({ loan, contract }: LoanDocumentsProps) {
  const t = useT();
  const language = useLanguage();
  return (
    <Loaded query={useContractTerms(loan.id, contract.sha256)}>
      {terms => (
        <Stack gap="lg">
          {terms.map(({ number, title, text }) => (
            <Stack key={number} gap="xs">
              <Text role="heading" variant="strong">{`${number}. ${title[language]}`}</Text>
              <Text color="secondary">{text[language]}</Text>
            </Stack>
          ))}
          <Text variant="caption" color="secondary">
            {t('loan.binding')}
          </Text>
        </Stack>
      )}
    </Loaded>
  );
}

export function LoanDocuments({ loan, contract }: LoanDocumentsProps) {
  const t = useT();
  const navigation = useNavigation();
  const openContract = useOpenContract(loan.id);
  const openEvidence = useOpenEvidence(loan.id);
  const [readingTerms, setReadingTerms] = useState(false);
  const spinner = <ActivityIndicator aria-hidden color={useColors().accent} />;
  const offerId = loan.selectedOfferId;
  return (
    <>
      <RowGroup>
        <ListRow
          icon="format-list-numbered"
          title={t('loan.documents.terms')}
          onPress={() => setReadingTerms(true)}
        />
        {offerId && (
          <ListRow
            icon="calendar-month-outline"
            title={t('loan.schedule.title')}
            onPress={() => navigation.navigate('LoanSchedule', { loanId: loan.id, offerId })}
          />
        )}
        <ListRow
          icon="file-document-outline"
          title={t('loan.documents.contract')}
          subtitle={t('loan.documents.number', { number: contract.number })}
          trailing={openContract.isPending && spinner}
          onPress={() => openContract.run(contract.number)}
        />
        {loan.status === 'signed' && (
          <ListRow
            icon="certificate-outline"
            title={t('loan.documents.evidence')}
            subtitle={t('loan.documents.evidenceHint')}
            trailing={openEvidence.isPending && spinner}
            onPress={() => openEvidence.run(contract.number)}
          />
        )}
      </RowGroup>
      <Sheet
        tall
        visible={readingTerms}
        title={t('loan.documents.terms')}
        onClose={() => setReadingTerms(false)}
      >
        <IndividualTerms loan={loan} contract={contract} />
      </Sheet>
    </>
  );
}
