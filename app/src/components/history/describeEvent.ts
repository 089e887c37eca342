import { damagedPlaces } from '@car-marketplace/contract/history/damage';
import type { HistoryEvent } from '@car-marketplace/contract/history/records';

import { factLine } from '../../utils/cars';
import { type Look, RISK_ICONS, severityTone, TOPIC_ICONS, USAGE_LOOKS } from './looks';
import { type Wording } from './wording';

export interface EventWords extends Look {
  title: string;
  detail?: string;
}

export function describeEvent(event: HistoryEvent, words: Wording): EventWords {
  const { t, format } = words;
  const until = (to: string | null) => to && t('history.period.until', { to: format.date(to) });
  switch (event.type) {
    case 'accident':
      return {
        icon: TOPIC_ICONS.accidents,
        tone: severityTone(event.severity),
        title: t('history.timeline.accident'),
        detail: factLine(
          t(`history.accidents.severities.${event.severity}`),
          damagedPlaces(event.damageCodes)
            .map(place => t(`history.accidents.places.${place}`).toLowerCase())
            .join(', '),
        ),
      };
    case 'pledge':
    case 'restriction':
    case 'wanted':
      return {
        icon: RISK_ICONS[event.type],
        tone: event.active ? 'error' : 'neutral',
        title: t(`history.legal.types.${event.type}`),
        detail: event.active
          ? `${t('history.legal.active')}. ${t(`history.legal.meanings.${event.type}`)}`
          : t('history.legal.lifted'),
      };
    case 'lifted':
      return { icon: 'check', tone: 'success', title: t(`history.timeline.lifted.${event.risk}`) };
    case 'service':
      return {
        icon: TOPIC_ICONS.service,
        tone: 'accent',
        title: factLine(
          t('history.timeline.service'),
          event.mileageKm === null ? null : format.km(event.mileageKm),
        ),
        detail: event.work,
      };
    case 'mileage':
      return {
        icon: TOPIC_ICONS.mileage,
        tone: 'neutral',
        title: t('history.timeline.mileage'),
        detail: format.km(event.mileageKm),
      };
    case 'discrepancy':
    case 'rollback':
      return {
        icon: TOPIC_ICONS.mileage,
        tone: event.type === 'rollback' ? 'error' : 'warning',
        title: t('history.topics.mileage'),
        detail: t(`history.mileage.${event.type}`, { km: format.km(event.rollbackKm ?? 0) }),
      };
    case 'owner':
      return {
        icon: event.kind === 'company' ? 'domain' : TOPIC_ICONS.owners,
        tone: 'accent',
        title: t('history.timeline.owner'),
        detail: factLine(t(`history.owners.kinds.${event.kind}`), until(event.to)),
      };
    case 'usage':
      return {
        ...USAGE_LOOKS[event.kind],
        title: t(`history.usage.kinds.${event.kind}`),
        detail: factLine(until(event.to)),
      };
  }
}
