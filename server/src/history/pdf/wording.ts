import {
  OWNER_NAMES,
  RISK_NAMES,
  SOURCE_NAMES,
  STATE_NAMES,
  USAGE_NAMES,
} from '@car-marketplace/contract/history/russian';
import {
  type HistoryConcern,
  type HistorySection,
  isNamedSource,
  type MileageVerdict,
  type SectionState,
} from '@car-marketplace/contract/history/values';
import type { HistoryVerdict, LegalRiskType } from '@car-marketplace/contract/history/verdicts';

// The printed report is an annex to a Russian contract, so it is in Russian only.

export const VERDICTS: Record<HistoryVerdict, string> = {
  blocked: 'Есть действующие юридические риски',
  attention: 'История требует внимания',
  incomplete: 'История проверена не полностью',
  clean: 'ДТП и действующих юридических рисков не зарегистрировано',
};

export const CONCERNS: Record<HistoryConcern, string> = {
  accident: 'ДТП',
  mileage: 'сомнительный пробег',
  taxi: 'работа в такси',
  carsharing: 'работа в каршеринге',
};

export const SECTIONS: Record<HistorySection, string> = {
  accidents: 'ДТП',
  ...RISK_NAMES,
  service: 'Обслуживание',
  mileage: 'Записи о пробеге',
  owners: 'Владельцы',
  usage: 'Такси, каршеринг, лизинг',
};

export const STATES: Record<SectionState, string> = { ...STATE_NAMES, found: 'Есть записи' };

export const RISK_MEANINGS: Record<LegalRiskType, string> = {
  pledge: 'Кредитор может забрать автомобиль за чужой долг даже после покупки.',
  restriction: 'Автомобиль не поставят на учёт, пока запрет не снят.',
  wanted: 'Полиция может изъять автомобиль.',
};

export const MILEAGE_VERDICT_NAMES: Record<MileageVerdict, string> = {
  unknown: 'Пробег не с чем сравнить: других показаний нет.',
  consistent: 'Показания не противоречат друг другу.',
  discrepancy: 'Одно показание не согласуется с остальными: это опечатка или скрутка.',
  rollback: 'Признаки скрутки пробега.',
};

export const PERIOD_KINDS = { ...OWNER_NAMES, ...USAGE_NAMES };

export function sourceNames(sources: readonly string[]): string {
  return sources.map(source => (isNamedSource(source) ? SOURCE_NAMES[source] : source)).join(', ');
}

/** A date, or an instant's day in UTC, as 31.12.2026. */
export function day(iso: string | null): string {
  return iso ? iso.slice(0, 10).split('-').reverse().join('.') : '—';
}

const grouped = new Intl.NumberFormat('ru-RU');

export function kilometres(km: number | null): string {
  return km === null ? '—' : `${grouped.format(km)}\u00a0км`;
}
