import type { ServiceJob } from '@car-marketplace/contract/bookings/records';

import { useJobName } from '../../hooks/bookings';
import { useFormat, useT } from '../../i18n';
import { factLine } from '../../utils/cars';
import { ListRow } from '../ui';

export function JobRow({ job, onPress }: { job: ServiceJob; onPress?: () => void }) {
  const t = useT();
  const format = useFormat();
  const jobName = useJobName();
  const price = t('bookings.fromPrice', { price: format.rub(job.fromPriceRub) });
  return (
    <ListRow
      title={jobName(job)}
      subtitle={factLine(price, format.duration(job.durationMin))}
      onPress={onPress}
    />
  );
}
