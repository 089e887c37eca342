import type { ScreenLink } from '../../components/shell/LinkRows';

export const staffModeLink: ScreenLink = {
  screen: 'Staff',
  icon: 'badge-account-outline',
  title: 'profile.staffMode',
};

/** The user's own records. Guests do not see these. */
export const recordLinks: ScreenLink[] = [
  { screen: 'Garage', icon: 'car-outline', title: 'garage.title' },
  { screen: 'Searches', icon: 'magnify', title: 'searches.title' },
  { screen: 'Bookings', icon: 'calendar-check-outline', title: 'bookings.mine' },
  { screen: 'Loans', icon: 'bank-outline', title: 'loan.list.title' },
  { screen: 'NotificationSettings', icon: 'bell-outline', title: 'notifications.title' },
];

/** Open to guests too. */
export const helpLinks: ScreenLink[] = [
  { screen: 'Faq', icon: 'help-circle-outline', title: 'faq.title' },
];
