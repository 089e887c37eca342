export const authErrors = {
  wrong_code: 400,
  code_expired: 400,
  session_ended: 401,
  account_in_use: 409,
} as const;
