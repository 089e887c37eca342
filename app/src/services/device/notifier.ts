import { type PushContent, pushContent } from '@car-marketplace/contract/notifications/records';
import notifee, { AndroidImportance, AuthorizationStatus, EventType } from '@notifee/react-native';
import type { Event } from '@notifee/react-native';
import { Platform } from 'react-native';
import { z } from 'zod';

import { parseJson } from '../../utils/json';
import { createStore } from '../../utils/store';

/** A push, put into words. */
export interface Announcement {
  /** A newer one replaces an older one with the same id. */
  id: string;
  title: string;
  body: string;
  /** Android lists it in the app's system settings. */
  channel: { id: string; name: string };
  /** What a tap opens. The test notification has none. */
  content?: PushContent;
}

const withContent = z.object({
  notification: z.object({ data: z.object({ content: z.string() }) }),
});

/** A tap waits here until the app is ready to follow it. */
const pendingTap = createStore<PushContent | undefined>(undefined);

function noteTap(tapped: unknown): void {
  const json = withContent.safeParse(tapped).data?.notification.data.content;
  pendingTap.set(pushContent.safeParse(parseJson(json ?? '')).data);
}

function hear({ type, detail }: Event): void {
  if (type === EventType.PRESS) noteTap(detail);
}

// Notifee wants this handler before React starts.
notifee.onBackgroundEvent(event => Promise.resolve(event).then(hear));

/** Android reads a notification's text as HTML. */
function asPlainText(text: string): string {
  return Platform.OS === 'android' ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;') : text;
}

/** The system's notifications. */
export const notifier = {
  /** Asks for permission the first time. False if the system will not show it. */
  async show({ id, title, body, channel, content }: Announcement): Promise<boolean> {
    const { authorizationStatus } = await notifee.requestPermission();
    if (authorizationStatus === AuthorizationStatus.DENIED) return false;
    const channelId = await notifee.createChannel({
      ...channel,
      importance: AndroidImportance.HIGH,
    });
    await notifee.displayNotification({
      id,
      title: asPlainText(title),
      body: asPlainText(body),
      data: content ? { content: JSON.stringify(content) } : {},
      android: { channelId, smallIcon: 'ic_notification', pressAction: { id: 'default' } },
    });
    return true;
  },

  /** Also reports the tap that started the app. */
  onTap(listener: (content: PushContent) => void): () => void {
    function handOver() {
      const content = pendingTap.get();
      if (!content) return;
      pendingTap.set(undefined);
      listener(content);
    }
    const stops = [pendingTap.subscribe(handOver), notifee.onForegroundEvent(hear)];
    handOver();
    notifee.getInitialNotification().then(noteTap, () => undefined);
    return () => stops.forEach(stop => stop());
  },

  clear: (): Promise<void> => notifee.cancelAllNotifications(),
};
