/** In the order in which they apply. */
export const HISTORY_VERDICTS = ['blocked', 'attention', 'incomplete', 'clean'] as const;
export type HistoryVerdict = (typeof HISTORY_VERDICTS)[number];

export const LEGAL_RISK_TYPES = ['pledge', 'restriction', 'wanted'] as const;
export type LegalRiskType = (typeof LEGAL_RISK_TYPES)[number];
