import { LotCard } from '../../components/auctions/LotCard';
import { EmptyState, Loaded, Screen } from '../../components/ui';
import { useLots } from '../../hooks/auctions';
import { useT } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';

export function LotsScreen({ navigation }: ScreenProps<'Lots'>) {
  const t = useT();
  const lots = useLots();
  const toCatalog = () => navigation.popTo('Tabs', { screen: 'Catalog' });
  const noLots = (
    <EmptyState
      icon="gavel"
      title={t('auctions.empty')}
      text={t('auctions.emptyHint')}
      action={{ label: t('catalog.toCatalog'), onPress: toCatalog }}
    />
  );
  return (
    <Screen onRefresh={lots.refetch}>
      <Loaded query={lots}>
        {items =>
          items.length === 0
            ? noLots
            : items.map(lot => (
                <LotCard
                  key={lot.id}
                  lot={lot}
                  onOpen={() => navigation.navigate('Lot', { lotId: lot.id })}
                />
              ))
        }
      </Loaded>
    </Screen>
  );
}
