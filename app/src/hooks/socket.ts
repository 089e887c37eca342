import type { ServerEvent, ServerEventType } from '@car-marketplace/contract/socket';
import { type QueryKey, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { socket } from '../services/socket';

export function useSocketEvent<Type extends ServerEventType>(
  type: Type,
  handle: (event: ServerEvent<Type>) => void,
): void {
  const hear = useEffectEvent(handle);
  useEffect(() => socket.on(type, event => hear(event)), [type]);
}

/** Fetches a query again after every connection, since events in between are not replayed. */
export function useCatchUp(queryKey: QueryKey): void {
  const queryClient = useQueryClient();
  useSocketEvent('ready', () => void queryClient.invalidateQueries({ queryKey }));
}
