/**
 * Signing also answers `wrong_code` (with `attemptsLeft`; at 0 the application has expired) and
 * `code_expired`. A resend that comes too soon is `rate_limited`.
 */
export const loanErrors = {
  /** The step does not follow from the application's status. */
  loan_step_not_allowed: 409,
  /** With `reason`. */
  loan_expired: 409,
  identity_required: 409,
  /** Someone else passed the portal for this application before. */
  identity_mismatch: 409,
  consents_outdated: 409,
  /** Another loan was signed since the offers were made: submit again. */
  offers_outdated: 409,
  history_changed: 409,
  contract_outdated: 409,
  /** The hash is not that of the latest contract. */
  contract_mismatch: 409,
  debt_warning_required: 409,
  too_many_resends: 409,
  too_many_contracts: 409,
  /** Another signed loan still awaits its handover. */
  handover_pending: 409,
  /** A handover needs fresh, clear pledge, restriction and wanted checks. */
  legal_checks_needed: 409,
} as const;
