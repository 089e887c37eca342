import type { ScreenLink } from '../../components/shell/LinkRows';
import type { Queue } from '../../components/staff/QueueTile';

/** Work that waits for staff, each with its count. */
export const queues: Queue[] = [];

export const deskLinks: ScreenLink[] = [
  { screen: 'Stock', icon: 'garage-variant', title: 'stock.title' },
];
