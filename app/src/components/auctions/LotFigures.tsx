import type { AuctionLot } from '@car-marketplace/contract/auctions/records';
import { EXTENSION_MS } from '@car-marketplace/contract/auctions/rules';
import { StyleSheet, View } from 'react-native';

import { useLotClock } from '../../hooks/auctions';
import { useFormat, useT } from '../../i18n';
import { Row, Text } from '../ui';

/** The price and the countdown, side by side. */
export function LotFigures({ lot, large }: { lot: AuctionLot; large?: boolean }) {
  const t = useT();
  const format = useFormat();
  const { status, msLeft } = useLotClock(lot);
  const variant = large ? 'title' : 'subheading';
  const bidKind = lot.outcome === null ? 'currentBid' : 'winningBid';
  const isLastMinute = status === 'live' && msLeft <= EXTENSION_MS;
  return (
    <Row spread wrap top>
      <View accessible aria-live={large ? 'polite' : undefined}>
        <Text variant="small" color="secondary">
          {t(`auctions.${lot.bidCount === 0 ? 'startingPrice' : bidKind}`)}
        </Text>
        <Text variant={variant} color="accent">
          {format.rub(lot.currentRub)}
        </Text>
      </View>
      {status !== 'ended' && (
        <View accessible role="timer">
          <Text variant="small" color="secondary">
            {t(status === 'live' ? 'auctions.endsIn' : 'auctions.startsIn')}
          </Text>
          <Text variant={variant} color={isLastMinute ? 'error' : 'text'} style={styles.digits}>
            {format.countdown(msLeft)}
          </Text>
        </View>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  digits: { fontVariant: ['tabular-nums'] },
});
