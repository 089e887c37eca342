import { type QueryKey, useQueryClient } from '@tanstack/react-query';

import { useSocketEvent } from './socket';

/** Each is the root of its queries' keys. */
export const ownerKeys = {
  garage: ['garage'],
  bookings: ['bookings'],
  slots: ['slots'],
  sellRequests: ['sell-requests'],
} as const;

/** A valuation adds a car, a booking moves a sell request, and a withdrawal frees a slot. */
export const allOwnerKeys = Object.values(ownerKeys);

/** Keeps a screen in step with what staff do while the client is looking at it. */
export function useRefreshOnPush(queryKey: QueryKey): void {
  const queryClient = useQueryClient();
  useSocketEvent('push.new', ({ push: { content } }) => {
    if (content.topic !== 'offers' && content.topic !== 'bookings') return;
    void queryClient.invalidateQueries({ queryKey });
  });
}
