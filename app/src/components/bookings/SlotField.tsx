import type { SlotQuery } from '@car-marketplace/contract/bookings/records';
import { bookableDays, dayAfter } from '@car-marketplace/contract/bookings/rules';
import type { Dealership } from '@car-marketplace/contract/dealerships/records';
import { useState } from 'react';

import { useSlots } from '../../hooks/bookings';
import { useNow } from '../../hooks/time';
import { useFormat, useT } from '../../i18n';
import { Button, ChoiceField, DateField, Field, Loaded, Notice, Skeleton } from '../ui';

interface SlotFieldProps extends Omit<SlotQuery, 'date'> {
  dealership: Dealership;
  /** The slot's start; empty while none is picked. */
  value: string;
  onChange: (slotStart: string) => void;
  error?: string;
}

/** A day and one of its free slots, both in the dealership's time. */
export function SlotField({ dealership, value, onChange, error, ...visit }: SlotFieldProps) {
  const t = useT();
  const format = useFormat();
  const { id, timeZone } = dealership;
  const days = bookableDays(timeZone, useNow(60_000));
  const [pickedDay, setPickedDay] = useState<string>();
  const date = pickedDay ?? days.min;
  const slots = useSlots(id, { ...visit, date });

  function pickDay(day: string) {
    setPickedDay(day);
    onChange('');
  }

  return (
    <>
      <DateField {...days} label={t('bookings.date')} value={date} onChange={pickDay} />
      <Loaded query={slots} skeleton={<Skeleton height={112} />}>
        {free =>
          free.length === 0 ? (
            <Field label={t('bookings.time')} error={error}>
              <Notice tone="neutral" text={t('bookings.noSlots')} />
              <Button
                variant="secondary"
                label={t('bookings.nextDay')}
                disabled={date >= days.max}
                onPress={() => pickDay(dayAfter(date))}
              />
            </Field>
          ) : (
            <ChoiceField
              label={t('bookings.time')}
              hint={t('bookings.localTime')}
              error={error}
              options={free.map(({ slotStart }) => ({
                value: slotStart,
                label: format.time(slotStart, timeZone),
              }))}
              value={value}
              onChange={onChange}
            />
          )
        }
      </Loaded>
    </>
  );
}
