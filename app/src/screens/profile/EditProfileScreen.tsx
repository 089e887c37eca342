import { profileForm } from '@car-marketplace/contract/auth/records';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { DeleteAccountButton } from '../../components/profile/DeleteAccountButton';
import { LeaveQuestion } from '../../components/shell/LeaveQuestion';
import { WriteError } from '../../components/shell/WriteError';
import { Button, Card, FormSelect, FormText, Screen, Stack } from '../../components/ui';
import { useUser } from '../../context/session';
import { toast } from '../../context/toasts';
import { useCityOptions, useEditProfile } from '../../hooks/account';
import { fieldsOf } from '../../hooks/write';
import { useT } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';

export function EditProfileScreen({ navigation }: ScreenProps<'EditProfile'>) {
  const t = useT();
  const user = useUser();
  const cityOptions = useCityOptions(user?.city);
  const form = useForm({
    resolver: zodResolver(profileForm),
    defaultValues: { name: user?.name ?? '', city: user?.city ?? '' },
  });
  const save = useEditProfile({
    inline: true,
    fields: fieldsOf(form),
    onSuccess: () => finish(t('common.saved')),
  });
  const submit = form.handleSubmit(values => save.run(values));

  function finish(message: string) {
    toast(message);
    navigation.popTo('Tabs', { screen: 'Profile' });
  }

  return (
    <Screen
      footer={<Button large label={t('common.save')} busy={save.isPending} onPress={submit} />}
    >
      <Card>
        <Stack gap="lg">
          <FormText
            control={form.control}
            name="name"
            label={t('profile.name')}
            autoComplete="name"
            autoCapitalize="words"
          />
          <FormSelect
            control={form.control}
            name="city"
            label={t('profile.city')}
            hint={t('profile.cityHint')}
            options={cityOptions}
          />
          <WriteError write={save} onRetry={submit} />
        </Stack>
      </Card>
      <DeleteAccountButton onDeleted={() => finish(t('profile.erased'))} />
      <LeaveQuestion unsaved={form.formState.isDirty} />
    </Screen>
  );
}
