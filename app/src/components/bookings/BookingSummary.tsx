import type { Booking, BookingStatus } from '@car-marketplace/contract/bookings/records';
import { StyleSheet } from 'react-native';

import { useBookingPurpose } from '../../hooks/bookings';
import { useCityName } from '../../hooks/reference';
import { useFormat, useT } from '../../i18n';
import type { Tone } from '../../theme';
import { Badge, Icon, type IconName, Row, Stack, Text } from '../ui';

const TONES: Record<BookingStatus, Tone> = {
  requested: 'warning',
  confirmed: 'success',
  done: 'accent',
  cancelled: 'neutral',
};

export function BookingSummary({ booking }: { booking: Booking }) {
  const t = useT();
  const purpose = useBookingPurpose(booking);
  return (
    <Stack gap="sm">
      <Row spread wrap>
        <Text role="heading" variant="subheading" style={styles.words}>
          {purpose}
        </Text>
        <Badge label={t(`bookings.statuses.${booking.status}`)} tone={TONES[booking.status]} />
      </Row>
      <Detail icon="car-outline" text={booking.carTitle} />
      <WhenAndWhere booking={booking} />
    </Stack>
  );
}

export function WhenAndWhere({
  booking: { slotStart, slotEnd, dealership },
}: {
  booking: Booking;
}) {
  const format = useFormat();
  const cityName = useCityName();
  const { name, city, address, timeZone } = dealership;
  const hours = `${format.time(slotStart, timeZone)}–${format.time(slotEnd, timeZone)}`;
  return (
    <Stack gap="sm">
      <Detail icon="clock-outline" text={`${format.day(slotStart, timeZone)}, ${hours}`} />
      <Detail icon="map-marker-outline" text={`${name}\n${cityName(city)}, ${address}`} />
    </Stack>
  );
}

function Detail({ icon, text }: { icon: IconName; text: string }) {
  return (
    <Row top>
      <Icon name={icon} size={20} />
      <Text variant="small" style={styles.words}>
        {text}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ words: { flexShrink: 1 } });
