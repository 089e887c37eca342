export const identityErrors = {
  identity_proof_invalid: 409,
  identity_unavailable: 503,
} as const;
