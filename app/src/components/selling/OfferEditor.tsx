import {
  OFFER_VALID_HOURS,
  SALE_KINDS,
  saleOfferForm,
} from '@car-marketplace/contract/selling/records';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { toast } from '../../context/toasts';
import { useMakeOffer } from '../../hooks/selling';
import { fieldsOf } from '../../hooks/write';
import { useT } from '../../i18n';
import { WriteError } from '../shell/WriteError';
import { Button, Card, FormAmount, FormChoice, Section } from '../ui';

export function OfferEditor({ requestId }: { requestId: string }) {
  const t = useT();
  const form = useForm({ resolver: zodResolver(saleOfferForm) });
  const offer = useMakeOffer(requestId, {
    inline: true,
    fields: fieldsOf(form),
    onSuccess() {
      toast(t('selling.desk.sent'));
      form.reset();
    },
  });
  const submit = form.handleSubmit(values => offer.run(values));

  return (
    <Section title={t('selling.desk.newOffer')}>
      <Card>
        <FormChoice
          control={form.control}
          name="kind"
          label={t('selling.desk.kind')}
          options={SALE_KINDS.map(value => ({ value, label: t(`selling.kinds.${value}`) }))}
        />
        <FormAmount
          control={form.control}
          name="amountRub"
          label={t('selling.desk.amount')}
          hint={t('selling.desk.amountHint', { hours: OFFER_VALID_HOURS })}
          suffix="₽"
        />
        <WriteError write={offer} onRetry={submit} />
        <Button label={t('selling.desk.send')} busy={offer.isPending} onPress={submit} />
      </Card>
    </Section>
  );
}
