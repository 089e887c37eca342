import { type Announcement, notifier } from '../services/device/notifier';
import { createStore } from '../utils/store';

/** What the system would not show, oldest first. The app's own banner shows them in turn. */
export const banners = createStore<Announcement[]>([]);

export function dismissBanner(id: string): void {
  banners.set(banners.get().filter(banner => banner.id !== id));
}

export async function announce(announcement: Announcement): Promise<void> {
  if (await notifier.show(announcement).catch(() => false)) return;
  dismissBanner(announcement.id);
  banners.set([...banners.get(), announcement]);
}

/** They tell of one user's affairs, so they leave with that user. */
export function withdrawAnnouncements(): void {
  banners.set([]);
  notifier.clear().catch(() => undefined);
}
