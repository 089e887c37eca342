import type { HistoryGap } from '@car-marketplace/contract/history/records';

import { useCityName } from '../../../hooks/reference';
import { useFormat, useT } from '../../../i18n';
import { carTitle, factLine } from '../../../utils/cars';
import { ListRow } from '../../ui';

export function GapRow({ gap, onOpen }: { gap: HistoryGap; onOpen: (vin: string) => void }) {
  const t = useT();
  const format = useFormat();
  const cityName = useCityName();
  const { vin, staleSince } = gap;
  const state = staleSince
    ? t('historyDesk.staleSince', { date: format.date(staleSince) })
    : t('historyDesk.gapKinds.missing');
  return (
    <ListRow
      icon={staleSince ? 'clock-alert-outline' : 'help-circle-outline'}
      tone={staleSince ? 'warning' : 'neutral'}
      title={factLine(carTitle(gap), gap.year)}
      subtitle={`${vin ?? t('historyDesk.noVin')}\n${factLine(state, cityName(gap.city))}`}
      onPress={vin ? () => onOpen(vin) : undefined}
    />
  );
}
