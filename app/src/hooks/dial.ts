import { Linking } from 'react-native';

import { toast } from '../context/toasts';
import { useT } from '../i18n';

/** Opens the phone's dialler, or says that this device has none. */
export function useDial(): (phone: string) => void {
  const t = useT();
  return phone => {
    Linking.openURL(`tel:${phone.replace(/[^\d+]/g, '')}`).catch(() =>
      toast(t('catalog.cannotCall'), 'warning'),
    );
  };
}
