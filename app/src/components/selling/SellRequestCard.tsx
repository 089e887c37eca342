import { CANCELLATION_NOTICE_HOURS } from '@car-marketplace/contract/bookings/rules';
import type { SaleOffer, SellRequest } from '@car-marketplace/contract/selling/records';
import { useNavigation } from '@react-navigation/native';

import { useAnswerOffer, useWithdrawSale } from '../../hooks/selling';
import { useFormat, useT } from '../../i18n';
import { WhenAndWhere } from '../bookings/BookingSummary';
import { BrowseButton } from '../catalog/BrowseButton';
import { Button, Buttons, Card, ConfirmButton, Notice, Text } from '../ui';
import { Estimate } from './Estimate';
import { SaleHeading } from './SaleHeading';
import { SaleOfferRow } from './SaleOfferRow';

/** A request as its seller sees it, with whatever they can do next. */
export function SellRequestCard({ request }: { request: SellRequest }) {
  const { status, offers } = request;
  return (
    <Card>
      <SaleHeading request={request} />
      {status !== 'closed' && offers.length === 0 && <Estimate request={request} prominent />}
      <NextStep request={request} />
      {offers.map(offer => (
        <SaleOfferRow key={offer.id} offer={offer}>
          {offer.status === 'open' && <OfferAnswers offer={offer} />}
        </SaleOfferRow>
      ))}
      {status !== 'closed' && <WithdrawSaleButton request={request} />}
    </Card>
  );
}

function NextStep({
  request: { status, ownedCarId, diagnostic, offers },
}: {
  request: SellRequest;
}) {
  const t = useT();
  const navigation = useNavigation();
  const accepted = offers.find(offer => offer.status === 'accepted');

  if (status === 'estimated' && ownedCarId) {
    return (
      <>
        <Notice text={t('selling.next.estimated')} />
        <Button
          large
          label={t('bookings.bookDiagnostic')}
          onPress={() => navigation.navigate('BookDiagnostic', { carId: ownedCarId })}
        />
      </>
    );
  }
  if (diagnostic) {
    return (
      <>
        <Notice text={t('selling.next.diagnostic_booked')} />
        <WhenAndWhere booking={diagnostic} />
        <Button
          variant="secondary"
          label={t('bookings.mine')}
          onPress={() => navigation.navigate('Bookings')}
        />
      </>
    );
  }
  if (status === 'accepted' && accepted) {
    const text = t(`selling.afterAccepting.${accepted.kind}`);
    return (
      <>
        <Notice tone="success" title={t('selling.whatNext')} text={text} />
        {accepted.kind === 'tradein' && <BrowseButton />}
      </>
    );
  }
  if (status === 'inspected' || status === 'declined') {
    return <Notice text={t(`selling.next.${status}`)} />;
  }
  return null;
}

function OfferAnswers({ offer }: { offer: SaleOffer }) {
  const t = useT();
  const format = useFormat();
  const accept = useAnswerOffer(offer, 'accept');
  const decline = useAnswerOffer(offer, 'decline');
  const terms = { kind: t(`selling.kinds.${offer.kind}`), amount: format.rub(offer.amountRub) };
  return (
    <>
      <Text variant="small" color="secondary">
        {t(`selling.kindHints.${offer.kind}`)}
      </Text>
      <Buttons>
        <ConfirmButton
          label={t('selling.accept')}
          busy={accept.isPending}
          question={{
            title: t('selling.acceptQuestion'),
            message: t('selling.acceptHint', terms),
            confirmLabel: t('selling.acceptConfirm'),
          }}
          onPress={accept.run}
        />
        <ConfirmButton
          label={t('selling.decline')}
          variant="neutral"
          busy={decline.isPending}
          question={{
            title: t('selling.declineQuestion'),
            message: t('selling.declineHint', terms),
            confirmLabel: t('selling.declineConfirm'),
            destructive: true,
          }}
          onPress={decline.run}
        />
      </Buttons>
    </>
  );
}

function WithdrawSaleButton({ request: { id, diagnostic } }: { request: SellRequest }) {
  const t = useT();
  const withdraw = useWithdrawSale(id);
  return (
    <ConfirmButton
      label={t('selling.withdraw')}
      variant="plain"
      busy={withdraw.isPending}
      question={{
        title: t('selling.withdrawQuestion'),
        message: diagnostic
          ? t('selling.withdrawBookedHint', { hours: CANCELLATION_NOTICE_HOURS })
          : t('selling.withdrawHint'),
        confirmLabel: t('selling.withdrawConfirm'),
        destructive: true,
      }}
      onPress={withdraw.run}
    />
  );
}
