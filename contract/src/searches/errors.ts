export const searchErrors = {
  too_many_searches: 409,
} as const;
