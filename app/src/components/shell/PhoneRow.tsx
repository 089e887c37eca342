import { displayPhone } from '@car-marketplace/contract/phone';

import { useDial } from '../../hooks/dial';
import { ListRow } from '../ui';

/** A number that a tap dials. */
export function PhoneRow({ phone, subtitle }: { phone: string; subtitle?: string }) {
  const dial = useDial();
  return (
    <ListRow
      icon="phone-outline"
      title={displayPhone(phone)}
      subtitle={subtitle}
      onPress={() => dial(phone)}
    />
  );
}
