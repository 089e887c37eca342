import { CommonActions, useNavigation } from '@react-navigation/native';

import { useQueueCount } from '../../hooks/staffQueues';
import { useFormat, useT } from '../../i18n';
import type { ScreenLink } from '../shell/LinkRows';
import { FigureTile } from '../ui';

export interface Queue extends ScreenLink {
  count: () => Promise<number>;
}

export function QueueTile({ queue: { screen, icon, title, count } }: { queue: Queue }) {
  const t = useT();
  const format = useFormat();
  const navigation = useNavigation();
  const waiting = useQueueCount(screen, count);
  return (
    <FigureTile
      icon={icon}
      tone={waiting === 0 ? 'neutral' : 'accent'}
      label={t(title)}
      value={waiting === undefined ? '—' : format.number(waiting)}
      onPress={() => navigation.dispatch(CommonActions.navigate(screen))}
    />
  );
}
