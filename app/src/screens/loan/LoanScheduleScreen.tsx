import { EarlyRepayment } from '../../components/loan/EarlyRepayment';
import { LoadedScreen } from '../../components/loan/LoadedScreen';
import { MonthlyPayment } from '../../components/loan/MonthlyPayment';
import { PaymentChart } from '../../components/loan/PaymentChart';
import { ScheduleRows } from '../../components/loan/ScheduleRows';
import { Button, Card, Loaded, Screen, Section, Stack, Text } from '../../components/ui';
import { useLoan, useSchedule, useSelectOffer } from '../../hooks/loans';
import { useFormat, useT } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';

export function LoanScheduleScreen({ route }: ScreenProps<'LoanSchedule'>) {
  const t = useT();
  const format = useFormat();
  const { loanId, offerId } = route.params;
  const schedule = useSchedule(loanId, offerId);
  const select = useSelectOffer(loanId);

  return (
    <LoadedScreen query={useLoan(loanId)}>
      {({ offers, acceptBy, selectedOfferId }) => {
        const offer = offers.find(({ id }) => id === offerId);
        const footer = offer && acceptBy && offerId !== selectedOfferId && (
          <>
            <Text variant="caption" color="secondary" centered>
              {t('loan.acceptBy', { date: format.date(acceptBy) })}
            </Text>
            <Button
              large
              label={t('loan.schedule.choose')}
              busy={select.isPending}
              onPress={() => select.run(offerId)}
            />
          </>
        );
        return (
          <Screen footer={footer}>
            <Loaded query={schedule}>
              {rows =>
                offer && (
                  <>
                    <Card>
                      <Stack gap="xs">
                        <Text variant="strong">{offer.bank}</Text>
                        <MonthlyPayment rub={offer.monthlyRub} />
                      </Stack>
                      <PaymentChart offer={offer} rows={rows} />
                    </Card>
                    <Section title={t('loan.early.title')}>
                      <EarlyRepayment offer={offer} />
                    </Section>
                    <Section title={t('loan.schedule.payments', { count: rows.length })}>
                      <ScheduleRows rows={rows} />
                    </Section>
                  </>
                )
              }
            </Loaded>
          </Screen>
        );
      }}
    </LoadedScreen>
  );
}
