export const chatErrors = {
  thread_has_news: 409,
} as const;
