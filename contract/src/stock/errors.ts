export const stockErrors = {
  unreadable_stock_file: 422,
} as const;
