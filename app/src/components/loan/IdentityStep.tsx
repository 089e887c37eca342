import type { IdentityFailure, IdentityMessage } from '@car-marketplace/contract/identity/records';
import type { LoanApplication } from '@car-marketplace/contract/loans/records';
import { useState } from 'react';

import { useCompleteIdentity, usePortalUrl, usePrefetchConsentTexts } from '../../hooks/loans';
import { useT } from '../../i18n';
import { WriteError } from '../shell/WriteError';
import { Button, Card, ListRow, Notice, RowGroup, Screen } from '../ui';
import { FinancedCarRow } from './FinancedCarRow';
import { PendingHandoverNotice } from './PendingHandoverNotice';
import { PortalSignIn } from './PortalSignIn';
import { StepHeading } from './StepHeading';

const PROMISES = [
  { name: 'details', icon: 'card-account-details-outline' },
  { name: 'private', icon: 'shield-lock-outline' },
  { name: 'noCommitment', icon: 'file-sign' },
] as const;

function FailureNotice({ failure }: { failure: IdentityFailure }) {
  const t = useT();
  if (failure === 'unavailable') {
    return <Notice tone="error" text={t('loan.errors.identity_unavailable')} />;
  }
  return (
    <Notice
      tone={failure === 'cancelled' ? 'neutral' : 'warning'}
      title={t(`loan.identity.failures.${failure}.title`)}
      text={t(`loan.identity.failures.${failure}.text`)}
    />
  );
}

export function IdentityStep({ loan }: { loan: LoanApplication }) {
  const t = useT();
  const [portalUrl, setPortalUrl] = useState<string>();
  const [failure, setFailure] = useState<IdentityFailure>();
  const begin = usePortalUrl(loan.id, { inline: true, onSuccess: setPortalUrl });
  const complete = useCompleteIdentity(loan.id);
  usePrefetchConsentTexts();

  function openPortal() {
    setFailure(undefined);
    complete.reset();
    begin.run();
  }

  function closePortal(message: IdentityMessage) {
    setPortalUrl(undefined);
    if (message.outcome === 'verified') complete.run(message.proof);
    else setFailure(message.outcome);
  }

  if (portalUrl) return <PortalSignIn url={portalUrl} onResult={closePortal} />;

  const footer = (
    <Button
      large
      label={t('loan.identity.action')}
      busy={begin.isPending || complete.isPending}
      onPress={openPortal}
    />
  );
  return (
    <Screen footer={footer}>
      <StepHeading
        step="identity"
        text={t(loan.identity ? 'loan.identity.again' : 'loan.identity.text')}
      />
      {failure && <FailureNotice failure={failure} />}
      <WriteError write={begin} />
      <WriteError write={complete} />
      <PendingHandoverNotice />
      <Card>
        <FinancedCarRow car={loan.car} />
      </Card>
      <RowGroup>
        {PROMISES.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`loan.identity.promises.${name}.title`)}
            subtitle={t(`loan.identity.promises.${name}.text`)}
          />
        ))}
      </RowGroup>
    </Screen>
  );
}
