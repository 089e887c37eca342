import type { BidderLot } from '@car-marketplace/contract/auctions/records';
import { useNavigation } from '@react-navigation/native';

import { BidForm } from '../../components/auctions/BidForm';
import { LotFigures } from '../../components/auctions/LotFigures';
import { LotResult } from '../../components/auctions/LotResult';
import { LotBadge } from '../../components/auctions/LotSummary';
import { CarSummary } from '../../components/catalog/CarSummary';
import { LoadedScreen } from '../../components/loan/LoadedScreen';
import { Card, Divider, LabelValue, Notice, Row, Screen, Text } from '../../components/ui';
import { useLot, useLotClock } from '../../hooks/auctions';
import { useFormat, useT } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import { isLeading } from '../../utils/lots';

export function LotScreen({ route }: ScreenProps<'Lot'>) {
  const query = useLot(route.params.lotId);
  return (
    <LoadedScreen query={query}>
      {lot => <Lot key={lot.id} lot={lot} onRefresh={query.refetch} />}
    </LoadedScreen>
  );
}

function Lot({ lot, onRefresh }: { lot: BidderLot; onRefresh: () => Promise<unknown> }) {
  const t = useT();
  const format = useFormat();
  const navigation = useNavigation();
  const { status } = useLotClock(lot);
  const bidding = isLeading(lot) ? (
    <Notice tone="success" title={t('auctions.bid.leading')} text={t('auctions.bid.leadingHint')} />
  ) : (
    <BidForm lot={lot} />
  );
  const footers = { live: bidding, upcoming: <Notice text={t('auctions.notYet')} />, ended: null };

  return (
    <Screen onRefresh={onRefresh} footer={footers[status]}>
      <Card onPress={() => navigation.navigate('CarDetails', { carId: lot.carId })}>
        <CarSummary car={lot.car}>
          <Text variant="label" color="accent">
            {t('auctions.aboutCar')}
          </Text>
        </CarSummary>
      </Card>
      <Card>
        <Row spread wrap>
          <LotBadge lot={lot} />
          <Text variant="small" color="secondary">
            {lot.bidCount > 0 ? t('auctions.bids', { count: lot.bidCount }) : t('auctions.noBids')}
          </Text>
        </Row>
        <LotFigures large lot={lot} />
        <Divider />
        {status === 'upcoming' && (
          <LabelValue label={t('auctions.starts')} value={format.dateTime(lot.startsAt)} />
        )}
        <LabelValue label={t('auctions.ends')} value={format.dateTime(lot.endsAt)} />
        <LabelValue label={t('auctions.step')} value={format.rub(lot.stepRub)} />
        <LabelValue label={t('auctions.listPrice')} value={format.rub(lot.car.priceRub)} />
      </Card>
      {status === 'ended' ? (
        <LotResult lot={lot} />
      ) : (
        <Text variant="small" color="secondary">
          {t('auctions.rules')}
        </Text>
      )}
    </Screen>
  );
}
