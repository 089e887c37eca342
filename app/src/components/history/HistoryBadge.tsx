import type { HistoryVerdict } from '@car-marketplace/contract/history/verdicts';

import { useT } from '../../i18n';
import { Badge } from '../ui';
import { VERDICT_LOOKS } from './looks';

export function HistoryBadge({ verdict }: { verdict: HistoryVerdict }) {
  const t = useT();
  return <Badge {...VERDICT_LOOKS[verdict]} label={t(`history.verdicts.${verdict}`)} />;
}
