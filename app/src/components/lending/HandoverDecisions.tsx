import { cancellationForm } from '@car-marketplace/contract/loans/forms';
import type { HandoverCase } from '@car-marketplace/contract/loans/records';
import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';

import { toast } from '../../context/toasts';
import { useCancelHandover, useCompleteHandover } from '../../hooks/lending';
import { fieldsOf } from '../../hooks/write';
import { useT } from '../../i18n';
import { failedWith } from '../../services/failure';
import { WriteError } from '../shell/WriteError';
import { Button, ConfirmDialog, FormText, Sheet, Text } from '../ui';

interface DecisionProps {
  handover: HandoverCase;
  onClose: () => void;
}

export function CompleteHandover({ handover: { id, buyerName, car }, onClose }: DecisionProps) {
  const t = useT();
  const navigation = useNavigation();
  const complete = useCompleteHandover(id, {
    inline: true,
    onSuccess() {
      toast(t('lending.handovers.completed'));
      onClose();
    },
  });
  const uncheckedVin = failedWith(complete.error, 'legal_checks_needed') ? car.vin : null;

  function openChecks(vin: string) {
    onClose();
    navigation.navigate('HistoryFile', { vin });
  }

  return (
    <ConfirmDialog
      visible
      title={t('lending.handovers.completeQuestion')}
      message={t('lending.handovers.completeText', { buyer: buyerName })}
      confirmLabel={t(uncheckedVin ? 'lending.handovers.openChecks' : 'lending.handovers.complete')}
      busy={complete.isPending}
      error={complete.error}
      onConfirm={() => (uncheckedVin ? openChecks(uncheckedVin) : complete.run())}
      onCancel={onClose}
    />
  );
}

export function CancelHandover({ handover, onClose }: DecisionProps) {
  const t = useT();
  const form = useForm({ resolver: zodResolver(cancellationForm), defaultValues: { note: '' } });
  const cancel = useCancelHandover(handover.id, {
    inline: true,
    fields: fieldsOf(form),
    onSuccess() {
      toast(t('lending.handovers.cancelled'));
      onClose();
    },
  });
  const send = form.handleSubmit(({ note }) => cancel.run(note));
  const footer = (
    <Button
      large
      variant="danger"
      label={t('lending.handovers.cancel')}
      busy={cancel.isPending}
      onPress={send}
    />
  );
  return (
    <Sheet visible title={handover.buyerName} footer={footer} onClose={onClose}>
      <Text color="secondary">{t('lending.handovers.cancelText')}</Text>
      <FormText
        multiline
        control={form.control}
        name="note"
        label={t('lending.handovers.note')}
        hint={t('lending.handovers.noteHint')}
      />
      <WriteError write={cancel} onRetry={send} />
    </Sheet>
  );
}
