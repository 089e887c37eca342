import { DeskLotCard } from '../../components/auctions/DeskLotCard';
import { Button, EmptyState, Loaded, Screen, Text } from '../../components/ui';
import { useDeskLots } from '../../hooks/auctions';
import { useT } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';

export function LotDeskScreen({ navigation }: ScreenProps<'LotDesk'>) {
  const t = useT();
  const lots = useDeskLots();
  const footer = (
    <Button
      large
      label={t('auctions.desk.chooseCar')}
      onPress={() => navigation.navigate('Stock')}
    />
  );
  return (
    <Screen onRefresh={lots.refetch} footer={footer}>
      <Text variant="small" color="secondary">
        {t('auctions.desk.howToOpen')}
      </Text>
      <Loaded query={lots}>
        {items =>
          items.length === 0 ? (
            <EmptyState icon="gavel" title={t('auctions.empty')} />
          ) : (
            items.map(lot => <DeskLotCard key={lot.id} lot={lot} />)
          )
        }
      </Loaded>
    </Screen>
  );
}
