import { type Programme, programmeForm } from '@car-marketplace/contract/lenders/records';
import { zodResolver } from '@hookform/resolvers/zod';
import { nanoid } from 'nanoid/non-secure';
import { useState } from 'react';
import { type Resolver, useForm } from 'react-hook-form';
import type { z } from 'zod';

import { ProgrammeFields } from '../../components/lending/ProgrammeFields';
import { LoadedScreen } from '../../components/loan/LoadedScreen';
import { LeaveQuestion } from '../../components/shell/LeaveQuestion';
import { WriteError } from '../../components/shell/WriteError';
import { Button, Notice, Screen } from '../../components/ui';
import { toast } from '../../context/toasts';
import { useAllProgrammes, useSaveProgramme } from '../../hooks/lending';
import { fieldsOf } from '../../hooks/write';
import { useT } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';

const validate = zodResolver(programmeForm);

/** Emptied details are no details. */
const resolver: Resolver<z.input<typeof programmeForm>, unknown, z.output<typeof programmeForm>> = (
  values,
  ...rest
) => validate({ ...values, bankDetails: values.bankDetails?.trim() || null }, ...rest);

function Editor({ programme, onSaved }: { programme?: Programme; onSaved: () => void }) {
  const t = useT();
  const [slug] = useState(() => programme?.slug ?? `programme-${nanoid(10)}`);
  const form = useForm({ resolver, defaultValues: programme ?? { bank: '', active: true } });
  const save = useSaveProgramme(slug, { inline: true, fields: fieldsOf(form), onSuccess: onSaved });
  const send = form.handleSubmit(save.run);
  const footer = (
    <>
      <WriteError write={save} onRetry={send} />
      <Button large label={t('common.save')} busy={save.isPending} onPress={send} />
    </>
  );
  return (
    <Screen footer={footer}>
      {programme && <Notice text={t('lending.programmes.unchanged')} />}
      <ProgrammeFields control={form.control} />
      <LeaveQuestion unsaved={form.formState.isDirty} />
    </Screen>
  );
}

export function ProgrammeScreen({ route, navigation }: ScreenProps<'Programme'>) {
  const t = useT();
  function leave() {
    toast(t('common.saved'));
    navigation.popTo('Programmes');
  }
  return (
    <LoadedScreen query={useAllProgrammes()}>
      {programmes => (
        <Editor
          programme={programmes.find(({ slug }) => slug === route.params?.slug)}
          onSaved={leave}
        />
      )}
    </LoadedScreen>
  );
}
