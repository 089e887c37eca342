import type { PushContent, PushTopic } from '@car-marketplace/contract/notifications/records';
import type { QueryKey } from '@tanstack/react-query';

import { lotKeys } from '../hooks/auctions';
import { carKeys } from '../hooks/catalog';
import { allOwnerKeys } from '../hooks/ownerKeys';
import { towKeys } from '../hooks/tows';
import type { RootRoutes } from './types';

type Destination = { [Name in keyof RootRoutes]: [Name, RootRoutes[Name]] }[keyof RootRoutes];

interface Target {
  /** The screen that a tap opens. */
  opens: Destination;
  /** The queries that the news makes out of date. */
  refreshes?: readonly QueryKey[];
  /** Not announced to a user who is looking at that screen. */
  quietOnScreen?: true;
}

const TARGETS: { [Topic in PushTopic]: (content: PushContent & { topic: Topic }) => Target } = {
  searches: ({ carId }) => ({ opens: ['CarDetails', { carId }], refreshes: [carKeys.searches] }),
  offers: ({ sellRequestId: requestId }) => ({
    opens: ['SellRequest', { requestId }],
    refreshes: allOwnerKeys,
  }),
  bookings: () => ({ opens: ['Bookings', undefined], refreshes: allOwnerKeys }),

  tows: ({ towId }) => ({
    opens: ['Tow', { towId }],
    refreshes: [towKeys.all],
    quietOnScreen: true,
  }),

  chat: ({ about }) => ({ opens: ['Thread', { topic: about }], quietOnScreen: true }),

  auctions: ({ lotId }) => ({ opens: ['Lot', { lotId }], refreshes: [lotKeys.all, carKeys.all] }),
};

function lookUp<Topic extends PushTopic>(topic: Topic, content: PushContent & { topic: Topic }) {
  return TARGETS[topic](content);
}

export const targetOf = (content: PushContent): Target => lookUp(content.topic, content);
