import { SellRequestCard } from '../../components/selling/SellRequestCard';
import { Loaded, Screen } from '../../components/ui';
import { useSellRequest } from '../../hooks/selling';
import type { ScreenProps } from '../../navigation/types';

export function SellRequestScreen({ route }: ScreenProps<'SellRequest'>) {
  const request = useSellRequest(route.params.requestId);
  return (
    <Screen onRefresh={request.refetch}>
      <Loaded query={request}>{loaded => <SellRequestCard request={loaded} />}</Loaded>
    </Screen>
  );
}
