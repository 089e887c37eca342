export const shell = {
  tabs: {
    Catalog: 'Catalog',
    Sell: 'Sell',
    Service: 'Service',
    Chat: 'Chat',
    Profile: 'Profile',
  },
  offline: 'Offline',
  offlineHint: 'Showing saved data',
  crashed: 'This screen stopped working',
  crashedHint: 'Everything you have already sent is safe.',
  staffOnly: 'For staff only',
  staffOnlyHint: 'Sign in with a work phone number to open this.',
  leaveQuestion: 'Leave without saving?',
  leaveHint: 'What you typed will be lost.',
  leave: 'Leave',
  stay: 'Keep editing',
};
