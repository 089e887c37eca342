import type { StaffSellRequest } from '@car-marketplace/contract/selling/records';
import { staffMay } from '@car-marketplace/contract/selling/steps';

import { WhenAndWhere } from '../../components/bookings/BookingSummary';
import { Estimate } from '../../components/selling/Estimate';
import { OfferEditor } from '../../components/selling/OfferEditor';
import { SaleHeading } from '../../components/selling/SaleHeading';
import { SaleOfferRow } from '../../components/selling/SaleOfferRow';
import { SellerAnswers } from '../../components/selling/SellerAnswers';
import { ClientRow } from '../../components/staff/ClientRow';
import { Card, ConfirmButton, Loaded, Screen } from '../../components/ui';
import { useDeskSellRequest, useSellDeskStep } from '../../hooks/selling';
import { useT } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';

export function DeskSellRequestScreen({ route }: ScreenProps<'DeskSellRequest'>) {
  const request = useDeskSellRequest(route.params.requestId);
  return (
    <Screen onRefresh={request.refetch}>
      <Loaded query={request}>{loaded => <Details request={loaded} />}</Loaded>
    </Screen>
  );
}

function Details({ request }: { request: StaffSellRequest }) {
  const { id, status, diagnostic, client, offers } = request;
  return (
    <>
      <Card>
        <SaleHeading request={request} />
        <Estimate request={request} />
        <ClientRow client={client} />
        {diagnostic && <WhenAndWhere booking={diagnostic} />}
        {staffMay('inspect', status) && <StepButton id={id} step="inspect" />}
        {offers.map(offer => (
          <SaleOfferRow key={offer.id} offer={offer} />
        ))}
      </Card>
      {staffMay('offer', status) && <OfferEditor requestId={id} />}
      <SellerAnswers request={request} />
      {staffMay('close', status) && <StepButton id={id} step="close" />}
    </>
  );
}

function StepButton({ id, step }: { id: string; step: 'inspect' | 'close' }) {
  const t = useT();
  const write = useSellDeskStep(id, step);
  return (
    <ConfirmButton
      label={t(`selling.desk.${step}.label`)}
      variant={step === 'inspect' ? 'primary' : 'secondary'}
      busy={write.isPending}
      question={{
        title: t(`selling.desk.${step}.question`),
        message: t(`selling.desk.${step}.hint`),
        confirmLabel: t(`selling.desk.${step}.confirm`),
      }}
      onPress={write.run}
    />
  );
}
