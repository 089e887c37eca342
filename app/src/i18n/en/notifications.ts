export const notifications = {
  title: 'Notification settings',
  onlyWhileOpen:
    'Notifications arrive while the app is open. Any that you miss are shown the next time you open it.',
  topics: {
    searches: 'Saved searches',
    offers: 'Offers for your car',
    bookings: 'Bookings',
    tows: 'Tow truck',
    chat: 'Chat replies',
    auctions: 'Auction results',
  },
  hints: {
    searches: 'New matching cars, at most once an hour for each search',
    offers: 'When we make an offer after a diagnostic',
    bookings: 'When a visit is confirmed or cancelled',
    tows: 'When the truck sets off and arrives',
    chat: 'When an expert answers you',
    auctions: 'When a lot that you bid on ends',
  },
  test: {
    send: 'Send a test notification',
    title: 'Test notification',
    body: 'Notifications work on this device.',
  },
  searches: {
    title: 'New in your saved search',
    more_one: '{{carName}} and {{count}} more car',
    more_other: '{{carName}} and {{count}} more cars',
  },
  offers: { title: 'A new offer for your car', body: '{{carName}}: see the offer and decide.' },
  bookings: { confirmed: 'Your booking is confirmed', cancelled: 'Your booking was cancelled' },
  tows: {
    assigned: 'The tow truck is on its way',
    arrived: 'The tow truck has arrived',
    done: 'Your tow is complete',
    cancelled: 'Your tow was cancelled',
    body: 'Open the request for details.',
  },
  chatReply: 'An expert has replied',
  auctions: {
    won: { title: 'You won the auction', body: '{{carName}} is reserved for you at {{amount}}.' },
    lost: { title: 'The auction has ended', body: '{{carName}} went to a bid of {{amount}}.' },
  },
};
