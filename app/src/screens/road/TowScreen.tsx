import { isAwaited, isOpen } from '@car-marketplace/contract/road/steps';

import { CancelTowButton } from '../../components/road/CancelTowButton';
import { SpotMap } from '../../components/road/SpotMap';
import { TowFacts } from '../../components/road/TowFacts';
import { TowProgress } from '../../components/road/TowProgress';
import { Missing } from '../../components/shell/Missing';
import { Button, Card, Screen } from '../../components/ui';
import { useCancelTow, useTow } from '../../hooks/tows';
import { useT } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import { pointOf } from '../../utils/places';

export function TowScreen({ navigation, route }: ScreenProps<'Tow'>) {
  const t = useT();
  const query = useTow(route.params.towId);
  const cancel = useCancelTow(route.params.towId);
  const tow = query.data;
  if (!tow) return <Missing query={query} />;

  const point = pointOf(tow);
  const footer = isAwaited(tow.status) ? (
    <CancelTowButton
      message={t('road.tow.cancelHint')}
      busy={cancel.isPending}
      onPress={cancel.run}
    />
  ) : (
    !isOpen(tow.status) && (
      <Button
        label={t('road.tow.another')}
        variant="secondary"
        onPress={() => navigation.popTo('NewTow')}
      />
    )
  );
  return (
    <Screen footer={footer} onRefresh={query.refetch}>
      <TowProgress tow={tow} />
      {point && <SpotMap point={point} title={t('road.tow.pin')} />}
      <Card>
        <TowFacts tow={tow} />
      </Card>
    </Screen>
  );
}
