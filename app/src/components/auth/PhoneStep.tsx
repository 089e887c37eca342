import { phoneForm } from '@car-marketplace/contract/auth/records';
import { displayPhone } from '@car-marketplace/contract/phone';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { codeJustSent, type SentCode, useRequestCode } from '../../hooks/account';
import { fieldsOf } from '../../hooks/write';
import { useT } from '../../i18n';
import { WriteError } from '../shell/WriteError';
import { Button, FormText, Stack } from '../ui';

export interface Challenge extends SentCode {
  phone: string;
}

interface PhoneStepProps {
  /** The code that the user came back from, to look at the number again. */
  earlier: Challenge | undefined;
  onSent: (challenge: Challenge) => void;
}

export function PhoneStep({ earlier, onSent }: PhoneStepProps) {
  const t = useT();
  const form = useForm({
    resolver: zodResolver(phoneForm),
    defaultValues: { phone: earlier ? displayPhone(earlier.phone) : '' },
  });
  const request = useRequestCode({
    inline: true,
    fields: fieldsOf(form),
    onSuccess: (sent, { phone }) => onSent({ ...sent, phone }),
    onError(error, { phone }) {
      const sent = codeJustSent(error);
      if (sent) onSent({ ...sent, phone });
    },
  });
  const submit = form.handleSubmit(({ phone }) =>
    phone === earlier?.phone ? onSent(earlier) : request.run({ phone }),
  );

  return (
    <Stack gap="lg">
      <FormText
        control={form.control}
        name="phone"
        label={t('auth.phone')}
        placeholder="+7"
        inputMode="tel"
        autoComplete="tel"
        onSubmitEditing={() => void submit()}
      />
      <WriteError write={request} onRetry={submit} />
      <Button large label={t('auth.getCode')} busy={request.isPending} onPress={submit} />
    </Stack>
  );
}
