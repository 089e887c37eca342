import type { LoanBlock } from '@car-marketplace/contract/catalog/records';
import type { LegalRiskType } from '@car-marketplace/contract/history/verdicts';

import type { CarRow } from './tables';

/** Why a car cannot be financed, or null if it can. The card and every loan step share this rule. */
export function loanBlockOf(car: CarRow, activeRisks: readonly LegalRiskType[]): LoanBlock | null {
  if (car.status !== 'available') return car.status;
  if (activeRisks[0]) return activeRisks[0];
  if (car.holdKind === 'lot') return 'auction';
  // A handover needs legal checks, and only a VIN has them.
  return car.loanAvailable && car.listed && car.vin !== null ? null : 'not_offered';
}
