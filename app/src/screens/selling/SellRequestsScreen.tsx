import { SellRequestCard } from '../../components/selling/SellRequestCard';
import { EmptyState, Loaded, Screen } from '../../components/ui';
import { useSellRequests } from '../../hooks/selling';
import { useT } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';

export function SellRequestsScreen({ navigation }: ScreenProps<'SellRequests'>) {
  const t = useT();
  const requests = useSellRequests();
  return (
    <Screen onRefresh={requests.refetch}>
      <Loaded query={requests}>
        {items =>
          items.length === 0 ? (
            <EmptyState
              icon="tag-outline"
              title={t('selling.empty')}
              text={t('selling.promise')}
              action={{
                label: t('selling.valueCar'),
                onPress: () => navigation.popTo('Tabs', { screen: 'Sell' }),
              }}
            />
          ) : (
            items.map(request => <SellRequestCard key={request.id} request={request} />)
          )
        }
      </Loaded>
    </Screen>
  );
}
