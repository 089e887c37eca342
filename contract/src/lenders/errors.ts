export const lenderErrors = {
  too_many_programmes: 409,
} as const;
