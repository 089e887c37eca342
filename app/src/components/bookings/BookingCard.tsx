import type { Booking } from '@car-marketplace/contract/bookings/records';
import { isOpen, isTooLateToCancel } from '@car-marketplace/contract/bookings/rules';

import { toast } from '../../context/toasts';
import { useCancelBooking } from '../../hooks/bookings';
import { useNow } from '../../hooks/time';
import { useT } from '../../i18n';
import { WriteError } from '../shell/WriteError';
import { Card, ConfirmButton } from '../ui';
import { BookingSummary } from './BookingSummary';

export function BookingCard({ booking }: { booking: Booking }) {
  const now = new Date(useNow(30_000));
  const isActive = isOpen(booking.status) && new Date(booking.slotEnd) > now;
  // There is nothing to ask about where the server is going to refuse and say why.
  const ask = !isTooLateToCancel(new Date(booking.slotStart), now);
  return (
    <Card>
      <BookingSummary booking={booking} />
      {isActive && <CancelButton id={booking.id} ask={ask} />}
    </Card>
  );
}

function CancelButton({ id, ask }: { id: string; ask: boolean }) {
  const t = useT();
  const cancel = useCancelBooking(id, {
    inline: true,
    onSuccess: () => toast(t('bookings.cancelled')),
  });
  const question = {
    title: t('bookings.cancelQuestion'),
    message: t('bookings.cancelHint'),
    confirmLabel: t('bookings.cancelConfirm'),
    cancelLabel: t('bookings.keep'),
    destructive: true,
  };
  return (
    <>
      <WriteError write={cancel} />
      <ConfirmButton
        label={t('bookings.cancel')}
        variant="neutral"
        busy={cancel.isPending}
        question={ask ? question : undefined}
        onPress={cancel.run}
      />
    </>
  );
}
