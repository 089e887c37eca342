import { needsDebtWarning } from '@car-marketplace/contract/loans/limits';
import type { LoanOffer } from '@car-marketplace/contract/loans/records';

import { useFormat, useT } from '../../i18n';
import { themed } from '../../theme';
import { compared } from '../../utils/loans';
import { Badge, Button, Buttons, Card, Divider, Row, Stack, Text } from '../ui';
import { MonthlyPayment } from './MonthlyPayment';
import { OfferCosts } from './OfferCosts';

interface OfferCardProps {
  offer: LoanOffer;
  /** All of the application's offers, cheapest first. */
  offers: readonly LoanOffer[];
  acceptBy: string | null;
  busy: boolean;
  onSchedule: () => void;
  onChoose: () => void;
}

export function OfferCard(props: OfferCardProps) {
  const { offer, offers, acceptBy, busy, onSchedule, onChoose } = props;
  const { first, cheapest, lightest, dearerByRub } = compared(offer, offers);
  const t = useT();
  const format = useFormat();
  const styles = useStyles();
  return (
    <Card style={first && styles.first}>
      {(cheapest || lightest) && (
        <Row wrap>
          {cheapest && <Badge tone="success" icon="check" label={t('loan.offers.cheapest')} />}
          {lightest && (
            <Badge tone="accent" icon="arrow-down" label={t('loan.offers.lowestPayment')} />
          )}
        </Row>
      )}
      <Stack gap="xs">
        <Text role="heading" variant="strong">
          {offer.bank}
        </Text>
        <MonthlyPayment rub={offer.monthlyRub} />
      </Stack>
      <Divider />
      <OfferCosts offer={offer} />
      {dearerByRub > 0 && (
        <Badge label={t('loan.offers.dearer', { amount: format.rub(dearerByRub) })} />
      )}
      {needsDebtWarning(offer) && (
        <Badge
          tone="warning"
          icon="alert-outline"
          label={t('loan.offers.burden', { share: format.percent(offer.debtBurdenPct) })}
        />
      )}
      <Buttons>
        <Button
          variant="neutral"
          label={t('loan.offers.schedule')}
          aria-label={`${t('loan.offers.schedule')}: ${offer.bank}`}
          onPress={onSchedule}
        />
        <Button
          variant={first ? 'primary' : 'secondary'}
          label={t('loan.offers.choose')}
          aria-label={`${t('loan.offers.choose')}: ${offer.bank}`}
          busy={busy}
          onPress={onChoose}
        />
      </Buttons>
      {acceptBy && (
        <Text variant="caption" color="secondary" centered>
          {t('loan.acceptBy', { date: format.date(acceptBy) })}
        </Text>
      )}
    </Card>
  );
}

const useStyles = themed(colors => ({
  first: { borderColor: colors.accent, boxShadow: `0 0 0 1px ${colors.accent}` },
}));
