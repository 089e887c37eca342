import type { Severity, UsageKind } from '@car-marketplace/contract/history/values';
import type { HistoryVerdict, LegalRiskType } from '@car-marketplace/contract/history/verdicts';

import type { Tone } from '../../theme';
import type { IconName } from '../ui';

export interface Look {
  tone: Tone;
  icon: IconName;
}

export const VERDICT_LOOKS: Record<HistoryVerdict, Look> = {
  clean: { tone: 'success', icon: 'shield-check' },
  attention: { tone: 'warning', icon: 'alert' },
  blocked: { tone: 'error', icon: 'alert-octagon' },
  incomplete: { tone: 'neutral', icon: 'help-circle' },
};

export const TOPICS = ['accidents', 'legal', 'mileage', 'owners', 'usage', 'service'] as const;
export type Topic = (typeof TOPICS)[number];

export const TOPIC_ICONS: Record<Topic, IconName> = {
  accidents: 'car-traction-control',
  legal: 'scale-balance',
  mileage: 'speedometer',
  owners: 'account-outline',
  usage: 'taxi',
  service: 'wrench-outline',
};

/** Each standing has its own shape, so that colour is never the only signal. */
export const STANDING_LOOKS = {
  good: { tone: 'success', icon: 'check-circle' },
  warning: { tone: 'warning', icon: 'alert' },
  danger: { tone: 'error', icon: 'alert-octagon' },
  unknown: { tone: 'neutral', icon: 'help-circle' },
  /** Neither good nor bad, like the number of owners. */
  plain: { tone: 'accent', icon: 'information' },
} as const satisfies Record<string, Look>;
export type Standing = keyof typeof STANDING_LOOKS;

export const RISK_ICONS: Record<LegalRiskType, IconName> = {
  pledge: 'bank-outline',
  restriction: 'gavel',
  wanted: 'police-badge-outline',
};

export const USAGE_LOOKS: Record<UsageKind, Look> = {
  taxi: { tone: 'warning', icon: 'taxi' },
  carsharing: { tone: 'warning', icon: 'car-clock' },
  leasing: { tone: 'accent', icon: 'file-document-outline' },
};

export function severityTone(severity: Severity): Tone {
  return severity === 'severe' ? 'error' : 'warning';
}
