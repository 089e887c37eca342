import { isOpen } from '@car-marketplace/contract/bookings/rules';
import { isOpen as isOpenTow } from '@car-marketplace/contract/road/steps';

import type { ScreenLink } from '../../components/shell/LinkRows';
import type { Queue } from '../../components/staff/QueueTile';
import { auctionDesk } from '../../services/auctions';
import { bookingDesk } from '../../services/bookings';
import { chatDesk } from '../../services/chat';
import { lending } from '../../services/lending';
import { towDesk } from '../../services/road';
import { sellDesk } from '../../services/selling';

/** Work that waits for staff, each with its count. */
export const queues: Queue[] = [
  {
    screen: 'TowDesk',
    icon: 'tow-truck',
    title: 'road.desk.title',
    count: async () => (await towDesk.queue()).filter(({ status }) => isOpenTow(status)).length,
  },
  {
    screen: 'ChatDesk',
    icon: 'chat-outline',
    title: 'chat.desk.waiting',
    count: async () => (await chatDesk.queue('open')).total,
  },
  {
    screen: 'SellDesk',
    icon: 'tag-outline',
    title: 'selling.desk.waiting',
    count: async () => (await sellDesk.queue('inspected')).total,
  },
  {
    screen: 'BookingDesk',
    icon: 'calendar-check-outline',
    title: 'bookings.desk.today',
    count: async () => (await bookingDesk.day()).filter(({ status }) => isOpen(status)).length,
  },
  {
    screen: 'Handovers',
    icon: 'car-key',
    title: 'lending.handovers.title',
    count: lending.countHandovers,
  },
  {
    screen: 'LotDesk',
    icon: 'gavel',
    title: 'auctions.desk.wins',
    count: async () => (await auctionDesk.list()).filter(lot => lot.outcome === 'won').length,
  },
];

export const deskLinks: ScreenLink[] = [
  { screen: 'HistoryDesk', icon: 'shield-search', title: 'historyDesk.title' },
  { screen: 'Stock', icon: 'garage-variant', title: 'stock.title' },
  { screen: 'Programmes', icon: 'bank-outline', title: 'lending.programmes.title' },
];
