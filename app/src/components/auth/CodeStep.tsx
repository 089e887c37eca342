import { smsCode } from '@car-marketplace/contract/auth/records';
import { useState } from 'react';

import { toast } from '../../context/toasts';
import { useRequestCode, useSignIn } from '../../hooks/account';
import { useCountdown } from '../../hooks/time';
import { useErrorText, useFieldErrorText, useFormat, useT } from '../../i18n';
import { failedWith } from '../../services/failure';
import { WriteError } from '../shell/WriteError';
import { Button, CodeField, Stack, Text } from '../ui';
import type { Challenge } from './PhoneStep';

interface CodeStepProps {
  challenge: Challenge;
  onResent: (challenge: Challenge) => void;
}

const isAboutCode = (error: unknown): boolean => failedWith(error, 'wrong_code', 'code_expired');

export function CodeStep({ challenge: { phone, resendAt }, onResent }: CodeStepProps) {
  const t = useT();
  const format = useFormat();
  const errorText = useErrorText();
  const fieldErrorText = useFieldErrorText();
  const [code, setCode] = useState('');
  const [problem, setProblem] = useState<string>();
  const resendIn = useCountdown(resendAt);

  const signIn = useSignIn({
    inline: true,
    onError(error) {
      if (!isAboutCode(error)) return;
      setCode('');
      setProblem(errorText(error));
    },
  });
  const resend = useRequestCode({
    onSuccess(sent) {
      enter('');
      signIn.reset();
      onResent({ ...sent, phone });
      toast(t('auth.resent'));
    },
  });

  function enter(digits: string) {
    setCode(digits);
    setProblem(undefined);
  }

  function submit(digits: string) {
    const { error } = smsCode.safeParse(digits);
    if (error) setProblem(fieldErrorText(error.issues[0]?.message));
    else signIn.run({ phone, code: digits });
  }

  return (
    <Stack gap="lg">
      <CodeField
        label={t('auth.code')}
        value={code}
        error={problem}
        onChange={enter}
        onComplete={submit}
      />
      {!isAboutCode(signIn.error) && <WriteError write={signIn} onRetry={() => submit(code)} />}
      <Button large label={t('auth.title')} busy={signIn.isPending} onPress={() => submit(code)} />
      {resendIn > 0 ? (
        <Text variant="small" color="secondary" centered>
          {t('auth.resendIn', { time: format.countdown(resendIn) })}
        </Text>
      ) : (
        <Button
          variant="plain"
          label={t('auth.resend')}
          busy={resend.isPending}
          onPress={() => resend.run({ phone })}
        />
      )}
    </Stack>
  );
}
