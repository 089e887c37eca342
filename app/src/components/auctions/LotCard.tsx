import type { BidderLot } from '@car-marketplace/contract/auctions/records';

import { useT } from '../../i18n';
import { isLeading } from '../../utils/lots';
import { Badge, Card } from '../ui';
import { LotSummary } from './LotSummary';

export function LotCard({ lot, onOpen }: { lot: BidderLot; onOpen: () => void }) {
  const t = useT();
  const ahead = lot.outcome === 'won' ? 'won' : 'leading';
  return (
    <Card onPress={onOpen}>
      <LotSummary lot={lot}>
        {lot.myBidRub !== null && (
          <Badge
            label={t(`auctions.mine.${isLeading(lot) ? ahead : 'outbid'}`)}
            tone={isLeading(lot) ? 'accent' : 'warning'}
          />
        )}
      </LotSummary>
    </Card>
  );
}
