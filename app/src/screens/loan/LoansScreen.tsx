import { FinancedCarRow } from '../../components/loan/FinancedCarRow';
import { StandingBadge } from '../../components/loan/StandingBadge';
import { Card, Divider, EmptyState, LabelValue, Loaded, Screen } from '../../components/ui';
import { useLoanSummaries } from '../../hooks/loans';
import { useFormat, useT } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';

export function LoansScreen({ navigation }: ScreenProps<'Loans'>) {
  const t = useT();
  const format = useFormat();
  const query = useLoanSummaries();
  const browse = () => navigation.popTo('Tabs', { screen: 'Catalog' });
  return (
    <Screen onRefresh={query.refetch}>
      <Loaded query={query}>
        {loans =>
          loans.length === 0 ? (
            <EmptyState
              icon="bank-outline"
              title={t('loan.list.empty')}
              text={t('loan.list.emptyText')}
              action={{ label: t('catalog.browse'), onPress: browse }}
            />
          ) : (
            loans.map(({ id, car, standing, payment, createdAt }) => (
              <Card key={id} onPress={() => navigation.navigate('LoanDetails', { loanId: id })}>
                <FinancedCarRow car={car}>
                  <StandingBadge standing={standing} />
                </FinancedCarRow>
                <Divider />
                {payment ? (
                  <LabelValue
                    label={payment.bank}
                    value={t('loan.perMonth', { payment: format.rub(payment.monthlyRub) })}
                  />
                ) : (
                  <LabelValue label={t('loan.events.started')} value={format.date(createdAt)} />
                )}
              </Card>
            ))
          )
        }
      </Loaded>
    </Screen>
  );
}
