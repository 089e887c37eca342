import type { Push, PushContent } from '@car-marketplace/contract/notifications/records';
import { type NavigationContainerRef, StackActions } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';

import { PushBanner } from '../components/notifications/PushBanner';
import { announce, withdrawAnnouncements } from '../context/announcements';
import { useUser } from '../context/session';
import { usePushWording } from '../hooks/notifications';
import { notifier } from '../services/device/notifier';
import { createLocalPushService } from '../services/push';
import { onUserChange } from '../services/session';
import { targetOf } from './pushTargets';

type Navigation = NavigationContainerRef<ReactNavigation.RootParamList>;

function isOnScreen(navigation: Navigation, content: PushContent): boolean {
  const [name, params] = targetOf(content).opens;
  const shown = navigation.getCurrentRoute();
  return shown?.name === name && JSON.stringify(shown.params) === JSON.stringify(params);
}

/** On top of the current screen, so that a half-filled form is still there on the way back. */
function openSubject(navigation: Navigation, content: PushContent): void {
  const [name, params] = targetOf(content).opens;
  if (!isOnScreen(navigation, content)) navigation.dispatch(StackActions.push(name, params));
}

/** Announces the user's pushes and follows taps on them. The navigation must be ready. */
export function Pushes({ navigation }: { navigation: Navigation }) {
  const queryClient = useQueryClient();
  const userId = useUser()?.id;
  const inWords = usePushWording();
  const [service] = useState(() =>
    createLocalPushService(content => openSubject(navigation, content)),
  );

  const receive = useEffectEvent(({ content }: Push) => {
    const { refreshes, quietOnScreen } = targetOf(content);
    refreshes?.forEach(queryKey => void queryClient.invalidateQueries({ queryKey }));
    const isSeen = AppState.currentState !== 'background' && isOnScreen(navigation, content);
    if (!(quietOnScreen && isSeen)) void announce(inWords(content));
  });

  useEffect(() => service.onMessage(push => receive(push)), [service]);
  useEffect(() => (userId ? service.register(userId) : undefined), [service, userId]);
  useEffect(() => notifier.onTap(service.open), [service]);
  useEffect(() => onUserChange(withdrawAnnouncements), []);

  return <PushBanner onOpen={service.open} />;
}
