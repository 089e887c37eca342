import type { BidderLot } from '@car-marketplace/contract/auctions/records';

import { useT } from '../../i18n';
import { isLeading } from '../../utils/lots';
import { DealershipSection } from '../catalog/DealershipSection';
import { Notice } from '../ui';

function resultOf(lot: BidderLot) {
  const { outcome, bidCount } = lot;
  if (outcome === null) return 'closing';
  if (outcome === 'unsold') return outcome;
  if (bidCount === 0) return 'withdrawn';
  return isLeading(lot) ? outcome : 'lost';
}

/** What an ended lot means for this user. A winner also learns where the car waits. */
export function LotResult({ lot }: { lot: BidderLot }) {
  const t = useT();
  const result = resultOf(lot);
  return (
    <>
      <Notice
        tone={result === 'won' || result === 'collected' ? 'success' : 'neutral'}
        title={t(`auctions.result.${result}.title`)}
        text={t(`auctions.result.${result}.text`)}
      />
      {result === 'won' && <DealershipSection dealershipId={lot.car.dealershipId} />}
    </>
  );
}
