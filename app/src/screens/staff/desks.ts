import type { ScreenLink } from '../../components/shell/LinkRows';
import type { Queue } from '../../components/staff/QueueTile';
import { lending } from '../../services/lending';

/** Work that waits for staff, each with its count. */
export const queues: Queue[] = [
  {
    screen: 'Handovers',
    icon: 'car-key',
    title: 'lending.handovers.title',
    count: lending.countHandovers,
  },
];

export const deskLinks: ScreenLink[] = [
  { screen: 'HistoryDesk', icon: 'shield-search', title: 'historyDesk.title' },
  { screen: 'Stock', icon: 'garage-variant', title: 'stock.title' },
  { screen: 'Programmes', icon: 'bank-outline', title: 'lending.programmes.title' },
];
