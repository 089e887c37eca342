import type {
  PushContent,
  PushSettings,
  PushTopic,
} from '@car-marketplace/contract/notifications/records';
import { useQuery, useQueryClient } from '@tanstack/react-query';

import { announce } from '../context/announcements';
import { useFormat, useT } from '../i18n';
import type { Announcement } from '../services/device/notifier';
import { keptOffline } from '../services/offlineCache';
import { pushSwitches } from '../services/push';
import { useWrite } from './write';

const SETTINGS_KEY = ['push-settings'];

export function usePushSettings() {
  return useQuery({ ...keptOffline, queryKey: SETTINGS_KEY, queryFn: pushSwitches.read });
}

export function useSwitchTopic(topic: PushTopic) {
  const queryClient = useQueryClient();
  return useWrite((isOn: boolean) => pushSwitches.change({ [topic]: isOn }), {
    // Only this topic, since the reply about another switch may be newer.
    onSuccess: saved =>
      queryClient.setQueryData<PushSettings>(SETTINGS_KEY, (shown = saved) => ({
        ...shown,
        [topic]: saved[topic],
      })),
    refreshes: [SETTINGS_KEY],
  });
}

export function useTestNotification(): () => Promise<void> {
  const t = useT();
  const title = t('notifications.test.title');
  const channel = { id: 'test', name: title };
  return () => announce({ id: 'test', title, body: t('notifications.test.body'), channel });
}

/** The id names the subject, so that news of it replaces older news. */
export function usePushWording(): (content: PushContent) => Announcement {
  const t = useT();
  const format = useFormat();

  function words(content: PushContent): Pick<Announcement, 'id' | 'title' | 'body'> {
    switch (content.topic) {
      case 'searches': {
        const { carName, count } = content;
        return {
          id: content.carId,
          title: t('notifications.searches.title'),
          body:
            count > 1 ? t('notifications.searches.more', { carName, count: count - 1 }) : carName,
        };
      }
      case 'offers':
        return {
          id: content.sellRequestId,
          title: t('notifications.offers.title'),
          body: t('notifications.offers.body', { carName: content.carName }),
        };
      case 'bookings':
        return {
          id: content.bookingId,
          title: t(`notifications.bookings.${content.status}`),
          body: format.dateTime(content.slotStart, content.timeZone),
        };
      case 'tows':
        return {
          id: content.towId,
          title: t(`notifications.tows.${content.status}`),
          body: t('notifications.tows.body'),
        };
      case 'chat':
        return {
          id: content.threadId,
          title: t('notifications.chatReply'),
          body: t(`chat.topics.${content.about}`),
        };
      case 'auctions': {
        const facts = { carName: content.carName, amount: format.rub(content.amountRub) };
        const outcome = content.isWinner ? 'won' : 'lost';
        return {
          id: content.lotId,
          title: t(`notifications.auctions.${outcome}.title`),
          body: t(`notifications.auctions.${outcome}.body`, facts),
        };
      }
    }
  }

  return content => ({
    ...words(content),
    channel: { id: content.topic, name: t(`notifications.topics.${content.topic}`) },
    content,
  });
}
