import type { AuctionLot, LotStatus } from '@car-marketplace/contract/auctions/records';
import type { Car } from '@car-marketplace/contract/catalog/records';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useLotClock } from '../../hooks/auctions';
import { useT } from '../../i18n';
import { space, type Tone } from '../../theme';
import { CarSummary } from '../catalog/CarSummary';
import { Badge, Row } from '../ui';
import { LotFigures } from './LotFigures';

const TONES: Record<LotStatus, Tone> = { upcoming: 'accent', live: 'success', ended: 'neutral' };

export function LotBadge({ lot }: { lot: AuctionLot }) {
  const t = useT();
  const { status } = useLotClock(lot);
  return <Badge label={t(`auctions.status.${status}`)} tone={TONES[status]} />;
}

interface LotSummaryProps {
  lot: AuctionLot & { car: Car };
  /** Another badge, beside the status. */
  children?: ReactNode;
}

/** A lot in a list's card. */
export function LotSummary({ lot, children }: LotSummaryProps) {
  return (
    <>
      <CarSummary car={lot.car}>
        <Row wrap gap="xs" style={styles.badges}>
          <LotBadge lot={lot} />
          {children}
        </Row>
      </CarSummary>
      <LotFigures lot={lot} />
    </>
  );
}

const styles = StyleSheet.create({ badges: { marginTop: space.xs } });
