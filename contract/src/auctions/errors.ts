export const auctionErrors = {
  bid_too_low: 409,
  lot_not_started: 409,
  lot_ended: 409,
  win_uncollected: 409,
  lot_has_bids: 409,
  no_win_to_collect: 409,
} as const;
