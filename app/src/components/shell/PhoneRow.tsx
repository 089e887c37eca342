import { displayPhone } from '@car-marketplace/contract/phone';
import { Linking } from 'react-native';

import { toast } from '../../context/toasts';
import { useT } from '../../i18n';
import { ListRow } from '../ui';

/** A number that a tap dials. */
export function PhoneRow({ phone, subtitle }: { phone: string; subtitle?: string }) {
  const t = useT();
  return (
    <ListRow
      icon="phone-outline"
      title={displayPhone(phone)}
      subtitle={subtitle}
      onPress={() => {
        Linking.openURL(`tel:${phone.replace(/[^\d+]/g, '')}`).catch(() =>
          toast(t('catalog.cannotCall'), 'warning'),
        );
      }}
    />
  );
}
