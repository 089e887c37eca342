import type { LoanApplication } from '@car-marketplace/contract/loans/records';
import { useState } from 'react';

import { toast } from '../../context/toasts';
import { useResendCode, useSign } from '../../hooks/loans';
import { useCountdown } from '../../hooks/time';
import { useFormat, useT } from '../../i18n';
import { failedWith, isUnanswered } from '../../services/failure';
import { WriteError } from '../shell/WriteError';
import { Button, CodeField, Stack, Text } from '../ui';

interface SigningCodeProps {
  loanId: string;
  code: NonNullable<LoanApplication['code']>;
  contractSha256: string;
  acceptDebtWarning: boolean;
  onHistoryChanged: () => void;
}

/** The sixth digit signs. The field never takes the focus itself: a keyboard would hide the terms. */
export function SigningCode({ loanId, code, onHistoryChanged, ...signature }: SigningCodeProps) {
  const t = useT();
  const format = useFormat();
  const [digits, setDigits] = useState('');
  const lapsesIn = useCountdown(code.expiresAt);
  const resendIn = useCountdown(code.resendAt);

  const sign = useSign(loanId, {
    inline: true,
    onError(error) {
      if (!isUnanswered(error)) setDigits('');
      if (failedWith(error, 'history_changed')) onHistoryChanged();
    },
  });
  const resend = useResendCode(loanId, {
    onSuccess() {
      setDigits('');
      sign.reset();
      toast(t('auth.resent'));
    },
  });

  function problem() {
    if (lapsesIn === 0) return t('loan.signing.lapsed');
    if (!failedWith(sign.error, 'wrong_code') || digits !== '') return undefined;
    return t('loan.signing.wrong', { count: Number(sign.error.details.attemptsLeft) });
  }

  const validity = t('loan.signing.validity', {
    time: format.countdown(lapsesIn),
    count: code.attemptsLeft,
  });
  return (
    <Stack gap="xs">
      {!failedWith(sign.error, 'wrong_code', 'code_expired') && <WriteError write={sign} />}
      <CodeField
        label={t('loan.signing.code')}
        autoFocus={false}
        value={digits}
        hint={sign.isPending ? t('loan.signing.checking') : validity}
        error={problem()}
        onChange={setDigits}
        onComplete={typed => sign.run({ ...signature, code: typed })}
      />
      {resendIn === 0 && code.resendsLeft > 0 ? (
        <Button
          variant={lapsesIn === 0 ? 'primary' : 'plain'}
          label={t('auth.resend')}
          busy={resend.isPending}
          onPress={() => resend.run()}
        />
      ) : (
        <Text variant="small" color="secondary">
          {code.resendsLeft > 0
            ? t('auth.resendIn', { time: format.countdown(resendIn) })
            : t('loan.errors.too_many_resends')}
        </Text>
      )}
    </Stack>
  );
}
