import type { StaffBooking } from '@car-marketplace/contract/bookings/records';
import { isOpen } from '@car-marketplace/contract/bookings/rules';
import { useState } from 'react';

import { toast } from '../../context/toasts';
import { useAnswerBooking, useFinishBooking } from '../../hooks/bookings';
import { useT } from '../../i18n';
import { ClientRow } from '../staff/ClientRow';
import { Button, Buttons, Card, ConfirmButton } from '../ui';
import { BookingSummary } from './BookingSummary';
import { ServiceReadingsForm } from './ServiceReadingsForm';

export function DeskBookingCard({ booking }: { booking: StaffBooking }) {
  return (
    <Card>
      <BookingSummary booking={booking} />
      <ClientRow client={booking.client} />
      {isOpen(booking.status) && <Actions booking={booking} />}
    </Card>
  );
}

function Actions({ booking }: { booking: StaffBooking }) {
  const t = useT();
  const { id, kind, status } = booking;
  const [readingOff, setReadingOff] = useState(false);
  const confirm = useAnswerBooking(id, 'confirm', {
    onSuccess: () => toast(t('bookings.desk.confirmed')),
  });
  const cancel = useAnswerBooking(id, 'cancel', {
    onSuccess: () => toast(t('bookings.cancelled')),
  });
  const finish = useFinishBooking(id);

  if (readingOff)
    return <ServiceReadingsForm booking={booking} onBack={() => setReadingOff(false)} />;
  return (
    <Buttons>
      {status === 'requested' && (
        <Button label={t('bookings.desk.confirm')} busy={confirm.isPending} onPress={confirm.run} />
      )}
      {kind === 'service' ? (
        <Button
          label={t('bookings.desk.finish')}
          variant="secondary"
          onPress={() => setReadingOff(true)}
        />
      ) : (
        <ConfirmButton
          label={t('bookings.desk.finish')}
          variant="secondary"
          busy={finish.isPending}
          question={{
            title: t('bookings.desk.finishQuestion'),
            confirmLabel: t('bookings.desk.finishConfirm'),
          }}
          onPress={() => finish.run({})}
        />
      )}
      <ConfirmButton
        label={t('bookings.desk.cancel')}
        variant="neutral"
        busy={cancel.isPending}
        question={{
          title: t('bookings.cancelQuestion'),
          message: t('bookings.desk.cancelHint'),
          confirmLabel: t('bookings.cancelConfirm'),
          cancelLabel: t('bookings.keep'),
          destructive: true,
        }}
        onPress={cancel.run}
      />
    </Buttons>
  );
}
