import type { StaffLot } from '@car-marketplace/contract/auctions/records';

import { toast } from '../../context/toasts';
import { useSettleLot } from '../../hooks/auctions';
import { useFormat, useT } from '../../i18n';
import { ClientRow } from '../staff/ClientRow';
import { Buttons, Card, ConfirmButton } from '../ui';
import { LotSummary } from './LotSummary';

export function DeskLotCard({ lot }: { lot: StaffLot }) {
  const isWon = lot.outcome === 'won';
  return (
    <Card>
      <LotSummary lot={lot} />
      {lot.winner && <ClientRow client={lot.winner} />}
      {isWon && (
        <Buttons>
          <SettleButton lot={lot} decision="collect" />
          <SettleButton lot={lot} decision="cancel" />
        </Buttons>
      )}
      {lot.bidCount === 0 && <SettleButton lot={lot} decision="withdraw" />}
    </Card>
  );
}

interface SettleButtonProps {
  lot: StaffLot;
  decision: 'collect' | 'cancel' | 'withdraw';
}

function SettleButton({ lot, decision }: SettleButtonProps) {
  const t = useT();
  const format = useFormat();
  const isSale = decision === 'collect';
  const settle = useSettleLot(lot.id, isSale ? 'collect' : 'cancel', {
    onSuccess: () => toast(t(isSale ? 'auctions.desk.sold' : 'auctions.desk.freed')),
  });
  return (
    <ConfirmButton
      label={t(`auctions.desk.${decision}.label`)}
      variant={isSale ? 'primary' : 'neutral'}
      busy={settle.isPending}
      question={{
        title: t(`auctions.desk.${decision}.question`),
        message: t(`auctions.desk.${decision}.hint`, { amount: format.rub(lot.currentRub) }),
        confirmLabel: t(`auctions.desk.${decision}.confirm`),
        cancelLabel: t('common.back'),
        destructive: !isSale,
      }}
      onPress={settle.run}
    />
  );
}
