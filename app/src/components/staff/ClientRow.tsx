import type { ClientContact } from '@car-marketplace/contract/bookings/records';

import { useT } from '../../i18n';
import { PhoneRow } from '../shell/PhoneRow';

export function ClientRow({ client: { phone, name } }: { client: ClientContact }) {
  const t = useT();
  return phone ? <PhoneRow phone={phone} subtitle={name ?? t('bookings.desk.client')} /> : null;
}
