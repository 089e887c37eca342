import type { BidderLot } from '@car-marketplace/contract/auctions/records';
import { minimumBidRub } from '@car-marketplace/contract/auctions/rules';
import { MAX_RUB } from '@car-marketplace/contract/values';
import { useState } from 'react';

import { useBid } from '../../hooks/auctions';
import { useFormat, useT } from '../../i18n';
import { WriteError } from '../shell/WriteError';
import { AmountField, Button, ConfirmDialog, Text } from '../ui';

export function BidForm({ lot }: { lot: BidderLot }) {
  const t = useT();
  const format = useFormat();
  // Until the user types, the field follows the lowest bid that would stand.
  const [typed, setTyped] = useState<number | null>();
  const [wasTried, setWasTried] = useState(false);
  // The question keeps its amount, so that a rival's bid never raises what the user agrees to.
  const [asking, setAsking] = useState<number>();
  const bid = useBid(lot.id, { inline: true });

  const minimum = minimumBidRub(lot);
  const amount = typed === undefined ? minimum : typed;
  const atLeast = { amount: format.rub(minimum) };

  function problem(): string | undefined {
    if (amount === null || amount < minimum) return t('auctions.bid.tooLow', atLeast);
    return amount > MAX_RUB ? t('common.fieldErrors.too_big') : undefined;
  }

  function ask() {
    bid.reset();
    setWasTried(true);
    if (amount !== null && !problem()) setAsking(amount);
  }

  return (
    <>
      {lot.myBidRub !== null && !bid.isPending && (
        <Text variant="label" color="warning" role="alert">
          {t('auctions.bid.outbid', { amount: format.rub(lot.myBidRub) })}
        </Text>
      )}
      <AmountField
        label={t('auctions.bid.label')}
        hint={t('auctions.bid.hint', atLeast)}
        error={wasTried ? problem() : undefined}
        suffix="₽"
        value={amount}
        onChange={next => {
          setTyped(next);
          setWasTried(false);
          // A retry would send the amount from before the edit.
          if (bid.error) bid.reset();
        }}
        onSubmitEditing={ask}
      />
      <WriteError write={bid} />
      <Button large label={t('auctions.bid.place')} busy={bid.isPending} onPress={ask} />
      {asking !== undefined && (
        <ConfirmDialog
          visible
          title={t('auctions.bid.question', { amount: format.rub(asking) })}
          message={t('auctions.bid.binding')}
          confirmLabel={t('auctions.bid.confirm')}
          onCancel={() => setAsking(undefined)}
          onConfirm={() => {
            setAsking(undefined);
            bid.run(asking);
          }}
        />
      )}
    </>
  );
}
