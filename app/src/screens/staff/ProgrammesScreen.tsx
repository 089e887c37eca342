import { Badge, Button, EmptyState, ListRow, Loaded, RowGroup, Screen } from '../../components/ui';
import { useAllProgrammes } from '../../hooks/lending';
import { useFormat, useT } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';

export function ProgrammesScreen({ navigation }: ScreenProps<'Programmes'>) {
  const t = useT();
  const format = useFormat();
  const query = useAllProgrammes();
  const footer = (
    <Button
      large
      icon="plus"
      label={t('lending.programmes.add')}
      onPress={() => navigation.navigate('Programme')}
    />
  );
  return (
    <Screen footer={footer} onRefresh={query.refetch}>
      <Loaded query={query}>
        {programmes =>
          programmes.length === 0 ? (
            <EmptyState
              icon="bank-outline"
              title={t('lending.programmes.empty')}
              text={t('lending.programmes.emptyText')}
            />
          ) : (
            <RowGroup>
              {programmes.map(({ slug, bank, ratePct, minDownPaymentPct, active }) => (
                <ListRow
                  key={slug}
                  icon="bank-outline"
                  tone={active ? 'accent' : 'neutral'}
                  title={bank}
                  subtitle={t('lending.programmes.summary', {
                    rate: format.percent(ratePct),
                    down: format.percent(minDownPaymentPct ?? 0),
                  })}
                  trailing={!active && <Badge label={t('lending.programmes.paused')} />}
                  onPress={() => navigation.navigate('Programme', { slug })}
                />
              ))}
            </RowGroup>
          )
        }
      </Loaded>
    </Screen>
  );
}
