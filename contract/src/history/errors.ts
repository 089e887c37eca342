export const historyErrors = {
  check_not_retractable: 409,
  history_full: 409,
} as const;
