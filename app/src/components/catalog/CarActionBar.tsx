import type { Car } from '@car-marketplace/contract/catalog/records';
import { StyleSheet } from 'react-native';

import { useFormat } from '../../i18n';
import type { TypedTerms } from '../../utils/loans';
import { GoToLotButton } from '../auctions/AuctionButtons';
import { BookViewingButton } from '../bookings/BookViewingButton';
import { ApplyButton } from '../loan/ApplyButton';
import { PaymentHint } from '../loan/PaymentHint';
import { Row, Stack, Text } from '../ui';

/** Pinned under the details: what the car costs, and what a buyer can do about it. */
export function CarActionBar({ car, terms }: { car: Car; terms: TypedTerms | undefined }) {
  const format = useFormat();
  return (
    <Stack gap="sm">
      <Row spread wrap>
        <Text variant="subheading">{format.rub(car.priceRub)}</Text>
        <PaymentHint car={car} chosen={terms} />
      </Row>
      <Row>
        <BookViewingButton car={car} style={styles.action} />
        {car.lotId ? (
          <GoToLotButton lotId={car.lotId} style={styles.action} />
        ) : (
          <ApplyButton car={car} chosen={terms} style={styles.action} />
        )}
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({ action: { flex: 1 } });
