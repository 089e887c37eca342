import type { Car } from '@car-marketplace/contract/catalog/records';
import { StyleSheet } from 'react-native';

import { useFormat } from '../../i18n';
import { space, useLargeText } from '../../theme';
import type { TypedTerms } from '../../utils/loans';
import { GoToLotButton } from '../auctions/AuctionButtons';
import { BookViewingButton } from '../bookings/BookViewingButton';
import { ApplyButton } from '../loan/ApplyButton';
import { PaymentHint } from '../loan/PaymentHint';
import { Row, Text } from '../ui';

/** Pinned under the details: what the car costs, and what a buyer can do about it. */
export function CarActionBar({ car, terms }: { car: Car; terms: TypedTerms | undefined }) {
  const format = useFormat();
  const largeText = useLargeText();
  const style = !largeText && styles.half;
  const actions = (
    <>
      <BookViewingButton car={car} style={style} />
      {car.lotId ? (
        <GoToLotButton lotId={car.lotId} style={style} />
      ) : (
        <ApplyButton car={car} chosen={terms} style={style} />
      )}
    </>
  );
  // The page shows the price too, and a taller bar would hide the page.
  if (largeText) return actions;
  return (
    <>
      <Row spread wrap>
        <Text variant="subheading">{format.rub(car.priceRub)}</Text>
        <PaymentHint car={car} chosen={terms} />
      </Row>
      <Row>{actions}</Row>
    </>
  );
}

const styles = StyleSheet.create({
  half: { flex: 1, alignSelf: 'stretch', paddingHorizontal: space.sm },
});
