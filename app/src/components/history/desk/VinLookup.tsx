import { vin } from '@car-marketplace/contract/vin';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { useT } from '../../../i18n';
import { Button, Card, FormText } from '../../ui';

const lookupForm = z.object({ vin });

export function VinLookup({ onOpen }: { onOpen: (vin: string) => void }) {
  const t = useT();
  const form = useForm({ resolver: zodResolver(lookupForm), defaultValues: { vin: '' } });
  const submit = form.handleSubmit(values => onOpen(values.vin));
  return (
    <Card>
      <FormText
        control={form.control}
        name="vin"
        label={t('historyDesk.vin')}
        hint={t('historyDesk.vinHint')}
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={() => void submit()}
      />
      <Button variant="secondary" label={t('historyDesk.open')} onPress={submit} />
    </Card>
  );
}
