import type { HistoryCheck } from '@car-marketplace/contract/history/checks';
import { useForm } from 'react-hook-form';

import {
  type Draft,
  DRAFT_KINDS,
  EMPTY_DRAFT,
  resolveDraft,
} from '../../components/history/desk/draft';
import { DraftFields } from '../../components/history/desk/DraftFields';
import { LeaveQuestion } from '../../components/shell/LeaveQuestion';
import { WriteError } from '../../components/shell/WriteError';
import { Button, Card, FormSelect, Screen, Stack, Text } from '../../components/ui';
import { toast } from '../../context/toasts';
import { useAddCheck } from '../../hooks/history';
import { useT } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';

export function HistoryEntryScreen({ navigation, route }: ScreenProps<'HistoryEntry'>) {
  const { vin } = route.params;
  const t = useT();
  const form = useForm<Draft, unknown, HistoryCheck>({
    resolver: resolveDraft,
    defaultValues: EMPTY_DRAFT,
  });
  const save = useAddCheck(vin, {
    inline: true,
    onSuccess() {
      toast(t('common.saved'));
      navigation.popTo('HistoryFile', { vin });
    },
  });
  const submit = form.handleSubmit(check => save.run(check));

  return (
    <Screen
      footer={<Button large label={t('common.save')} busy={save.isPending} onPress={submit} />}
    >
      <Text variant="label" color="secondary">
        {t('history.vin', { vin })}
      </Text>
      <Card>
        <Stack gap="lg">
          <FormSelect
            control={form.control}
            name="record"
            label={t('historyDesk.form.kind')}
            options={DRAFT_KINDS.map(value => ({
              value,
              label: t(`historyDesk.form.kinds.${value}`),
            }))}
          />
          <DraftFields control={form.control} />
          <WriteError write={save} onRetry={submit} />
        </Stack>
      </Card>
      <LeaveQuestion unsaved={form.formState.isDirty} />
    </Screen>
  );
}
